import { fireEvent, screen } from '@testing-library/react-native';
import { CAPTURE_DURATION_MS } from '../dev/fakes/FakeFrontCamera';
import { MAX_VOLUME_INDEX } from '../dev/fakes/FakeVolumeLock';
import { addSampleContact } from '../dev/sampleData';
import {
  enterPin,
  pressButton,
  pressControl,
  renderApp,
} from '../dev/testing/renderApp';
import { TEST_PIN, WRONG_PIN } from '../dev/testPins';

const RULE_START_MS = Date.parse('2027-01-11T22:00:00Z');

const DAYS_EXCEPT_MONDAY = [
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

it('acceptance 1: after onboarding, Home shows Disarmed with no events', async () => {
  await renderApp({ isOnboarded: false });

  await pressButton('Continue');
  await enterPin(TEST_PIN);
  await pressButton('Continue');
  await enterPin(TEST_PIN);
  await pressButton('Continue');
  await pressButton('Finish');

  expect(screen.getByText('Disarmed')).toBeVisible();
  await pressButton('Events');
  expect(screen.getByText('No alarms yet')).toBeVisible();
});

it('acceptance 2: a lift shows the silent PIN screen, and the siren starts after 5 s', async () => {
  const app = await renderApp();
  await pressButton('Arm');
  await app.advanceTimeMs(5000);

  await app.liftPhone();
  await app.advanceTimeMs(4900);
  expect(
    screen.getByRole('heading', { name: 'Enter your StayPut PIN' }),
  ).toBeVisible();
  expect(app.phone.isSirenAudible).toBe(false);

  await app.advanceTimeMs(100);
  expect(
    screen.getByRole('heading', { name: 'Put this phone down' }),
  ).toBeVisible();
  expect(app.phone.isSirenAudible).toBe(true);
});

it('acceptance 3: the volume stays at maximum when volume down is pressed', async () => {
  const app = await renderApp();
  await app.startRinging();

  for (let pressCount = 0; pressCount < 10; pressCount += 1) {
    await app.runAction(() => app.phone.pressVolumeKey('down'));
  }

  expect(app.phone.volumeLock).toMatchObject({
    isLocked: true,
    volumeIndex: MAX_VOLUME_INDEX,
  });
});

it('acceptance 4: the 4th wrong PIN locks the keypad for 30 s and the 5th for 60 s', async () => {
  const app = await renderApp();
  await app.startRinging();

  await enterPin(WRONG_PIN.repeat(4));
  expect(
    screen.getByRole('timer', { name: 'Try again in 0:30' }),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: '5' })).toBeDisabled();

  await app.advanceTimeMs(30_000);
  await enterPin(WRONG_PIN);
  expect(
    screen.getByRole('timer', { name: 'Try again in 1:00' }),
  ).toBeVisible();
});

it('acceptance 5: the siren requests the speaker while wired earphones are connected', async () => {
  const app = await renderApp({
    setUp: phone => phone.deviceMonitor.setEarphonesConnected('wired', true),
  });

  await app.startRinging();

  expect(app.phone.soundPlayer.audibleSound?.route).toBe('speaker');
});

it('acceptance 6: unplugging fires the alarm and logs a charger event', async () => {
  const app = await renderApp({
    setUp: phone => phone.deviceMonitor.setPluggedIn(true),
  });
  await app.armPhone();

  await app.runAction(() => app.phone.deviceMonitor.setPluggedIn(false));
  await app.advanceTimeMs(6500);
  expect(app.phone.isSirenAudible).toBe(true);

  await enterPin(TEST_PIN);
  await pressButton('Events');
  expect(screen.getByText('Charger unplugged')).toBeVisible();
});

it('acceptance 7: after 60 s the stolen notice shows the owner’s number at full brightness', async () => {
  const app = await renderApp({ setUp: addSampleContact });
  await app.startRinging();

  await app.advanceTimeMs(60_000);

  expect(
    screen.getByRole('heading', { name: 'This phone is stolen' }),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call the owner' })).toBeVisible();
  expect(screen.getByText('+91 98765 43210')).toBeVisible();
  expect(app.phone.isFullBrightness).toBe(true);
});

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
  expect(screen.getByText('No alarms yet')).toBeVisible();
  expect(app.phone.fileStorage.listFilePaths()).toEqual([]);
});

it('acceptance 9: the sensitivity slider opens the Pro screen for a free user', async () => {
  await renderApp();

  await pressButton('Sensitivity from 1 to 9');

  expect(screen.getByRole('heading', { name: 'StayPut Pro' })).toBeVisible();
});

it('acceptance 10: a Monday 22:00 to 06:00 charging-only rule arms a charging phone at 22:00', async () => {
  const app = await renderApp({
    isPro: true,
    setUp: phone => phone.deviceMonitor.setPluggedIn(true),
  });
  await pressButton(/Schedule/);
  // A new rule runs every day from 22:00 to 06:00.
  await pressButton('Add rule');
  for (const dayName of DAYS_EXCEPT_MONDAY) {
    await pressControl('checkbox', dayName);
  }
  await pressControl('switch', /Only while charging/);
  await pressButton('Save');

  await app.advanceTimeMs(RULE_START_MS - app.phone.clock.getWallTimeMs() - 1);
  expect(app.armState.state).toBe('Disarmed');
  await app.advanceTimeMs(1);
  expect(screen.getByRole('heading', { name: 'Armed' })).toBeVisible();
});

it('acceptance 11: with auto-stop at 1 min, the phone is silent and Armed after 60 s', async () => {
  const app = await renderApp({ settings: { autoStopMinutes: 1 } });
  await app.startRinging();
  expect(app.phone.isSirenAudible).toBe(true);

  await app.advanceTimeMs(60_000);

  expect(app.phone.isSirenAudible).toBe(false);
  expect(screen.getByRole('heading', { name: 'Armed' })).toBeVisible();
});

async function typeImeis(...imeis) {
  const app = await renderApp();
  await pressButton(/Theft kit/);
  for (const imei of imeis) {
    fireEvent.changeText(screen.getByLabelText('IMEI 1'), imei);
    fireEvent(screen.getByLabelText('IMEI 1'), 'blur');
  }
  return app;
}

it('acceptance 12: a valid IMEI is saved', async () => {
  const app = await typeImeis('490154203237518');
  await app.restartApp();
  expect(app.stores.theftKit.getState().imei1).toBe('490154203237518');
});

it('acceptance 12: changing the last digit of an IMEI shows an error', async () => {
  await typeImeis('490154203237518', '490154203237519');
  expect(screen.getByRole('alert', { name: /check digit/ })).toBeVisible();
});
