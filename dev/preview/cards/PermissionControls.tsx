import type { ReactElement } from 'react';
import { RUNTIME_PERMISSIONS } from '../../../src/platform/system';
import type { FakePhone } from '../../fakes/FakePhone';
import {
  bindField,
  formatIdentifier,
  SelectInput,
  SwitchInput,
} from '../Inputs';
import { isRequirement, RequirementSwitch } from '../RequirementSwitch';
import { ControlCard } from './ControlCard';

export function PermissionControls({
  phone,
}: {
  phone: FakePhone;
}): ReactElement {
  const { systemSettings } = phone;
  const { status, promptResults } = systemSettings;
  return (
    <ControlCard title="Permissions">
      {Object.keys(status)
        .filter(isRequirement)
        .map(requirement => (
          <RequirementSwitch
            key={requirement}
            phone={phone}
            requirement={requirement}
          />
        ))}
      <SwitchInput
        label="Do Not Disturb would mute alarms"
        {...bindField(systemSettings, 'doesPolicyExcludeAlarms')}
      />
      {RUNTIME_PERMISSIONS.map(permission => (
        <SelectInput
          key={permission}
          label={`${formatIdentifier(permission)} prompt`}
          options={['granted', 'denied', 'blocked']}
          {...bindField(promptResults, permission)}
        />
      ))}
      <SelectInput
        label="Screen lock prompt"
        options={['confirmed', 'canceled']}
        {...bindField(systemSettings, 'screenLockResult')}
      />
    </ControlCard>
  );
}
