import { screen } from '@testing-library/react-native';
import {
  enterPin,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { TestApp, TestAppOptions } from '../../../dev/testing/TestApp';
import { TEST_PIN, WRONG_PIN } from '../../../dev/testPins';

async function openPinStep(setUp?: TestAppOptions['setUp']): Promise<TestApp> {
  const app = await renderApp({ isOnboarded: false, setUp });
  await pressButton('Continue');
  return app;
}

async function createPin(pin = TEST_PIN, confirmation = pin): Promise<void> {
  await enterPin(pin);
  await pressButton('Continue');
  await enterPin(confirmation);
}

describe('language step', () => {
  it('offers all 13 languages', async () => {
    await renderApp({ isOnboarded: false });

    expect(screen.getAllByRole('radio')).toHaveLength(13);
  });

  it("preselects the phone's language", async () => {
    await renderApp({
      isOnboarded: false,
      setUp(phone) {
        phone.deviceInfo.languageTags = ['de-DE'];
      },
    });

    expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
  });

  it('applies a chosen language at once', async () => {
    const app = await renderApp({ isOnboarded: false });

    await pressControl('radio', 'العربية');

    expect(
      screen.getByText(app.services.i18n.t('common.continue')),
    ).toHaveStyle({ fontFamily: 'NotoSansArabic_600SemiBold' });
  });

  it("sets a language name in its own script's font", async () => {
    await renderApp({ isOnboarded: false });

    expect(screen.getByText('தமிழ்')).toHaveStyle({
      fontFamily: 'NotoSansTamil_500Medium',
    });
  });
});

describe('PIN step', () => {
  it('says that a forgotten PIN cannot be recovered', async () => {
    await openPinStep();

    expect(screen.getByText(/cannot be recovered/)).toBeVisible();
  });

  it('disables Continue below 4 digits', async () => {
    await openPinStep();

    await enterPin('258');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('ignores a 9th digit', async () => {
    const app = await openPinStep();

    await createPin('012345678', '01234567');

    expect(app.stores.pin.getState().credential?.pinLength).toBe(8);
  });

  it('rejects a confirmation that differs', async () => {
    const app = await openPinStep();

    await createPin(TEST_PIN, WRONG_PIN);

    expect(screen.getByText('The PINs do not match. Try again.')).toBeVisible();
    expect(app.stores.pin.getState().credential).toBeNull();
  });

  it('returns to the first entry on Start over', async () => {
    await openPinStep();
    await createPin(TEST_PIN, WRONG_PIN);

    await pressButton('Start over');

    expect(screen.getByRole('heading', { name: 'Create a PIN' })).toBeVisible();
  });

  it('stays on the confirmation when the PIN cannot be saved', async () => {
    const app = await openPinStep();
    app.phone.storage.failsWrites = true;

    await createPin();

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByText('Enter it again')).toBeVisible();
  });

  it('returns to the language step on Back', async () => {
    const app = await openPinStep();

    await app.runAction(() => app.phone.backButton.pressBack());

    expect(screen.getByText('Choose your language')).toBeVisible();
  });
});

describe('fingerprint step', () => {
  it.each([
    ['Use fingerprint', true],
    ['Not now', false],
  ])('stores "%s" as biometricEnabled %s', async (buttonName, expected) => {
    const app = await openPinStep();
    await createPin();

    await pressButton(buttonName);

    expect(app.stores.settings.getState().biometricEnabled).toBe(expected);
  });

  it('is skipped without an enrolled fingerprint', async () => {
    await openPinStep(phone => {
      phone.biometrics.isEnrolled = false;
    });

    await createPin();

    expect(screen.getByText('Get your phone ready')).toBeVisible();
  });
});

it('resumes at the checklist when the process ends after PIN creation', async () => {
  const app = await openPinStep();
  await createPin();

  await app.restartApp();

  expect(screen.getByText('Get your phone ready')).toBeVisible();
});

it('asks only for a new PIN when the stored one is unreadable', async () => {
  await renderApp({
    setUp: (_phone, stores) => stores.pin.saveChanges({ credential: null }),
  });
  expect(screen.getByText(/PIN could not be read/)).toBeVisible();

  await createPin();

  expect(screen.getByText('Disarmed')).toBeVisible();
});
