import type { SceneApp } from '../scenePage/SceneApp';
import type { Scene } from './Scene';

async function pressForgotPin(app: SceneApp): Promise<void> {
  await app.pressControl('settings.title');
  await app.pressControl('changePin.title');
  await app.pressControl('changePin.forgot');
}

export const pinScenes: Scene[] = [
  {
    name: 'forgot-canceled',
    setUp(phone) {
      phone.systemSettings.screenLockResult = 'canceled';
    },
    runSteps: pressForgotPin,
  },
  { name: 'forgot-confirmed', runSteps: pressForgotPin },
  {
    name: 'forgot-failed',
    setUp(phone) {
      phone.systemSettings.behavior = 'fail';
    },
    runSteps: pressForgotPin,
  },
  {
    name: 'forgot-no-lock',
    setUp: phone => phone.deviceMonitor.setSecureLock(false),
    runSteps: pressForgotPin,
  },
];
