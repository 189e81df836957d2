import { PRACTICE_COUNTDOWN_MS } from '../../src/screens/practice/practiceArming';
import type { SceneApp } from '../scenePage/SceneApp';
import type { Scene } from './Scene';

function openPractice(app: SceneApp): Promise<void> {
  return app.pressControl('practice.title');
}

async function runPractice(app: SceneApp, durationMs: number): Promise<void> {
  await openPractice(app);
  await app.pressControl('practice.start');
  await app.advanceTimeMs(durationMs);
}

async function liftDuringPractice(
  app: SceneApp,
  durationMs: number,
): Promise<void> {
  await runPractice(app, 2 * PRACTICE_COUNTDOWN_MS);
  app.phone.accelerometer.liftPhone();
  await app.advanceTimeMs(durationMs);
}

export const practiceScenes: Scene[] = [
  { name: 'idle', runSteps: openPractice },
  {
    name: 'countdown',
    settings: { sensitivity: 8 },
    runSteps: app => runPractice(app, 0),
  },
  {
    name: 'pending',
    setUp: phone => phone.accelerometer.startWalking(),
    runSteps: app => runPractice(app, 2 * PRACTICE_COUNTDOWN_MS),
  },
  {
    name: 'monitoring',
    settings: { sensitivity: 2 },
    runSteps: app => liftDuringPractice(app, 100),
  },
  {
    name: 'triggered',
    isPro: true,
    settings: { sensitivity: 6 },
    runSteps: app => liftDuringPractice(app, 1000),
  },
  {
    name: 'knock-ignored',
    async runSteps(app) {
      await runPractice(app, 2 * PRACTICE_COUNTDOWN_MS);
      app.phone.accelerometer.knockSurface();
      await app.advanceTimeMs(3000);
    },
  },
  {
    name: 'carried',
    async runSteps(app) {
      await runPractice(app, 2 * PRACTICE_COUNTDOWN_MS);
      app.phone.accelerometer.carryLevel();
      await app.advanceTimeMs(3000);
    },
  },
  {
    name: 'sensor-stalled',
    setUp(phone) {
      phone.accelerometer.stall = 'permanent';
    },
    runSteps: app => runPractice(app, 2 * PRACTICE_COUNTDOWN_MS),
  },
  {
    name: 'no-sensors',
    setUp(phone) {
      phone.accelerometer.hasSensor = false;
      phone.proximitySensor.hardware = 'absent';
    },
    runSteps: openPractice,
  },
  {
    name: 'siren-and-pocket',
    async runSteps(app) {
      await openPractice(app);
      app.phone.proximitySensor.setCovered(true);
      await app.pressControl('sound.play', {
        name: app.services.i18n.t('sound.names.siren'),
      });
    },
  },
];
