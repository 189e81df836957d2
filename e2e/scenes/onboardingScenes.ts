import {
  revokeRequirements,
  setVendor,
} from '../../dev/testing/checklistSetUp';
import { TEST_PIN, WRONG_PIN } from '../../dev/testPins';
import type { SceneApp } from '../scenePage/SceneApp';
import { FRESH_INSTALL_FIXES } from './checklistScenes';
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

async function openChecklist(app: SceneApp): Promise<void> {
  await createPin(app);
  await app.pressControl('common.continue');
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
  { name: 'stop-methods', isOnboarded: false, runSteps: createPin },
  {
    name: 'stop-methods-no-lock',
    isOnboarded: false,
    setUp(phone) {
      phone.biometrics.isEnrolled = false;
      phone.deviceMonitor.setSecureLock(false);
    },
    runSteps: createPin,
  },
  {
    name: 'checklist',
    isOnboarded: false,
    setUp(phone, stores) {
      setVendor('Xiaomi')?.(phone, stores);
      revokeRequirements(FRESH_INSTALL_FIXES)?.(phone, stores);
    },
    runSteps: openChecklist,
  },
  { name: 'checklist-complete', isOnboarded: false, runSteps: openChecklist },
  {
    name: 'pin-unreadable',
    setUp: (_phone, stores) => stores.pin.saveChanges({ credential: null }),
  },
];
