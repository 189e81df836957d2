import type {
  RuntimePermission,
  SystemRequirement,
  SystemSettings,
} from '../platform/SystemSettings';

function isRuntimePermission(
  requirement: SystemRequirement,
): requirement is RuntimePermission {
  return (
    requirement === 'notifications' ||
    requirement === 'camera' ||
    requirement === 'phoneCalls'
  );
}

/** Shows the system prompt for `requirement`, or opens its page when Android offers no prompt. */
export async function fixRequirement(
  systemSettings: SystemSettings,
  requirement: SystemRequirement,
): Promise<void> {
  const wasPrompted =
    isRuntimePermission(requirement) &&
    (await systemSettings.requestPermission(requirement)) !== 'blocked';
  if (!wasPrompted) {
    await systemSettings.openPage(requirement);
  }
}
