import { FaultInjector } from '../../../dev/faults/FaultInjector';
import { startApp } from '../../../dev/testing/TestApp';
import { TEST_PIN } from '../../../dev/testPins';

/** The device state monitor fails to start, and its retry finds Airplane mode on. */
async function retryDeviceStateMonitor() {
  const app = await startApp({ triggers: { airplane: true } });
  await app.armPhone();
  app.phone.terminateProcess();
  app.phone.deviceMonitor.setAirplaneMode(true);
  const restoreReads = new FaultInjector(app.phone).failDeviceReads();
  app.phone.restartService();
  restoreReads();
  await app.advanceTimeMs(1000);
  return app;
}

it('retries a monitor that failed to start', async () => {
  const app = await retryDeviceStateMonitor();
  expect(app.armState.event.trigger).toBe('airplane');
});

it('leaves no listener after a monitor fires while it is retried', async () => {
  const app = await retryDeviceStateMonitor();
  app.engine.submitPin(TEST_PIN);
  expect(app.phone.deviceMonitor.listeners.size).toBe(0);
});
