import { millisecondsInHour } from 'date-fns/constants';
import { startApp } from '../../../dev/testing/TestApp';
import { TEST_PIN, WRONG_PIN } from '../../../dev/testPins';
import { getLockoutDurationMs, getLockoutRemainingMs } from './lockout';

async function startLockout(settings = {}) {
  const app = await startApp({ settings });
  await app.startRinging();
  for (let attempt = 0; attempt < 4; attempt += 1) {
    app.engine.submitPin(WRONG_PIN);
  }
  return app;
}

function readRemainingMs(app) {
  return getLockoutRemainingMs(
    app.stores.pinAttempts.getState(),
    app.phone.clock,
  );
}

it.each([
  [0, 3],
  [30_000, 4],
  [60_000, 5],
  [480_000, 8],
  [900_000, 9],
  [900_000, 2000],
])('returns %i ms when failCount is %i', (expectedMs, failCount) => {
  expect(getLockoutDurationMs(failCount)).toBe(expectedMs);
});

it('refuses the correct PIN during a lockout', async () => {
  const app = await startLockout();
  expect(app.engine.submitPin(TEST_PIN)).toBe('lockedOut');
});

it('keeps the siren on during a lockout', async () => {
  const app = await startLockout();
  expect(app.phone.isSirenAudible).toBe(true);
});

it('returns from Lockout to Ringing at the deadline', async () => {
  const app = await startLockout();
  await app.advanceTimeMs(29_999);
  expect(app.armState.state).toBe('Lockout');
  await app.advanceTimeMs(1);
  expect(app.armState.state).toBe('Ringing');
});

it('accepts the fingerprint during a lockout', async () => {
  const app = await startLockout({ biometricEnabled: true });
  await app.engine.promptFingerprint();
  expect(app.armState.state).toBe('Disarmed');
});

it('continues after auto-stop', async () => {
  const app = await startLockout({ autoStopMinutes: 1 });
  await app.advanceTimeMs(30_000);
  app.engine.submitPin(WRONG_PIN);
  await app.advanceTimeMs(40_000);
  expect([app.armState.state, readRemainingMs(app)]).toEqual(['Armed', 20_000]);
});

it('is unchanged by setting the clock forward', async () => {
  const app = await startLockout();
  app.phone.clock.setWallTimeMs(
    app.phone.clock.getWallTimeMs() + millisecondsInHour,
  );
  expect(readRemainingMs(app)).toBe(30_000);
});

it('continues after a process restart', async () => {
  const app = await startLockout();
  await app.restartApp(10_000);
  expect(readRemainingMs(app)).toBe(20_000);
});

it('continues from lockedUntil after a reboot', async () => {
  const app = await startLockout();
  app.phone.rebootPhone(12_000);
  app.phone.deviceMonitor.unlockPhone();
  expect(readRemainingMs(app)).toBe(18_000);
});

function shiftClock({ phone: { clock } }, offsetMs) {
  clock.setWallTimeMs(clock.getWallTimeMs() + offsetMs);
}

function rebootAndLaunch({ phone }) {
  phone.rebootPhone(12_000);
  phone.deviceMonitor.unlockPhone();
  phone.launchApp();
}

async function startDisarmedLockout() {
  const app = await startApp();
  Array(4).fill(WRONG_PIN).forEach(app.engine.submitPin);
  return app;
}

it('is capped at its full duration when the clock goes back during a reboot', async () => {
  const app = await startLockout();
  app.phone.rebootPhone(-millisecondsInHour);
  app.phone.deviceMonitor.unlockPhone();
  expect(readRemainingMs(app)).toBe(30_000);
});

describe.each([
  ['ringing', startLockout],
  ['Disarmed', startDisarmedLockout],
])('while %s', (_, start) => {
  it('is not shortened by setting the clock forward and rebooting', async () => {
    const app = await start();
    shiftClock(app, millisecondsInHour);
    rebootAndLaunch(app);
    expect(readRemainingMs(app)).toBe(18_000);
  });

  it('is not revived by setting the clock back and rebooting', async () => {
    const app = await start();
    await app.advanceTimeMs(31_000);
    shiftClock(app, -millisecondsInHour);
    rebootAndLaunch(app);
    expect(readRemainingMs(app)).toBe(0);
  });
});

describe('failCount', () => {
  async function failThreeTimes() {
    const app = await startApp();
    Array(3).fill(WRONG_PIN).forEach(app.engine.submitPin);
    return app;
  }

  const readFailCount = app => app.stores.pinAttempts.getState().failCount;

  it.each([
    [3, millisecondsInHour - 1],
    [0, millisecondsInHour],
  ])('is %i after %i ms in Disarmed', async (expectedCount, durationMs) => {
    const app = await failThreeTimes();
    await app.advanceTimeMs(durationMs);
    expect(readFailCount(app)).toBe(expectedCount);
  });

  it('is reset by an hour with the app closed', async () => {
    const app = await failThreeTimes();
    await app.restartApp(millisecondsInHour);
    expect(readFailCount(app)).toBe(0);
  });

  it('is not reset by an hour in Armed', async () => {
    const app = await failThreeTimes();
    await app.armPhone();
    await app.advanceTimeMs(millisecondsInHour);
    expect(readFailCount(app)).toBe(3);
  });

  it('is reset by a new PIN', async () => {
    const app = await failThreeTimes();
    app.engine.savePin('1357');
    expect(readFailCount(app)).toBe(0);
  });
});
