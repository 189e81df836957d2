import { FakePhone } from '../../dev/fakes/FakePhone';
import {
  RUNTIME_PERMISSIONS,
  type PromptResult,
  type RuntimePermission,
} from '../platform/system';
import { fixRequirement } from './fixRequirement';

async function fixPermission(
  permission: RuntimePermission,
  promptResult: PromptResult,
) {
  const { systemSettings } = new FakePhone();
  systemSettings.setRequirement(permission, false);
  systemSettings.promptResults[permission] = promptResult;
  await fixRequirement(systemSettings, permission);
  return systemSettings;
}

describe('fixRequirement', () => {
  it.each(RUNTIME_PERMISSIONS)('prompts for %s', async permission => {
    const { requestedPermissions } = await fixPermission(permission, 'granted');

    expect(requestedPermissions).toEqual([permission]);
  });

  it('opens no page after the owner denies the prompt', async () => {
    const { openedPages } = await fixPermission('camera', 'denied');

    expect(openedPages).toEqual([]);
  });

  it('opens the page of a blocked permission', async () => {
    const { openedPages } = await fixPermission('notifications', 'blocked');

    expect(openedPages).toEqual(['notifications']);
  });
});
