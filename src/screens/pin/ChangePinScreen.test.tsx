import { screen } from '@testing-library/react-native';
import { addSampleContact, SAMPLE_CONTACT } from '../../../dev/sampleData';
import {
  enterPin,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { TestAppOptions } from '../../../dev/testing/TestApp';
import { TEST_PIN, WRONG_PIN } from '../../../dev/testPins';

const NEW_PIN = WRONG_PIN + TEST_PIN;

async function openChangePin(options?: TestAppOptions) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton(/Change PIN/);
  return app;
}

async function changePin() {
  await enterPin(TEST_PIN);
  await enterPin(NEW_PIN);
  await pressButton('Continue');
  await enterPin(NEW_PIN);
}

describe('Change PIN', () => {
  it('replaces the old PIN with the new one', async () => {
    const app = await openChangePin();

    await changePin();

    await app.runAction(() => {
      expect(app.engine.submitPin(TEST_PIN)).toBe('rejected');
      expect(app.engine.submitPin(NEW_PIN)).toBe('accepted');
    });
  });

  it('returns to Settings with a confirmation', async () => {
    await openChangePin();

    await changePin();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
    expect(screen.getByText('Your PIN is changed.')).toBeOnTheScreen();
  });

  it('keeps asking for the old PIN after a wrong one', async () => {
    await openChangePin();

    await enterPin(WRONG_PIN);

    expect(screen.getByText('Enter your current PIN')).toBeVisible();
  });

  it('shares the fail count and the lockout with the other PIN prompts', async () => {
    const app = await openChangePin();
    await app.runAction(() =>
      app.stores.pinAttempts.saveChanges({ failCount: 3 }),
    );

    await enterPin(WRONG_PIN);

    expect(screen.getByText(/Try again in/)).toHaveTextContent(/0:30/);
  });

  it('keeps the old PIN when the write fails', async () => {
    const app = await openChangePin();
    const previousRecord = app.stores.pin.getState();
    app.phone.storage.failsWrites = true;

    await changePin();

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(app.stores.pin.getState()).toEqual(previousRecord);
  });

  it('asks for the old PIN again after the app was in the background', async () => {
    const app = await openChangePin();
    await enterPin(TEST_PIN);

    await app.runAction(() => app.phone.leaveApp());
    await app.runAction(() => app.phone.launchApp());

    expect(screen.getByText('Enter your current PIN')).toBeVisible();
  });
});

describe('Forgot PIN', () => {
  async function resetPin() {
    await pressButton('Forgot PIN?');
    await enterPin(NEW_PIN);
    await pressButton('Continue');
    await enterPin(NEW_PIN);
  }

  it('leads to a new PIN after the screen lock', async () => {
    const app = await openChangePin();

    await resetPin();

    await app.runAction(() => {
      expect(app.engine.submitPin(NEW_PIN)).toBe('accepted');
    });
  });

  it('keeps the other data', async () => {
    const app = await openChangePin({ setUp: addSampleContact });

    await resetPin();
    await app.restartApp();

    expect(app.stores.ownerContact.getState()).toMatchObject(SAMPLE_CONTACT);
  });

  it('works during a lockout', async () => {
    await openChangePin();
    await enterPin(WRONG_PIN.repeat(4));

    await pressButton('Forgot PIN?');

    expect(screen.getByText('Create a StayPut PIN')).toBeVisible();
  });

  it('ends a lockout', async () => {
    const app = await openChangePin();
    await enterPin(WRONG_PIN.repeat(4));

    await resetPin();

    expect(app.stores.pinAttempts.getState()).toMatchObject({
      failCount: 0,
      lockout: null,
    });
  });

  it('keeps asking for the old PIN when the screen lock is canceled', async () => {
    const { phone } = await openChangePin();
    phone.systemSettings.screenLockResult = 'canceled';

    await pressButton('Forgot PIN?');

    expect(screen.getByText('Enter your current PIN')).toBeVisible();
  });

  it('asks again when the app is left after the screen lock', async () => {
    const app = await openChangePin();
    await pressButton('Forgot PIN?');

    await app.runAction(() => app.phone.leaveApp());
    await app.runAction(() => app.phone.launchApp());

    expect(screen.getByText('Enter your current PIN')).toBeVisible();
  });

  it('reports a prompt that does not open', async () => {
    const { phone } = await openChangePin();
    phone.systemSettings.behavior = 'fail';

    await pressButton('Forgot PIN?');

    expect(
      screen.getByText(/Could not ask for your screen lock/),
    ).toBeOnTheScreen();
  });

  it('explains that it needs a secure lock', async () => {
    await openChangePin({
      setUp: phone => phone.deviceMonitor.setSecureLock(false),
    });

    await pressButton('Forgot PIN?');

    expect(screen.getByText('This phone has no screen lock')).toBeVisible();
  });

  it('is absent while the alarm rings', async () => {
    const app = await renderApp();

    await app.startRinging();

    expect(screen.queryByText('Forgot PIN?')).toBeNull();
  });
});
