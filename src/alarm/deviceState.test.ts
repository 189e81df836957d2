import { FaultInjector } from '../../dev/faults/FaultInjector';
import { TEST_PIN } from '../../dev/testPins';
import { startApp } from '../../dev/testing/TestApp';

async function liftWithUnreadableDevice() {
  const app = await startApp();
  await app.armPhone();
  new FaultInjector(app.phone).failDeviceReads();
  await app.liftPhone();
  return app;
}

it('rings after a lift when the device state is unreadable', async () => {
  const app = await liftWithUnreadableDevice();
  await app.advanceTimeMs(5000);
  expect(app.phone.isSirenAudible).toBe(true);
});

it('disarms at the PIN when the device state is unreadable', async () => {
  const app = await liftWithUnreadableDevice();
  app.engine.submitPin(TEST_PIN);
  expect(app.armState.state).toBe('Disarmed');
});
