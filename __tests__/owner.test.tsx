import { fireEvent, screen } from '@testing-library/react-native';
import { CAPTURE_DURATION_MS } from '../dev/fakes/FakeFrontCamera';
import { enterPin, pressButton, renderApp } from '../dev/testing/renderApp';
import { TEST_PIN, WRONG_PIN } from '../dev/testPins';

it('acceptance 8: an alarm with a wrong PIN has two photos, which are deleted with the event', async () => {
  const app = await renderApp({
    isPro: true,
    settings: { intruderPhoto: true },
  });
  await app.startRinging();
  await enterPin(WRONG_PIN);
  await app.advanceTimeMs(CAPTURE_DURATION_MS);
  await enterPin(TEST_PIN);

  await pressButton('Events');
  await pressButton(/Phone moved.*1 wrong PIN.*2 photos/s);
  expect(
    screen.getAllByRole('button', { name: /^Photo \d of 2$/ }),
  ).toHaveLength(2);
  expect(app.phone.fileStorage.listFilePaths()).toHaveLength(2);

  await pressButton('Delete event');
  await pressButton('Delete');
  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  expect(app.phone.fileStorage.listFilePaths()).toEqual([]);
});

it('acceptance 12: a valid IMEI is saved, and changing its last digit shows an error', async () => {
  const app = await renderApp();
  await pressButton(/Theft kit/);

  fireEvent.changeText(screen.getByLabelText('IMEI 1'), '490154203237518');
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('IMEI 1'), '490154203237519');
  expect(screen.getByRole('alert', { name: /check digit/ })).toBeOnTheScreen();

  await app.restartApp();
  expect(app.stores.theftKit.getState().imei1).toBe('490154203237518');
});
