import type { ReactElement } from 'react';
import { ExpandableRow } from '../../components/ExpandableRow';
import type { RowContentProps } from '../../components/ListRow';
import { SliderRow } from '../../components/SliderRow';
import { ProLockedRow } from '../pro/ProLockedRow';

interface DurationRowProps extends RowContentProps {
  range: { minimum: number; maximum: number };
  seconds: number;
  isProLocked?: boolean;
  /** Returns false when `seconds` was not saved. */
  onChange(seconds: number): boolean;
}

/** The slider starts collapsed, so that scrolling past it cannot change the value. */
export function DurationRow({
  range,
  seconds,
  isProLocked = false,
  onChange,
  ...rowProps
}: DurationRowProps): ReactElement {
  if (isProLocked) {
    return <ProLockedRow {...rowProps} />;
  }
  return (
    <ExpandableRow {...rowProps}>
      <SliderRow
        label={rowProps.title}
        minimumValue={range.minimum}
        maximumValue={range.maximum}
        value={seconds}
        onChange={onChange}
      />
    </ExpandableRow>
  );
}
