import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { TestAppOptions } from '../../../dev/testing/TestApp';

async function openSettings(options?: TestAppOptions) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

describe('free settings', () => {
  it.each([
    ['switch', /Flashlight/, { flashlight: false }],
    ['switch', /Vibration/, { vibration: false }],
    ['switch', /Unlocking the phone/, { stopOnUnlock: true }],
    ['switch', /Fingerprint/, { biometricEnabled: true }],
    ['switch', /Buzz before the siren/, { graceVibration: true }],
    ['radio', '3 min', { autoStopMinutes: 3 }],
    ['radio', 'High', { sensitivity: 8 }],
    ['radio', 'Light', { theme: 'light' }],
  ])('the %s %s saves %j', async (role, name, expectedSettings) => {
    const { stores } = await openSettings();

    await pressControl(role, name);

    expect(stores.settings.getState()).toMatchObject(expectedSettings);
  });

  it('saves the grace period from its slider', async () => {
    const { stores } = await openSettings();
    await pressButton(/Grace period/);

    fireEvent(screen.getByLabelText('Grace period'), 'valueChange', 8);

    expect(stores.settings.getState().graceSeconds).toBe(8);
  });

  it('shows a grace period of 0 seconds as "Off"', async () => {
    await openSettings({ settings: { graceSeconds: 0 } });

    expect(
      screen.getByRole('button', { name: /Grace period/ }),
    ).toHaveTextContent(/Off/);
  });

  it('describes the grace period in plain words', async () => {
    await openSettings();

    expect(
      screen.getByText('5 seconds to enter your PIN before the siren'),
    ).toBeVisible();
  });

  it('says that the buzz needs a grace period when it is 0 seconds', async () => {
    await openSettings({ settings: { graceSeconds: 0 } });

    expect(screen.getByText('Works only with a grace period')).toBeVisible();
  });

  it('saves "Carried away" as a trigger', async () => {
    const { stores } = await openSettings();

    await pressControl('switch', /Carried away/);

    expect(stores.triggers.getState().carry).toBe(false);
  });

  it('says that "Carried away" needs Motion when Motion is off', async () => {
    await openSettings({ triggers: { motion: false } });

    expect(screen.getByText(/Works only with Motion/)).toBeVisible();
  });

  it('lists the ways to stop the alarm first and the Pro rows last', async () => {
    await openSettings();

    const titles = screen
      .getAllByText(/^(Fingerprint|Grace period|Language|Intruder photo)$/)
      .map(element => element.props.children);

    expect(titles).toEqual([
      'Fingerprint',
      'Grace period',
      'Language',
      'Intruder photo',
    ]);
  });

  it('reports a failed write', async () => {
    const { phone } = await openSettings();
    phone.storage.failsWrites = true;

    await pressControl('switch', /Flashlight/);

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  });

  it('keeps the previous value after a failed write', async () => {
    const { phone } = await openSettings();
    phone.storage.failsWrites = true;

    await pressControl('switch', /Flashlight/);
    expect(screen.getByRole('switch', { name: /Flashlight/ })).toBeChecked();
  });
});

describe('unavailable security settings', () => {
  function openWithoutFingerprint() {
    return openSettings({
      setUp(phone) {
        phone.biometrics.isEnrolled = false;
      },
    });
  }

  it('leads to the screen lock page when stop on unlock has no secure lock', async () => {
    const app = await openSettings({
      setUp: phone => phone.deviceMonitor.setSecureLock(false),
    });

    await pressButton(/Set a screen lock first/);

    expect(app.phone.systemSettings.openedPages).toEqual(['screenLock']);
  });

  it('leads to the security page when no fingerprint is enrolled', async () => {
    const { phone } = await openWithoutFingerprint();

    await pressButton(/No fingerprint saved/);

    expect(phone.systemSettings.openedPages).toEqual(['security']);
  });

  it('offers the fingerprint switch on return from enrolling one', async () => {
    const app = await openWithoutFingerprint();
    await pressButton(/No fingerprint saved/);

    app.phone.biometrics.isEnrolled = true;
    await app.runAction(() => app.phone.launchApp());

    expect(
      await screen.findByRole('switch', { name: /Fingerprint/ }),
    ).toBeVisible();
  });
});
