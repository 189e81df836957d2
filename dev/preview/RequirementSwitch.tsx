import type { ReactElement } from 'react';
import type { SystemRequirement } from '../../src/platform/system';
import type { FakePhone } from '../fakes/FakePhone';
import { SwitchInput } from './Inputs';

const REQUIREMENT_LABELS: Record<SystemRequirement, string> = {
  notifications: 'Notifications',
  camera: 'Camera',
  phoneCalls: 'Phone calls',
  fullScreenIntent: 'Full-screen notifications',
  overlay: 'Display over other apps',
  exactAlarms: 'Alarms and reminders',
  batteryExemption: 'Unrestricted battery',
  backgroundUsage: 'Background usage',
  hibernationExemption: 'Stay active if unused',
  audibleAlarms: 'Do Not Disturb allows alarms',
  screenLock: 'Secure screen lock',
};

export function isRequirement(name: string): name is SystemRequirement {
  return name in REQUIREMENT_LABELS;
}

interface RequirementSwitchProps {
  phone: FakePhone;
  requirement: SystemRequirement;
}

export function RequirementSwitch({
  phone: { systemSettings },
  requirement,
}: RequirementSwitchProps): ReactElement {
  return (
    <SwitchInput
      label={REQUIREMENT_LABELS[requirement]}
      value={systemSettings.status[requirement]}
      onChange={isMet => systemSettings.setRequirement(requirement, isMet)}
    />
  );
}
