import type { ReactElement } from 'react';
import { ChoiceIndicator, type ChoiceIndicatorProps } from './ChoiceIndicator';
import { ListRow, type RowContentProps } from './ListRow';

interface ChoiceRowProps extends RowContentProps, ChoiceIndicatorProps {
  onPress(): void;
}

/** A row that acts as a radio button or a checkbox. */
export function ChoiceRow({
  isChecked,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      trailing={<ChoiceIndicator role={rowProps.role} isChecked={isChecked} />}
    />
  );
}
