import { startApp } from '../../../dev/testing/TestApp';

async function armAndLock(settings = {}) {
  const app = await startApp({ triggers: { screen: true }, settings });
  await app.armPhone();
  app.phone.deviceMonitor.lockPhone();
  return { app, device: app.phone.deviceMonitor };
}

it('fires 1000 ms after the screen turns on', async () => {
  const { app, device } = await armAndLock();
  device.setScreenOn(true);
  await app.advanceTimeMs(1000);
  expect(app.armState.event.trigger).toBe('screen');
});

it('ignores a screen that has been on since arming', async () => {
  const app = await startApp({ triggers: { screen: true } });
  await app.armPhone();
  app.phone.deviceMonitor.setPluggedIn(true);
  await app.advanceTimeMs(5000);
  expect(app.armState.state).toBe('Armed');
});

it('does not fire when an incoming call lights the screen', async () => {
  const { app, device } = await armAndLock();
  device.setCallState('ringing');
  await app.advanceTimeMs(10_000);
  expect(app.armState.state).toBe('Armed');
});

it('does not fire when an audible clock alarm lights the screen', async () => {
  const { app, device } = await armAndLock();
  device.setClockAlarmRinging(true);
  await app.advanceTimeMs(10_000);
  expect(app.armState.state).toBe('Armed');
});

it('does not fire when a silent clock alarm lights the screen', async () => {
  const { app, device } = await armAndLock();
  const alarmMs = app.phone.clock.getWallTimeMs() + 60_000;
  device.updateState({ nextClockAlarmMs: alarmMs });
  await app.advanceTimeMs(60_000);
  device.updateState({ nextClockAlarmMs: alarmMs + 86_400_000 });
  device.setScreenOn(true);
  await app.advanceTimeMs(10_000);
  expect(app.armState.state).toBe('Armed');
});

it('applies stop on unlock when one touch wakes and unlocks the phone', async () => {
  const { app, device } = await armAndLock({ stopOnUnlock: true });
  device.unlockPhone();
  await app.advanceTimeMs(10_000);
  expect(app.armState.state).toBe('Disarmed');
});

it('does not fire for a call that rings for 800 ms', async () => {
  const { app, device } = await armAndLock();
  device.setCallState('ringing');
  await app.advanceTimeMs(800);
  device.setCallState('idle');
  await app.advanceTimeMs(10_000);
  expect(app.armState.state).toBe('Armed');
});

it('does not fire when a charger dropout lights the screen', async () => {
  const { app, device } = await armAndLock();
  device.setPluggedIn(true);
  await app.advanceTimeMs(10_000);
  device.setPluggedIn(false);
  device.setScreenOn(true);
  await app.advanceTimeMs(1000);
  device.setPluggedIn(true);
  await app.advanceTimeMs(10_000);
  expect(app.armState.state).toBe('Armed');
});

it('fires for a silenced call, which the app cannot see', async () => {
  const { app, device } = await armAndLock();
  device.receiveSilencedCall();
  await app.advanceTimeMs(1000);
  expect(app.armState.state).toBe('Grace');
});

it('fires while an app holds communication mode', async () => {
  const { app, device } = await armAndLock();
  device.setCallState('communication');
  await app.advanceTimeMs(10_000);
  device.setScreenOn(true);
  await app.advanceTimeMs(1000);
  expect(app.armState.state).toBe('Grace');
});
