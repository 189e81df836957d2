import type { ComponentProps, ReactElement } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { useRecord } from '../../hooks/useRecord';
import { ProLockedRow } from './ProLockedRow';

/** A switch with Pro, and a link to the Pro screen without it. */
export function ProSwitchRow({
  isOn,
  onChange,
  ...rowProps
}: ComponentProps<typeof SwitchRow>): ReactElement {
  return useRecord('entitlement').pro ? (
    <SwitchRow {...rowProps} isOn={isOn} onChange={onChange} />
  ) : (
    <ProLockedRow {...rowProps} />
  );
}
