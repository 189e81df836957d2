import { screen } from '@testing-library/react-native';
import {
  enterPin,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import { TEST_PIN, WRONG_PIN } from '../../../dev/testPins';

const NEW_PIN = WRONG_PIN + TEST_PIN;

async function openChangePin() {
  const app = await renderApp();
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
