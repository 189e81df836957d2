import { createRule } from '../../../dev/testing/scheduleRules';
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

it('stops the alarm at the first unlock after a reboot', async () => {
  const app = await ringWhileLocked({});
  app.phone.rebootPhone();
  app.phone.deviceMonitor.unlockPhone();
  expect(app.readAlarmEvents()).toMatchObject([{ outcome: 'UnlockStop' }]);
});

it('keeps ringing after a reboot with no secure screen lock', async () => {
  const app = await ringWhileLocked({ isDeviceSecure: false });
  app.phone.rebootPhone();
  expect(app.phone.isSirenAudible).toBe(true);
});

describe('before any trigger', () => {
  async function armAndLock(options = {}) {
    const app = await startApp({
      settings: { stopOnUnlock: true },
      ...options,
    });
    await app.armPhone();
    await app.lockAndWaitForTriggers();
    return { app, device: app.phone.deviceMonitor };
  }

  it('disarms a manual arming', async () => {
    const { app, device } = await armAndLock();
    device.unlockPhone();
    expect(app.armState.state).toBe('Disarmed');
  });

  it('returns the triggers of a scheduled arming to pending', async () => {
    const { app, device } = await armAndLock({
      isPro: true,
      rules: [createRule({ start: '11:00' })],
    });
    device.unlockPhone();
    expect(app.armState).toMatchObject({ state: 'Armed', activeTriggers: [] });
  });

  it('counts a face unlock only once the lock screen is dismissed', async () => {
    const { app, device } = await armAndLock();
    device.recognizeFace();
    expect(app.armState.state).toBe('Armed');
    device.swipeLockScreen();
    expect(app.armState.state).toBe('Disarmed');
  });

  it('disarms for an unlock while the process was not running', async () => {
    const { app, device } = await armAndLock();
    app.phone.terminateProcess();
    device.unlockPhone();
    app.phone.restartService();
    expect(app.armState.state).toBe('Disarmed');
  });

  it('stays Armed after a process death on a phone that was never locked', async () => {
    const app = await startApp({ settings: { stopOnUnlock: true } });
    await app.armPhone();
    await app.restartApp();
    expect(app.armState.state).toBe('Armed');
  });

  it('ignores a swipe under Extend Unlock', async () => {
    const { app, device } = await armAndLock({
      setUp: phone => (phone.deviceMonitor.isExtendUnlockActive = true),
    });
    device.swipeLockScreen();
    expect(app.armState.state).toBe('Armed');
  });

  it('stays Armed through the first unlock after a reboot', async () => {
    const { app, device } = await armAndLock();
    app.phone.rebootPhone();
    device.unlockPhone();
    expect(app.armState.state).toBe('Armed');
  });

  it('stays Armed when the process starts before the lock screen of the first unlock closes', async () => {
    const { app, device } = await armAndLock();
    app.phone.rebootPhone();
    app.phone.alarmService.isInLockedBoot = false;
    app.phone.restartService();
    device.unlockPhone();
    await app.advanceTimeMs(10_000);
    expect(app.armState).toMatchObject({ state: 'Armed', activeTriggers: [] });
  });

  it('does not cover the lock screen', async () => {
    const { app, device } = await armAndLock();
    device.setScreenOn(true);
    expect(app.phone.appVisibility.isForeground()).toBe(false);
  });
});
