import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type RowContentProps } from './ListRow';
import { ProBadge } from './ProBadge';

interface LinkRowProps extends RowContentProps {
  onPress(): void;
  /** Shows the Pro badge instead of the chevron. */
  isProLocked?: boolean;
}

/** A row that opens another screen. */
export function LinkRow({
  isProLocked = false,
  ...rowProps
}: LinkRowProps): ReactElement {
  const chevron = <Icon name="chevron-right" size={12} color="textSecondary" />;
  return (
    <ListRow {...rowProps} trailing={isProLocked ? <ProBadge /> : chevron} />
  );
}
