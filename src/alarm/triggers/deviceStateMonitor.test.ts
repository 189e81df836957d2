import { startApp } from '../../../dev/testing/TestApp';

async function armWithAllPeripherals() {
  const app = await startApp({
    triggers: { sim: true, earphones: true, airplane: true },
  });
  const device = app.phone.deviceMonitor;
  device.setPluggedIn(true);
  device.setSimSlot(1, 'present');
  device.setEarphonesConnected('wired', true);
  device.setEarphonesConnected('bluetooth', true);
  await app.armPhone();
  return { app, device };
}

describe('charger', () => {
  it('fires 1500 ms after unplugging', async () => {
    const { app, device } = await armWithAllPeripherals();
    device.setPluggedIn(false);
    await app.advanceTimeMs(1500);
    expect(app.armState.event.trigger).toBe('charger');
  });

  it('ignores a disconnection of 1499 ms', async () => {
    const { app, device } = await armWithAllPeripherals();
    device.setPluggedIn(false);
    await app.advanceTimeMs(1499);
    device.setPluggedIn(true);
    await app.advanceTimeMs(5000);
    expect(app.armState.state).toBe('Armed');
  });

  it('does not fire when the charge limit is reached at 03:00', async () => {
    const { app, device } = await armWithAllPeripherals();
    app.phone.clock.setWallTimeMs(Date.parse('2027-01-12T03:00Z'));
    device.reachChargeLimit();
    await app.advanceTimeMs(60_000);
    expect(app.armState.state).toBe('Armed');
  });

  it('stays fired when the charger is attached again', async () => {
    const { app, device } = await armWithAllPeripherals();
    device.setPluggedIn(false);
    await app.advanceTimeMs(1500);
    device.setPluggedIn(true);
    await app.advanceTimeMs(5000);
    expect(app.armState.state).toBe('Ringing');
  });
});

describe('SIM', () => {
  it('does not fire when a slot reports unknown during a modem reset', async () => {
    const { app, device } = await armWithAllPeripherals();
    device.setSimSlot(0, 'unknown');
    await app.advanceTimeMs(20_000);
    expect(app.armState.state).toBe('Armed');
  });

  it('fires when the second SIM is removed', async () => {
    const { app, device } = await armWithAllPeripherals();
    device.setSimSlot(1, 'absent');
    await app.advanceTimeMs(1000);
    expect(app.armState.event.trigger).toBe('sim');
  });

  it('ignores a slot that was empty at arming', async () => {
    const app = await startApp({ triggers: { sim: true } });
    await app.armPhone();
    await app.advanceTimeMs(5000);
    expect(app.armState.state).toBe('Armed');
  });
});

describe('earphones', () => {
  it('fires at once when wired earphones are unplugged', async () => {
    const { app, device } = await armWithAllPeripherals();
    device.setEarphonesConnected('wired', false);
    expect(app.armState.event.trigger).toBe('earphones');
  });

  it('fires only after Bluetooth earphones are disconnected for 2000 ms', async () => {
    const { app, device } = await armWithAllPeripherals();
    device.setEarphonesConnected('bluetooth', false);
    await app.advanceTimeMs(1999);
    expect(app.armState.event).toBeNull();
    await app.advanceTimeMs(1);
    expect(app.armState.event.trigger).toBe('earphones');
  });

  it('ignores a watch that leaves range', async () => {
    const app = await startApp({ triggers: { earphones: true } });
    const device = app.phone.deviceMonitor;
    device.setWatchConnected(true);
    device.setEarphonesConnected('wired', true);
    await app.armPhone();
    device.setWatchConnected(false);
    await app.advanceTimeMs(5000);
    expect(app.armState.state).toBe('Armed');
  });

  it('ignores a device that connected after arming', async () => {
    const { app, device } = await armWithAllPeripherals();
    device.setEarphonesConnected('bluetooth', true, 'car');
    device.setEarphonesConnected('bluetooth', false, 'car');
    await app.advanceTimeMs(5000);
    expect(app.armState.state).toBe('Armed');
  });
});

it('fires when Airplane mode is switched on', async () => {
  const { app, device } = await armWithAllPeripherals();
  device.setAirplaneMode(true);
  expect(app.armState.event.trigger).toBe('airplane');
});

describe('second trigger during Grace', () => {
  async function liftAndUnplug() {
    const { app, device } = await armWithAllPeripherals();
    await app.liftPhone();
    const before = app.armState;
    device.setPluggedIn(false);
    await app.advanceTimeMs(1500);
    return { before, after: app.armState };
  }

  it('replaces motion with charger in the same event', async () => {
    const { before, after } = await liftAndUnplug();
    expect(after.event).toEqual({ ...before.event, trigger: 'charger' });
  });

  it('does not extend Grace', async () => {
    const { before, after } = await liftAndUnplug();
    expect(after.graceDeadlineMs).toBe(before.graceDeadlineMs);
  });
});

it.each([
  ['charger', 300],
  ['motion', 2000],
])(
  'logs %s with graceSeconds 0 when the unplug follows the lift by %i ms',
  async (expectedTrigger, delayMs) => {
    const app = await startApp({
      settings: { graceSeconds: 0 },
      setUp: phone => phone.deviceMonitor.setPluggedIn(true),
    });
    await app.armPhone();
    await app.liftPhone();
    await app.advanceTimeMs(delayMs);
    app.phone.deviceMonitor.setPluggedIn(false);
    await app.advanceTimeMs(2000);
    expect(app.armState.event.trigger).toBe(expectedTrigger);
  },
);
