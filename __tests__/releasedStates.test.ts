// The storage of the format 1 release in each alarm state, on a plugged-in phone.
import states from '../dev/fixtures/storageFormat1States.json';
import { startApp } from '../dev/testing/TestApp';
import { TEST_PIN } from '../dev/testPins';

function upgradeIn(stateName, { isPluggedIn = true } = {}) {
  const { monotonicTimeMs, values } = states[stateName];
  return startApp({
    setUp(phone) {
      phone.storage.values = { ...values };
      phone.clock.monotonicTimeMs = monotonicTimeMs + 500;
      phone.deviceMonitor.setPluggedIn(isPluggedIn);
    },
  });
}

it.each([
  ['Disarmed', 'Disarmed'],
  ['Countdown', 'Countdown'],
  ['waitingForPocket', 'Armed'],
  ['Armed', 'Armed'],
  ['deferredStart', 'Armed'],
  ['Grace', 'Ringing'],
  ['Ringing', 'Ringing'],
  ['Lockout', 'Lockout'],
])('restores %s as %s', async (stateName, expectedState) => {
  const app = await upgradeIn(stateName);
  expect(app.armState.state).toBe(expectedState);
});

it.each(Object.keys(states))(
  'opens %s with no damaged record',
  async stateName => {
    const app = await upgradeIn(stateName);
    expect(Object.keys(app.phone.storage.values).join()).not.toContain(
      'backup',
    );
  },
);

it.each(Object.keys(states))(
  'disarms from %s with the stored PIN',
  async stateName => {
    const app = await upgradeIn(stateName);
    await app.advanceTimeMs(30_000);
    app.engine.submitPin(TEST_PIN);
    expect(app.armState.state).toBe('Disarmed');
  },
);

it.each(['Countdown', 'waitingForPocket', 'Armed', 'deferredStart'])(
  'detects a lift after %s',
  async stateName => {
    const app = await upgradeIn(stateName);
    await app.advanceTimeMs(20_000);
    await app.lockAndWaitForTriggers();
    await app.liftPhone();
    expect(app.armState.state).toBe('Grace');
  },
);

it('keeps the triggers of a deferred start pending while the phone is in use', async () => {
  const app = await upgradeIn('deferredStart');
  await app.liftPhone();
  expect(app.armState).toMatchObject({ state: 'Armed', activeTriggers: [] });
});

it('keeps an unplugged phone armed inside its chargingOnly rule', async () => {
  const app = await upgradeIn('unpluggedDuringChargingRule', {
    isPluggedIn: false,
  });
  expect(app.armState.state).toBe('Armed');
});

it('logs the upgrade of an armed phone as appUpdated', async () => {
  const app = await upgradeIn('Armed');
  expect(app.readEvents()).toMatchObject([{ cause: 'appUpdated' }]);
});

it('does not start Earphones for earbuds that connected after the arming', async () => {
  const { monotonicTimeMs, values } = states.Armed;
  const armState = JSON.parse(values.armState);
  armState.data.settings.triggers.earphones = true;
  const app = await startApp({
    setUp(phone) {
      phone.storage.values = { ...values, armState: JSON.stringify(armState) };
      phone.clock.monotonicTimeMs = monotonicTimeMs;
      phone.deviceMonitor.setEarphonesConnected('bluetooth', true);
    },
  });
  expect(app.armState.pendingTriggers.earphones).toBe('noEarphones');
});
