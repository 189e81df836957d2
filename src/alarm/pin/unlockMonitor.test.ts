import { startApp } from '../../../dev/testing/TestApp';

async function ringWhileLocked({ stopOnUnlock = true, isDeviceSecure = true }) {
  const app = await startApp({ settings: { stopOnUnlock } });
  app.phone.deviceMonitor.setSecureLock(isDeviceSecure);
  app.phone.deviceMonitor.lockPhone();
  await app.startRinging();
  return app;
}

it('ends the alarm with UnlockStop when the owner unlocks', async () => {
  const app = await ringWhileLocked({});
  app.phone.deviceMonitor.unlockPhone();
  expect(app.readAlarmEvents()).toMatchObject([{ outcome: 'UnlockStop' }]);
});

it('keeps ringing after an unlock when stopOnUnlock is off', async () => {
  const app = await ringWhileLocked({ stopOnUnlock: false });
  app.phone.deviceMonitor.unlockPhone();
  expect(app.phone.isSirenAudible).toBe(true);
});

it('keeps ringing after a swipe with no secure screen lock', async () => {
  const app = await ringWhileLocked({ isDeviceSecure: false });
  app.phone.deviceMonitor.swipeLockScreen();
  expect(app.phone.isSirenAudible).toBe(true);
});

it('stays Armed when the phone is unlocked before any trigger', async () => {
  const app = await startApp({ settings: { stopOnUnlock: true } });
  await app.armPhone();
  app.phone.deviceMonitor.lockPhone();
  app.phone.deviceMonitor.unlockPhone();
  expect(app.armState.state).toBe('Armed');
});
