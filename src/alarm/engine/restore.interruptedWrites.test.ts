import { FaultInjector } from '../../../dev/faults/FaultInjector';
import { addInterruptions } from '../../../dev/testing/addInterruptions';
import { startApp } from '../../../dev/testing/TestApp';
import { TEST_PIN, WRONG_PIN } from '../../../dev/testPins';
import { EVENT_PAGE_SIZE } from '../../store/eventStore';
import { WRITE_RETRY_INTERVAL_MS } from '../../store/writeQueue';

describe.each([0, 1, 2, 3])('process death after %i writes', writeCount => {
  function scheduleCrash(app) {
    const faults = new FaultInjector(app.phone);
    faults.interceptStorage();
    faults.writeCountUntilCrash = writeCount;
    return () => (faults.writeCountUntilCrash = Infinity);
  }

  async function disarmAfterRestart(app) {
    await app.restartApp();
    app.engine.submitPin(TEST_PIN);
  }

  it('logs one event for an alarm that fills a page', async () => {
    const app = await startApp({
      setUp: (_, stores) => addInterruptions(stores, EVENT_PAGE_SIZE - 1),
    });
    await app.startRinging();
    scheduleCrash(app);
    app.engine.submitPin(TEST_PIN);
    await disarmAfterRestart(app);
    expect(app.readAlarmEvents()).toHaveLength(1);
  });

  it('loses no event whose write is being retried', async () => {
    const app = await startApp();
    await app.startRinging();
    app.phone.storage.failsWrites = true;
    [WRONG_PIN, TEST_PIN].forEach(app.engine.submitPin);
    app.phone.storage.failsWrites = false;
    scheduleCrash(app);
    await app.advanceTimeMs(WRITE_RETRY_INTERVAL_MS);
    await disarmAfterRestart(app);
    expect(app.readAlarmEvents()).toHaveLength(1);
  });

  it('logs no reboot that preceded the arming', async () => {
    const app = await startApp();
    await app.armPhone();
    app.engine.submitPin(TEST_PIN);
    app.phone.rebootPhone();
    app.phone.deviceMonitor.unlockPhone();
    app.phone.launchApp();
    const cancelCrash = scheduleCrash(app);
    app.engine.requestArming();
    cancelCrash();
    await app.restartApp();
    expect(app.readEvents().map(event => event.cause)).not.toContain(
      'phoneRestarted',
    );
  });
});
