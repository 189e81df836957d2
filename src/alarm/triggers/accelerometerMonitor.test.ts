import { FaultInjector } from '../../../dev/faults/FaultInjector';
import { startApp } from '../../../dev/testing/TestApp';

async function stallAfterLocking(stall) {
  const app = await startApp();
  await app.armPhone();
  app.phone.deviceMonitor.lockPhone();
  app.phone.accelerometer.stall = stall;
  return app;
}

describe('accelerometer that stops delivering once the phone is locked', () => {
  it('detects a lift after subscribing again', async () => {
    const app = await stallAfterLocking('untilNextSubscription');
    await app.advanceTimeMs(6000);
    await app.liftPhone();
    expect(app.armState.state).toBe('Grace');
  });

  it('logs nothing when the new subscription works', async () => {
    const app = await stallAfterLocking('untilNextSubscription');
    await app.advanceTimeMs(30_000);
    expect(app.readEvents()).toEqual([]);
  });

  it('reports the sensor in the notification when samples stay absent', async () => {
    const app = await stallAfterLocking('permanent');
    await app.advanceTimeMs(11_000);
    expect(app.phone.alarmService.notification.body).toContain(
      'motion sensor is not responding',
    );
  });

  it('clears the problem when samples return', async () => {
    const app = await stallAfterLocking('permanent');
    await app.advanceTimeMs(11_000);
    app.phone.accelerometer.stall = 'none';
    await app.advanceTimeMs(2000);
    expect(app.armState.problems).toEqual([]);
  });

  it('logs one interruption with the duration of the stall', async () => {
    const app = await stallAfterLocking('permanent');
    await app.advanceTimeMs(60_000);
    app.phone.accelerometer.stall = 'none';
    await app.advanceTimeMs(5000);
    expect(app.readEvents()).toMatchObject([
      { cause: 'sensorStalled', durationMs: expect.closeTo(60_000, -4) },
    ]);
  });
});

it('reports an accelerometer that refuses the subscription', async () => {
  const app = await startApp();
  new FaultInjector(app.phone).refuseAccelerometer();
  await app.armPhone();
  await app.advanceTimeMs(10_000);
  expect(app.armState.problems).toEqual(['motionNotWorking']);
});

it.each(['permanent', 'constantTimestamp'])(
  'keeps reporting a %s stall after a process restart',
  async stall => {
    const app = await stallAfterLocking(stall);
    await app.advanceTimeMs(11_000);
    await app.restartApp();
    await app.advanceTimeMs(2000);
    expect(app.armState.problems).toEqual(['motionNotWorking']);
  },
);

it('reports an accelerometer whose timestamps run backward', async () => {
  const app = await stallAfterLocking('permanent');
  for (let timestampMs = 600; timestampMs > 0; timestampMs -= 1) {
    app.phone.accelerometer.listeners.emitValue({
      timestampMs,
      x: 0,
      y: 0,
      z: 9.8,
    });
    await app.advanceTimeMs(20);
  }
  expect(app.armState.problems).toEqual(['motionNotWorking']);
});

it('keeps Motion pending for a phone that was picked up while samples were absent in the countdown', async () => {
  const app = await startApp();
  app.engine.requestArming();
  await app.advanceTimeMs(1500);
  app.phone.accelerometer.stall = 'untilNextSubscription';
  app.phone.accelerometer.startWalking();
  await app.advanceTimeMs(20_000);
  expect(app.armState).toMatchObject({ state: 'Armed', activeTriggers: [] });
});

it('stops reporting a stall once pocket mode replaces motion', async () => {
  const app = await startApp({ isPro: true, triggers: { pocket: true } });
  app.phone.accelerometer.stall = 'permanent';
  await app.armPhone();
  await app.advanceTimeMs(30_000);
  app.phone.rebootPhone();
  app.phone.deviceMonitor.unlockPhone();
  app.phone.proximitySensor.setCovered(true);
  await app.lockAndWaitForTriggers();
  expect(app.armState.problems).toEqual([]);
});

it.each([
  ['carry', true],
  [undefined, false],
])(
  'fires %s for a level carry when the carry switch is %s',
  async (expectedTrigger, carry) => {
    const app = await startApp({ triggers: { carry } });
    await app.armPhone();
    app.phone.accelerometer.carryLevel();
    await app.advanceTimeMs(5000);
    expect(app.armState.event?.trigger).toBe(expectedTrigger);
  },
);

it('does not run carry without Motion', async () => {
  const app = await startApp({ triggers: { motion: false, sim: true } });
  await app.armPhone();
  expect(app.armState.activeTriggers).toEqual(['sim']);
});

it('publishes no snapshot for a level carry while Pocket replaces carry', async () => {
  const app = await startApp({
    isPro: true,
    settings: { autoStopMinutes: 1, graceSeconds: 0 },
    triggers: { pocket: true, airplane: true },
  });
  app.phone.proximitySensor.setCovered(true);
  await app.armPhone();
  // Auto-stop adds Motion in place of Airplane.
  app.phone.deviceMonitor.setAirplaneMode(true);
  await app.advanceTimeMs(65_000);
  const applySnapshot = jest.spyOn(app.phone.alarmService, 'applySnapshot');
  app.phone.accelerometer.carryLevel();
  await app.advanceTimeMs(5000);
  expect(applySnapshot).not.toHaveBeenCalled();
});
