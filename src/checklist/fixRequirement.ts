import {
  RUNTIME_PERMISSIONS,
  type RuntimePermission,
  type SystemRequirement,
  type SystemSettings,
} from '../platform/system';

function isRuntimePermission(
  requirement: SystemRequirement,
): requirement is RuntimePermission {
  return RUNTIME_PERMISSIONS.some(permission => permission === requirement);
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
