import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  enterPin,
  pressButton,
  pressControl,
  renderApp,
} from '../dev/testing/renderApp';

describe('layout direction', () => {
  it('is left to right in English', async () => {
    await renderApp({ isOnboarded: false });

    expect(screen.getByTestId('app-root')).toHaveStyle({ direction: 'ltr' });
  });

  it('becomes right to left as soon as Arabic is chosen', async () => {
    await renderApp({ isOnboarded: false });

    await pressControl('radio', 'العربية');

    expect(screen.getByTestId('app-root')).toHaveStyle({ direction: 'rtl' });
  });
});

describe('TalkBack', () => {
  const { announceForAccessibility } = AccessibilityInfo;

  it('announces the title of a screen that opens', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(announceForAccessibility).toHaveBeenLastCalledWith('Settings');
  });

  it('announces the countdown', async () => {
    await renderApp();

    await pressButton('Arm');

    expect(announceForAccessibility).toHaveBeenLastCalledWith('Countdown 5s');
  });

  it('announces a problem that starts while Armed', async () => {
    const app = await renderApp();
    await app.armPhone();

    app.phone.accelerometer.stall = 'permanent';
    await app.advanceTimeMs(30_000);

    expect(announceForAccessibility).toHaveBeenLastCalledWith(
      'Armed\nNot protected\nThe motion sensor is not responding.',
    );
  });

  it('announces a pending payment', async () => {
    const app = await renderApp();
    app.phone.billing.behavior = 'pending';
    await pressButton(/StayPut Pro/);

    await pressButton(/^Buy for/);

    expect(announceForAccessibility).toHaveBeenLastCalledWith(
      'Payment pending',
    );
  });

  it('exposes the count of entered digits as a live region', async () => {
    const app = await renderApp();
    await app.startRinging();

    await enterPin('12');

    expect(screen.getByLabelText('2 digits entered')).toHaveProp(
      'aria-live',
      'polite',
    );
  });

  it('exposes the value of a slider', async () => {
    await renderApp({ isPro: true, settings: { sensitivity: 7 } });

    expect(
      screen.getByLabelText('Sensitivity from 1 to 9'),
    ).toHaveAccessibilityValue({ text: '7' });
  });

  it('hides the screen behind a dialog', async () => {
    await renderApp({ triggers: { motion: false } });

    await pressButton('Arm');

    expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
    expect(screen.getByRole('heading', { name: 'Not armed' })).toBeVisible();
  });
});
