import type { BillingBehavior } from '../../dev/FakeBilling';
import type { SceneApp } from '../scenePage/SceneApp';
import type { Scene } from './Scene';

function openPro(app: SceneApp): Promise<void> {
  return app.pressControl('pro.title');
}

async function buyPro(app: SceneApp, behavior: BillingBehavior): Promise<void> {
  await openPro(app);
  app.phone.billing.behavior = behavior;
  await app.pressControl('pro.buy', { price: app.phone.billing.price });
}

async function openSound(app: SceneApp): Promise<void> {
  await app.pressControl('settings.title');
  await app.pressControl('sound.title');
}

export const proScenes: Scene[] = [
  { name: 'price', runSteps: openPro },
  {
    name: 'loading',
    setUp(phone) {
      phone.billing.behavior = 'hang';
    },
    runSteps: openPro,
  },
  {
    name: 'play-unreachable',
    setUp(phone) {
      phone.billing.behavior = 'fail';
    },
    runSteps: openPro,
  },
  {
    name: 'no-pocket-sensor',
    setUp(phone) {
      phone.proximitySensor.hardware = 'absent';
    },
    runSteps: openPro,
  },
  { name: 'buying', runSteps: app => buyPro(app, 'hang') },
  { name: 'pending', runSteps: app => buyPro(app, 'pending') },
  { name: 'owned', runSteps: app => buyPro(app, 'succeed') },
  {
    name: 'owned-camera-denied',
    isPro: true,
    settings: { intruderPhoto: true, spokenWarning: true },
    async runSteps(app) {
      app.phone.systemSettings.setRequirement('camera', false);
      await openPro(app);
    },
  },
  {
    name: 'nothing-to-restore',
    async runSteps(app) {
      await openPro(app);
      await app.pressControl('pro.restore');
    },
  },
  {
    name: 'sound-playing',
    isPro: true,
    async runSteps(app) {
      await openSound(app);
      await app.pressControl('sound.play', {
        name: app.services.i18n.t('sound.names.fire_alarm'),
      });
    },
  },
  {
    name: 'sound-imported',
    isPro: true,
    async runSteps(app) {
      await openSound(app);
      await app.pressControl('sound.chooseFile');
      await app.pressControl('sound.chooseRingtone');
    },
  },
  {
    name: 'sound-importing',
    isPro: true,
    async runSteps(app) {
      app.phone.soundPlayer.behaviors.custom = 'hang';
      await openSound(app);
      await app.pressControl('sound.chooseFile');
    },
  },
  {
    name: 'sound-too-large',
    isPro: true,
    async runSteps(app) {
      app.phone.mediaPicker.soundFile = 'oversized';
      await openSound(app);
      await app.pressControl('sound.chooseFile');
    },
  },
  {
    name: 'sound-unplayable',
    isPro: true,
    settings: {
      soundId: 'file',
      customSoundUri: '/files/missing',
      customSoundName: 'Recording of the neighbor’s dog (final version).mp3',
    },
    runSteps: openSound,
  },
  {
    name: 'sound-locked',
    async runSteps(app) {
      await openPro(app);
      await app.pressControl('pro.features.sounds.title');
    },
  },
];
