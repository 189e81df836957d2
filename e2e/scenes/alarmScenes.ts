import { addSampleContact, SAMPLE_CONTACT } from '../../dev/sampleData';
import { injectRenderError } from '../../dev/testing/injectRenderError';
import type { TestAppOptions } from '../../dev/testing/TestApp';
import { TEST_PIN, WRONG_PIN } from '../../dev/testPins';
import type { SceneApp } from '../scenePage/SceneApp';
import type { Scene } from './Scene';

const TYPICAL_OWNER: TestAppOptions = {
  settings: { biometricEnabled: true },
  setUp: addSampleContact,
};

/** Every optional element, with the name and the message at their length limits. */
const MAX_CONTENT: TestAppOptions = {
  settings: { biometricEnabled: true, stopOnUnlock: true },
  setUp: (_phone, stores) =>
    stores.ownerContact.saveChanges({
      ...SAMPLE_CONTACT,
      name: 'Annapurna Venkatanarasimha Subrahmanyam.',
      message:
        'This phone has my family photos and my work on it. Please call my sister, or leave it at the library desk. I will repay.',
    }),
};

async function startGrace(app: SceneApp): Promise<void> {
  await app.armPhone();
  await app.runAction(() => app.phone.deviceMonitor.lockPhone());
  await app.liftPhone();
  await app.advanceTimeMs(1000);
}

async function startRinging(app: SceneApp): Promise<void> {
  await startGrace(app);
  await app.enterPin(TEST_PIN.slice(0, 2));
  await app.advanceTimeMs(4000);
}

async function showStolenNotice(app: SceneApp): Promise<void> {
  await startRinging(app);
  await app.advanceTimeMs(60_000);
}

export const alarmScenes: Scene[] = [
  {
    name: 'disarming',
    ...TYPICAL_OWNER,
    async runSteps(app) {
      await app.armPhone();
      await app.pressControl('alarm.armed.disarm');
    },
  },
  {
    name: 'disarming-lockout',
    settings: { autoStopMinutes: 1 },
    async runSteps(app) {
      await app.startRinging();
      await app.advanceTimeMs(55_000);
      await app.enterPin(WRONG_PIN.repeat(4));
      await app.advanceTimeMs(5000);
      await app.pressControl('alarm.armed.disarm');
    },
  },
  { name: 'grace', ...TYPICAL_OWNER, runSteps: startGrace },
  { name: 'grace-unlock', ...MAX_CONTENT, runSteps: startGrace },
  {
    name: 'ringing',
    isInAllLanguages: true,
    ...TYPICAL_OWNER,
    runSteps: startRinging,
  },
  { name: 'ringing-maximum', ...MAX_CONTENT, runSteps: startRinging },
  {
    name: 'ringing-wrong-pin',
    async runSteps(app) {
      await app.startRinging();
      await app.enterPin(WRONG_PIN);
    },
  },
  {
    name: 'ringing-call',
    ...TYPICAL_OWNER,
    async runSteps(app) {
      await app.startRinging();
      await app.pressControl('alarm.callOwner');
    },
  },
  {
    name: 'ringing-call-failed',
    ...TYPICAL_OWNER,
    async runSteps(app) {
      app.phone.dialer.behavior = 'fail';
      await app.startRinging();
      await app.pressControl('alarm.callOwner');
    },
  },
  {
    name: 'lockout',
    ...TYPICAL_OWNER,
    async runSteps(app) {
      await app.startRinging();
      await app.enterPin(WRONG_PIN.repeat(4));
      await app.advanceTimeMs(3000);
    },
  },
  { name: 'stolen', ...TYPICAL_OWNER, runSteps: showStolenNotice },
  { name: 'stolen-maximum', ...MAX_CONTENT, runSteps: showStolenNotice },
  {
    name: 'stolen-lockout',
    async runSteps(app) {
      await app.startRinging();
      await app.advanceTimeMs(60_000);
      await app.enterPin(WRONG_PIN.repeat(4));
    },
  },
  { name: 'error', setUp: injectRenderError },
  {
    name: 'error-armed',
    setUp: injectRenderError,
    runSteps: app => app.armPhone(),
  },
  {
    name: 'error-grace',
    settings: MAX_CONTENT.settings,
    setUp: injectRenderError,
    runSteps: startGrace,
  },
  {
    name: 'error-stolen',
    setUp(phone, stores) {
      addSampleContact(phone, stores);
      injectRenderError(phone);
    },
    runSteps: showStolenNotice,
  },
];
