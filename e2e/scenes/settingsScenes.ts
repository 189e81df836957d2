import { TEST_PIN, WRONG_PIN } from '../../dev/testPins';
import { LANGUAGE_CODES } from '../../src/types/languages';
import type { SceneApp, Target } from '../scenePage/SceneApp';
import type { Scene } from './Scene';

/** Opens Settings, then presses each of `targets`. */
async function openSettings(
  app: SceneApp,
  ...targets: Target[]
): Promise<void> {
  await app.pressControl('settings.title');
  for (const target of targets) {
    await app.pressControl(target);
  }
}

async function submitCurrentPin(app: SceneApp, pin: string): Promise<void> {
  await openSettings(app, 'changePin.title');
  await app.enterPin(pin);
}

export const settingsScenes: Scene[] = [
  { name: 'free', runSteps: openSettings },
  {
    name: 'pro',
    isPro: true,
    settings: {
      soundId: 'police_wail',
      spokenWarning: true,
      intruderPhoto: true,
      biometricEnabled: true,
      autoStopMinutes: 3,
      graceVibration: true,
      countdownSeconds: 12,
    },
    triggers: { pocket: true },
    runSteps: app =>
      openSettings(app, 'settings.gracePeriod', 'settings.countdown'),
  },
  {
    name: 'unavailable',
    isPro: true,
    settings: { spokenWarning: true, intruderPhoto: true, graceSeconds: 0 },
    triggers: { motion: false },
    async runSteps(app) {
      const { phone } = app;
      phone.speech.languagesWithoutVoice = [...LANGUAGE_CODES];
      phone.systemSettings.setRequirement('camera', false);
      phone.deviceMonitor.setSecureLock(false);
      phone.biometrics.isEnrolled = false;
      phone.proximitySensor.hardware = 'absent';
      await openSettings(app);
    },
  },
  {
    name: 'save-error',
    async runSteps(app) {
      app.phone.storage.failsWrites = true;
      await openSettings(app, 'settings.flashlight');
    },
  },
  { name: 'language', runSteps: app => openSettings(app, 'settings.language') },
  {
    name: 'change-pin',
    runSteps: app => submitCurrentPin(app, TEST_PIN.slice(0, 2)),
  },
  {
    name: 'change-pin-wrong',
    runSteps: app => submitCurrentPin(app, WRONG_PIN),
  },
  {
    name: 'change-pin-lockout',
    setUp: (_phone, stores) => stores.pinAttempts.saveChanges({ failCount: 3 }),
    runSteps: app => submitCurrentPin(app, WRONG_PIN),
  },
  { name: 'change-pin-new', runSteps: app => submitCurrentPin(app, TEST_PIN) },
  {
    name: 'change-pin-saved',
    async runSteps(app) {
      await submitCurrentPin(app, TEST_PIN);
      await app.enterPin(WRONG_PIN);
      await app.pressControl('common.continue');
      await app.enterPin(WRONG_PIN);
    },
  },
];
