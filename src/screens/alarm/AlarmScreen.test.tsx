import { screen } from '@testing-library/react-native';
import { addSampleContact } from '../../../dev/sampleData';
import {
  enterPin,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { TestApp, TestAppOptions } from '../../../dev/testing/TestApp';
import { TEST_PIN, WRONG_PIN } from '../../../dev/testPins';
import { ALARM_SCREEN_NATIVE_ID } from '../../platform/alarmService';

async function renderArmed(options?: TestAppOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await app.armPhone();
  return app;
}

describe('Countdown', () => {
  it('shows the remaining seconds', async () => {
    const app = await renderApp();
    await pressButton('Arm');

    await app.advanceTimeMs(2000);

    expect(screen.getByRole('timer', { name: 'Countdown 3s' })).toBeVisible();
  });

  it('is canceled without a PIN', async () => {
    await renderApp();
    await pressButton('Arm');

    await pressButton('Cancel');

    expect(screen.getByText('Disarmed')).toBeVisible();
  });

  it('asks for the pocket in pocket mode', async () => {
    await renderApp({ isPro: true, triggers: { pocket: true } });
    await pressButton('Arm');
    expect(screen.getByText('Put the phone in your pocket')).toBeVisible();
  });
});

describe('Armed', () => {
  it('omits the arming time while the service is not running', async () => {
    const app = await renderArmed();
    app.phone.alarmService.refusesStart = true;

    await app.runAction(() => app.phone.terminateProcess());
    await app.runAction(() => app.phone.launchApp());

    expect(screen.getByText('Not protected')).toBeVisible();
    expect(screen.queryByText(/^Since/)).toBeNull();
  });

  it('leads with the warning against moving the phone', async () => {
    await renderArmed();
    expect(
      screen.getByText('Don’t move this phone. It will ring.'),
    ).toBeVisible();
  });

  it('promises no siren for a movement without Motion', async () => {
    await renderArmed({ triggers: { motion: false, sim: true } });
    expect(screen.getByText('Don’t move this phone.')).toBeVisible();
  });

  it('asks for the pocket before the charger', async () => {
    await renderArmed({ isPro: true, triggers: { pocket: true } });
    expect(screen.getByText('Put the phone in your pocket.')).toBeVisible();
  });

  it('lists an active trigger', async () => {
    await renderArmed();
    expect(screen.getByText('It is moved or carried away')).toBeVisible();
  });

  it('lists a pending trigger with its condition', async () => {
    await renderArmed();
    expect(screen.getByText('Starts when you plug it in')).toBeVisible();
  });

  it('has no call button', async () => {
    await renderArmed({ setUp: addSampleContact });
    expect(screen.queryByRole('button', { name: 'Call the owner' })).toBeNull();
  });

  it('carries the nativeID that MainActivity requires over the lock screen', async () => {
    await renderArmed();
    expect(
      screen.UNSAFE_queryByProps({ nativeID: ALARM_SCREEN_NATIVE_ID }),
    ).not.toBeNull();
  });

  it("shows the owner's number to a finder", async () => {
    await renderArmed({ setUp: addSampleContact });

    expect(screen.getByText('+91 98765 43210')).toBeVisible();
  });

  it('says that it is not protecting yet after a reboot', async () => {
    const app = await renderArmed();

    await app.runAction(() => app.phone.rebootPhone());
    await app.runAction(() => app.phone.deviceMonitor.unlockPhone());

    expect(screen.getByText('Not protecting yet')).toBeVisible();
  });

  it('shows that motion is not working when the sensor stalls', async () => {
    const app = await renderArmed();

    app.phone.accelerometer.stall = 'permanent';
    await app.advanceTimeMs(20_000);

    expect(screen.getByText('Not working')).toBeVisible();
  });
});

describe('Disarm', () => {
  async function renderDisarming(options?: TestAppOptions): Promise<TestApp> {
    const app = await renderArmed(options);
    await pressButton('Disarm');
    return app;
  }

  it('returns to Home after the correct PIN', async () => {
    await renderDisarming();

    await enterPin(TEST_PIN);

    expect(screen.getByText('Disarmed')).toBeVisible();
  });

  it('starts ringing after a wrong PIN', async () => {
    await renderDisarming();

    await enterPin(WRONG_PIN);

    expect(screen.getByText('Put this phone down')).toBeVisible();
  });

  it('returns to the overview on Back', async () => {
    const app = await renderDisarming();

    await app.runAction(() => app.phone.backButton.pressBack());

    expect(screen.getByRole('heading', { name: 'Armed' })).toBeVisible();
  });

  it('returns to the overview when the screen turns off', async () => {
    const app = await renderDisarming();

    await app.runAction(() => app.phone.deviceMonitor.lockPhone());

    expect(screen.getByRole('heading', { name: 'Armed' })).toBeVisible();
  });

  it('shows a lockout that continues after auto-stop', async () => {
    const app = await renderDisarming({ settings: { autoStopMinutes: 1 } });
    await enterPin(WRONG_PIN.repeat(3));
    await app.advanceTimeMs(50_000);
    await enterPin(WRONG_PIN);
    await app.advanceTimeMs(10_000);

    await pressButton('Disarm');

    expect(screen.getByText('Try again in 0:20')).toBeVisible();
  });
});
