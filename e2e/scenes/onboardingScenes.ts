import { revokeRequirements } from '../../dev/testing/checklistSetUp';
import { TEST_PIN, WRONG_PIN } from '../../dev/testPins';
import type { SceneApp } from '../scenePage/SceneApp';
import type { Scene } from './Scene';

async function openPinConfirmation(app: SceneApp): Promise<void> {
  await app.pressControl('common.continue');
  await app.enterPin(TEST_PIN);
  await app.pressControl('common.continue');
}

async function createPin(app: SceneApp): Promise<void> {
  await openPinConfirmation(app);
  await app.enterPin(TEST_PIN);
}

export const onboardingScenes: Scene[] = [
  { name: 'language', isOnboarded: false },
  {
    name: 'pin',
    isOnboarded: false,
    async runSteps(app) {
      await app.pressControl('common.continue');
      await app.enterPin(TEST_PIN.slice(0, 2));
    },
  },
  {
    name: 'pin-longest',
    isOnboarded: false,
    async runSteps(app) {
      await app.pressControl('common.continue');
      await app.enterPin(TEST_PIN.repeat(2));
    },
  },
  {
    name: 'pin-confirmation',
    isOnboarded: false,
    runSteps: openPinConfirmation,
  },
  {
    name: 'pin-mismatch',
    isOnboarded: false,
    async runSteps(app) {
      await openPinConfirmation(app);
      await app.enterPin(WRONG_PIN);
    },
  },
  { name: 'fingerprint', isOnboarded: false, runSteps: createPin },
  {
    name: 'checklist',
    isOnboarded: false,
    setUp: revokeRequirements(['notifications', 'batteryExemption']),
    async runSteps(app) {
      await createPin(app);
      await app.pressControl('common.notNow');
    },
  },
  {
    name: 'pin-unreadable',
    setUp: (_phone, stores) => stores.pin.saveChanges({ credential: null }),
  },
];
