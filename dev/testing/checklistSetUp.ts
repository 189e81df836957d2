import type { SystemRequirement } from '../../src/platform/system';
import type { TestAppOptions } from './TestApp';

export function revokeRequirements(
  requirements: SystemRequirement[],
): TestAppOptions['setUp'] {
  return ({ systemSettings }) => {
    for (const requirement of requirements) {
      systemSettings.setRequirement(requirement, false);
    }
  };
}

export function setVendor(
  manufacturer: string,
  confirmedStepIds: string[] = [],
): TestAppOptions['setUp'] {
  return (phone, stores) => {
    phone.deviceInfo.manufacturer = manufacturer;
    stores.checklist.saveChanges({ confirmedStepIds });
  };
}
