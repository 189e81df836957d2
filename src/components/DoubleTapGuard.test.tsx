import { fireEvent, screen } from '@testing-library/react-native';
import { revokeRequirements } from '../../dev/testing/checklistSetUp';
import {
  enterPin,
  pressAtPoint,
  pressButton,
  renderApp,
} from '../../dev/testing/renderApp';
import { TEST_PIN } from '../../dev/testPins';
import { DOUBLE_TAP_TIMEOUT_MS } from './DoubleTapGuard';

const POINT = { x: 200, y: 700 };

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

function tapButton(name: string | RegExp, point = POINT) {
  return pressAtPoint(getButton(name), point);
}

function queryCover() {
  return screen.queryByTestId('double-tap-cover', {
    includeHiddenElements: true,
  });
}

async function renderArmed() {
  const app = await renderApp();
  await app.armPhone();
  return app;
}

async function disarmWithFinalTap() {
  const app = await renderArmed();
  await pressButton('Disarm');
  await enterPin(TEST_PIN.slice(0, -1));
  await tapButton(TEST_PIN.slice(-1));
  return app;
}

async function enterFirstPin() {
  await renderApp({ isOnboarded: false });
  await pressButton('Continue');
  await enterPin(TEST_PIN);
}

describe('the second tap', () => {
  it('on Disarm does not enter a digit', async () => {
    const app = await renderArmed();

    await tapButton('Disarm');
    await app.advanceTimeMs(DOUBLE_TAP_TIMEOUT_MS);
    await tapButton('0', { x: POINT.x + 10, y: POINT.y - 10 });

    expect(screen.getByLabelText('0 digits entered')).toBeVisible();
  });

  it('on the last PIN digit does not toggle a trigger', async () => {
    const app = await disarmWithFinalTap();

    await pressAtPoint(screen.getByRole('switch', { name: /Motion/ }), POINT);

    expect(app.stores.triggers.getState().motion).toBe(true);
  });

  it('on Continue does not press Start over', async () => {
    await enterFirstPin();

    await tapButton('Continue');
    await tapButton('Start over');

    expect(screen.getByText('Enter it again')).toBeVisible();
  });

  it('on Continue does not press Finish', async () => {
    const app = await renderApp({ settings: { isOnboarded: false } });

    await tapButton('Continue');
    await tapButton('Finish');

    expect(app.stores.settings.getState().isOnboarded).toBe(false);
  });

  it('on Arm does not dismiss its warning', async () => {
    await renderApp({ setUp: revokeRequirements(['audibleAlarms']) });

    await tapButton('Arm');
    await pressAtPoint(
      screen.getByTestId('dialog-scrim', { includeHiddenElements: true }),
      POINT,
    );

    expect(getButton('Cancel')).toBeVisible();
  });

  it("on a rule's Save does not open a new rule", async () => {
    await renderApp({ isPro: true });
    await pressButton(/Schedule/);
    await pressButton(/^Add/);

    await tapButton('Save');
    await tapButton(/^Add/);

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('on Delete does not open the event beneath', async () => {
    const app = await renderApp();
    for (let eventCount = 0; eventCount < 2; eventCount += 1) {
      await app.startRinging();
      await enterPin(TEST_PIN);
    }
    await pressButton(/^Events/);
    fireEvent.press(screen.getAllByRole('button', { name: /^Phone moved/ })[0]);
    await pressButton(/^Delete/);

    await tapButton('Delete');
    await tapButton(/^Phone moved/);

    expect(screen.getByRole('heading', { name: 'Events' })).toBeVisible();
  });

  it('on a switch does not switch it back', async () => {
    const app = await renderApp();
    const screenSwitch = screen.getByRole('switch', { name: /Screen on/ });

    await pressAtPoint(screenSwitch, POINT);
    await pressAtPoint(screenSwitch, POINT);

    expect(app.stores.triggers.getState().screen).toBe(true);
  });

  it('is timed from when the finger lands', async () => {
    const app = await renderArmed();
    await tapButton('Disarm');
    await app.advanceTimeMs(DOUBLE_TAP_TIMEOUT_MS - 50);

    fireEvent(getButton('0'), 'pressIn', {
      timeStamp: app.phone.clock.getMonotonicTimeMs(),
    });
    await app.advanceTimeMs(150);
    await tapButton('0');

    expect(screen.getByLabelText('0 digits entered')).toBeVisible();
  });

  it('is ignored when a slow render delays its event past the timeout', async () => {
    const app = await renderArmed();
    await pressAtPoint(getButton('Disarm'), POINT, 0);
    await app.advanceTimeMs(1000);

    await pressAtPoint(getButton('0'), POINT, 150);

    expect(screen.getByLabelText('0 digits entered')).toBeVisible();
  });
});

describe('a deliberate tap counts', () => {
  it('after DOUBLE_TAP_TIMEOUT_MS', async () => {
    const app = await renderArmed();

    await tapButton('Disarm');
    await app.advanceTimeMs(DOUBLE_TAP_TIMEOUT_MS + 1);
    await tapButton('0');

    expect(screen.getByLabelText('1 digit entered')).toBeVisible();
  });

  it('when a busy thread handles it together with the previous tap', async () => {
    await renderArmed();

    await pressAtPoint(getButton('Disarm'), POINT, 0);
    await pressAtPoint(getButton('0'), POINT, 1000);

    expect(screen.getByLabelText('1 digit entered')).toBeVisible();
  });

  it('at another point', async () => {
    await renderArmed();

    await tapButton('Disarm');
    await tapButton('8', { ...POINT, y: POINT.y - 60 });

    expect(screen.getByLabelText('1 digit entered')).toBeVisible();
  });

  it.each([
    ['the same key', '0'],
    ['the edge of a neighboring key', '8'],
  ])('on %s', async (_description, secondDigit) => {
    await renderArmed();
    await pressButton('Disarm');

    await tapButton('0');
    await tapButton(secondDigit);

    expect(screen.getByLabelText('2 digits entered')).toBeVisible();
  });

  it('on the same key while Grace changes to Ringing', async () => {
    const app = await renderArmed();
    await app.liftPhone();
    await app.advanceTimeMs(4900);

    await tapButton('0');
    await app.advanceTimeMs(200);
    await tapButton('0');

    expect(app.armState.state).toBe('Ringing');
    expect(screen.getByLabelText('2 digits entered')).toBeVisible();
  });
});

describe('the cover over native controls', () => {
  it('is centered on the tap that closed the keypad', async () => {
    await disarmWithFinalTap();

    expect(queryCover()).toHaveStyle({
      width: 48,
      transform: [{ translateX: POINT.x - 24 }, { translateY: POINT.y - 24 }],
    });
  });

  it('is removed at DOUBLE_TAP_TIMEOUT_MS', async () => {
    const app = await disarmWithFinalTap();

    await app.advanceTimeMs(DOUBLE_TAP_TIMEOUT_MS);

    expect(queryCover()).toBeNull();
  });

  it('is absent when the keypad closes after the timeout', async () => {
    const app = await renderArmed();
    await pressButton('Disarm');
    await tapButton('0');
    await app.advanceTimeMs(DOUBLE_TAP_TIMEOUT_MS);

    await app.runAction(() => app.phone.backButton.pressBack());

    expect(queryCover()).toBeNull();
  });

  it('is absent between digits', async () => {
    await enterFirstPin();

    await tapButton('0');

    expect(queryCover()).toBeNull();
  });
});
