import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { TestApp, TestAppOptions } from '../../../dev/testing/TestApp';
import { PREVIEW_VOLUME } from '../sound/useSoundPreview';
import { PRACTICE_COUNTDOWN_MS, SAMPLE_TIMEOUT_MS } from './practiceArming';

async function openPractice(setUp?: TestAppOptions['setUp']) {
  const app = await renderApp({ setUp });
  await pressButton('Try it');
  return app;
}

async function startMonitoring(options?: TestAppOptions) {
  const app = await renderApp(options);
  await pressButton('Try it');
  await pressButton('Start test');
  await app.advanceTimeMs(PRACTICE_COUNTDOWN_MS);
  return app;
}

async function liftPhone(app: TestApp) {
  app.phone.accelerometer.liftPhone();
  await app.advanceTimeMs(1000);
}

describe('practice arming', () => {
  it('leaves the accelerometer off until the test starts', async () => {
    const app = await openPractice();
    await app.advanceTimeMs(PRACTICE_COUNTDOWN_MS);
    expect(app.phone.accelerometer.listeners.size).toBe(0);
  });

  it('ignores movement before the baseline', async () => {
    const app = await openPractice();
    await pressButton('Start test');
    await liftPhone(app);
    app.phone.accelerometer.putPhoneDown();
    await app.advanceTimeMs(PRACTICE_COUNTDOWN_MS);
    expect(screen.getByText('Now pick it up')).toBeVisible();
  });

  it('shows that a lift would have fired the alarm', async () => {
    await liftPhone(await startMonitoring());
    expect(screen.getByText('The alarm would have gone off.')).toBeVisible();
  });

  it('shows that a level carry would have fired the alarm', async () => {
    const app = await startMonitoring();
    app.phone.accelerometer.carryLevel();
    await app.advanceTimeMs(2000);
    expect(screen.getByText(/Carrying it level/)).toBeVisible();
  });

  it('ignores a level carry when Carried away is off', async () => {
    const app = await startMonitoring({ triggers: { carry: false } });
    app.phone.accelerometer.carryLevel();
    await app.advanceTimeMs(5000);
    expect(screen.getByText('Now pick it up')).toBeVisible();
  });

  it('waits while the phone moves at the end of the countdown', async () => {
    const app = await openPractice();
    await pressButton('Start test');
    app.phone.accelerometer.startWalking();
    await app.advanceTimeMs(2 * PRACTICE_COUNTDOWN_MS);
    expect(screen.getByText('Still moving')).toBeVisible();
  });

  it('starts 1 s after a put-down that follows the countdown', async () => {
    const app = await openPractice();
    await pressButton('Start test');
    app.phone.accelerometer.layPhoneDown(2 * PRACTICE_COUNTDOWN_MS);
    await app.advanceTimeMs(2 * PRACTICE_COUNTDOWN_MS + 1000);
    expect(screen.getByText('Now pick it up')).toBeVisible();
  });

  it('plays no sound after a lift', async () => {
    const app = await startMonitoring();
    await liftPhone(app);
    await app.advanceTimeMs(10_000);
    expect(app.phone.soundPlayer.requestedSources).toEqual([]);
  });

  it('logs no event after a lift', async () => {
    const app = await startMonitoring();
    await liftPhone(app);
    await app.advanceTimeMs(10_000);
    expect(app.readEvents()).toEqual([]);
  });

  it('does not render for a sample', async () => {
    const app = await startMonitoring();
    const { props } = screen.getByText('Now pick it up');
    app.phone.accelerometer.liftPhone();
    await app.advanceTimeMs(100);
    // Every render creates a new props object.
    expect(screen.getByText('Now pick it up').props).toBe(props);
  });

  it('restarts the countdown when the sensitivity changes', async () => {
    await startMonitoring();
    await pressControl('radio', 'High');
    expect(screen.getByText('Put the phone down')).toBeVisible();
  });

  it('restarts the countdown on Try again', async () => {
    await liftPhone(await startMonitoring());
    await pressButton('Try again');
    expect(screen.getByText('Put the phone down')).toBeVisible();
  });

  it.each<[string, (app: TestApp) => Promise<void>]>([
    ['on Stop', () => pressButton('Stop test')],
    ['on Back', () => pressButton('Back')],
    ['under another screen', () => pressButton('Sensitivity from 1 to 9')],
    ['in the background', app => app.runAction(() => app.phone.leaveApp())],
    ['after a detection', liftPhone],
  ])('stops the accelerometer %s', async (_occasion, endTest) => {
    const app = await startMonitoring();
    await endTest(app);
    expect(app.phone.accelerometer.listeners.size).toBe(0);
  });

  it('does not resume when the app returns to the foreground', async () => {
    const app = await startMonitoring();
    await app.runAction(() => app.phone.leaveApp());
    await app.runAction(() => app.phone.launchApp());
    expect(screen.getByRole('button', { name: 'Start test' })).toBeVisible();
  });

  it('reports a sensor that delivers no first sample', async () => {
    const app = await openPractice();
    app.phone.accelerometer.stall = 'permanent';
    await pressButton('Start test');
    await app.advanceTimeMs(PRACTICE_COUNTDOWN_MS + SAMPLE_TIMEOUT_MS);
    expect(screen.getByText(/sensor is not responding/)).toBeVisible();
  });

  it.each(['permanent', 'constantTimestamp'])(
    'reports the stall %s during the test',
    async stall => {
      const app = await startMonitoring();
      app.phone.accelerometer.stall = stall;
      await app.advanceTimeMs(2 * SAMPLE_TIMEOUT_MS);
      expect(screen.getByText(/sensor is not responding/)).toBeVisible();
    },
  );

  it('reports a phone without an accelerometer', async () => {
    await openPractice(phone => {
      phone.accelerometer.hasSensor = false;
    });
    expect(screen.getByText('No motion sensor')).toBeVisible();
  });
});

describe('proximity reading', () => {
  it('confirms pocket mode, without Pro, once the sensor is covered', async () => {
    const app = await openPractice();
    await app.runAction(() => app.phone.proximitySensor.setCovered(true));
    expect(screen.getByText('Pocket sensor: covered')).toBeVisible();
    expect(screen.getByText(/Pocket mode works/)).toBeVisible();
  });

  it.each([true, false])(
    'does not confirm pocket mode while isNear stays %s',
    async isNear => {
      await openPractice(phone => phone.proximitySensor.setCovered(isNear));
      expect(screen.queryByText(/Pocket mode works/)).toBeNull();
    },
  );

  it('stops the sensor in the background', async () => {
    const app = await openPractice();
    await app.runAction(() => app.phone.leaveApp());
    expect(app.phone.proximitySensor.listeners.size).toBe(0);
  });

  it('reports a phone without the sensor', async () => {
    await openPractice(phone => {
      phone.proximitySensor.hardware = 'absent';
    });
    expect(screen.getByText(/lacks the sensor/)).toBeVisible();
  });
});

describe('siren test', () => {
  it('plays at PREVIEW_VOLUME', async () => {
    const app = await openPractice();
    await pressButton('Play Classic siren');
    expect(app.phone.soundPlayer.audibleSound?.volume).toBe(PREVIEW_VOLUME);
  });

  it('does not acquire the volume lock', async () => {
    const app = await openPractice();
    await pressButton('Play Classic siren');
    expect(app.phone.volumeLock.isLocked).toBe(false);
  });

  it('says when Do Not Disturb mutes it', async () => {
    await openPractice(phone =>
      phone.systemSettings.setRequirement('audibleAlarms', false),
    );
    expect(screen.getByText(/is muting the siren/)).toBeVisible();
  });
});
