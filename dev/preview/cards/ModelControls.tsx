import type { ReactElement } from 'react';
import type { FakePhone } from '../../fakes/FakePhone';
import { bindField, SelectInput, SwitchInput } from '../Inputs';
import { ControlCard } from './ControlCard';

const MANUFACTURERS = [
  'Google',
  'samsung',
  'Xiaomi',
  'OnePlus',
  'OPPO',
  'realme',
  'vivo',
  'motorola',
];

export function ModelControls({ phone }: { phone: FakePhone }): ReactElement {
  return (
    <ControlCard title="Phone model">
      <SelectInput
        label="Manufacturer"
        options={MANUFACTURERS}
        {...bindField(phone.deviceInfo, 'manufacturer')}
      />
      <SelectInput
        label="Region"
        options={['IN', 'US', 'DE', 'BR', 'EG', 'ID']}
        {...bindField(phone.deviceInfo, 'regionCode')}
      />
      <SelectInput
        label="Proximity sensor"
        options={['working', 'stuckFar', 'absent']}
        {...bindField(phone.proximitySensor, 'hardware')}
      />
      <SwitchInput
        label="Fingerprint enrolled"
        {...bindField(phone.biometrics, 'isEnrolled')}
      />
    </ControlCard>
  );
}
