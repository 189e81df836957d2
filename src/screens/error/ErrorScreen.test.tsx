import { screen } from '@testing-library/react-native';
import { injectRenderError } from '../../../dev/testing/injectRenderError';
import {
  enterPin,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import { TEST_PIN } from '../../../dev/testPins';

// React reports each error that a boundary catches on the console.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

it('shows the error screen after a render error', async () => {
  await renderApp({ setUp: injectRenderError });

  expect(
    screen.getByRole('heading', { name: 'Something went wrong' }),
  ).toBeVisible();
});

it('logs the render error', async () => {
  const app = await renderApp({ setUp: injectRenderError });

  expect(app.phone.errorLog.entries).toMatchObject([
    { operation: 'render screen' },
  ]);
});

it('keeps the engine running', async () => {
  const app = await renderApp({ setUp: injectRenderError });

  await app.startRinging();

  expect(app.phone.isSirenAudible).toBe(true);
});

it('offers a keypad that stops the siren', async () => {
  const app = await renderApp({ setUp: injectRenderError });
  await app.startRinging();

  await enterPin(TEST_PIN);

  expect(app.phone.isSirenAudible).toBe(false);
});

it('renders the failed screen again on Try again', async () => {
  const app = await renderApp();
  const removeRenderError = injectRenderError(app.phone);
  await app.armPhone();
  removeRenderError();

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Armed' })).toBeVisible();
});

it('shows the countdown after a render error on Home', async () => {
  const app = await renderApp({ setUp: injectRenderError });

  await app.runAction(() => app.phone.tapWidget());

  expect(screen.getByRole('timer', { name: 'Countdown 5s' })).toBeVisible();
});
