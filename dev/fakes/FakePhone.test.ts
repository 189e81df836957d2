import type { PlatformServices } from '../../src/platform/PlatformServices';
import { FakePhone } from './FakePhone';
import { flushMicrotasks } from './promises';

function launchProcess() {
  const processes: PlatformServices[] = [];
  const phone = new FakePhone({
    onProcessStart: platformServices => processes.push(platformServices),
  });
  phone.launchApp();
  return { phone, platform: processes[0] };
}

describe('terminateProcess', () => {
  it('drops the timers of the process', () => {
    const { phone, platform } = launchProcess();
    const callback = jest.fn();
    platform.clock.startTimer(100, callback);

    phone.terminateProcess();
    phone.clock.advanceTimeMs(100);

    expect(callback).not.toHaveBeenCalled();
  });

  it('leaves the promises of the process unsettled', async () => {
    const { phone, platform } = launchProcess();
    const callback = jest.fn();
    platform.billing.buy().then(callback, callback);

    phone.terminateProcess();
    await flushMicrotasks();

    expect(callback).not.toHaveBeenCalled();
  });

  it('discards a later write by the terminated process', () => {
    const { phone, platform } = launchProcess();
    platform.storage.setString('key', 'before');

    phone.terminateProcess();
    platform.storage.setString('key', 'after');

    expect(phone.storage.getString('key')).toBe('before');
  });

  it('keeps system alarms', () => {
    const { phone, platform } = launchProcess();
    platform.systemAlarms.setWatchdogAlarm(1000);

    phone.terminateProcess();

    expect(phone.systemAlarms.watchdogAlarmMs).not.toBeNull();
  });
});

describe('rebootPhone', () => {
  it('clears system alarms', () => {
    const { phone, platform } = launchProcess();
    platform.systemAlarms.setWatchdogAlarm(1000);

    phone.rebootPhone();

    expect(phone.systemAlarms.watchdogAlarmMs).toBeNull();
  });

  it('starts no process before the first unlock', () => {
    const { phone } = launchProcess();

    phone.rebootPhone();
    phone.launchApp();

    expect(phone.isProcessRunning).toBe(false);
  });
});

describe('accelerometer', () => {
  it('delivers no samples in the background without the service', () => {
    const { phone, platform } = launchProcess();
    const listener = jest.fn();
    platform.accelerometer.subscribe(listener);

    phone.leaveApp();
    phone.clock.advanceTimeMs(100);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('mediaPicker', () => {
  it('pauses the app while a picker is open', async () => {
    const { platform } = launchProcess();
    const listener = jest.fn();
    platform.appVisibility.subscribe(listener);

    await platform.mediaPicker.pickImage();

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});
