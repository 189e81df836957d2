import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { CAPTURE_DURATION_MS } from '../../../dev/fakes/FakeFrontCamera';
import { addSampleEvents } from '../../../dev/sampleData';
import {
  enterPin,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import { TEST_PIN, WRONG_PIN } from '../../../dev/testPins';

const ALARM_TITLE = 'Your phone was moved';

function renderWithoutSuggestion(options?) {
  return renderApp({
    ...options,
    setUp: (_phone, stores) =>
      stores.armingSummary.saveChanges({ isSuggestionDismissed: true }),
  });
}

function disarmPhone(app) {
  return app.runAction(() => app.engine.submitPin(TEST_PIN));
}

async function renderAfterAlarm() {
  const app = await renderWithoutSuggestion();
  await app.startRinging();
  await disarmPhone(app);
  return app;
}

describe('content', () => {
  it('shows an alarm that stopped by itself, with its wrong PINs and photo', async () => {
    const app = await renderWithoutSuggestion({
      isPro: true,
      settings: { autoStopMinutes: 1, intruderPhoto: true },
    });
    await app.startRinging();
    await enterPin(WRONG_PIN);
    await app.advanceTimeMs(60_000 + CAPTURE_DURATION_MS);
    await disarmPhone(app);
    const card = screen.getByRole('button', { name: ALARM_TITLE });
    expect(card).toHaveTextContent(/Rang for 1 minute.*1 wrong PIN/);
    expect(card.findByType(Image).props.source.uri).toBe(
      app.phone.fileStorage.getImageUri(
        app.readAlarmEvents()[0].photos[0].filePath,
      ),
    );
  });

  it('shows an interruption when no alarm rang', async () => {
    const app = await renderWithoutSuggestion();
    await app.armPhone();
    await app.restartApp(10_000);
    await app.advanceTimeMs(2000);
    await disarmPhone(app);
    expect(
      screen.getByRole('button', { name: 'StayPut was stopped' }),
    ).toHaveTextContent(/While you were away.*Unprotected for/);
  });

  it('shows the protected time when nothing happened', async () => {
    const app = await renderWithoutSuggestion();
    await app.armPhone();
    await app.advanceTimeMs(120_000);
    await disarmPhone(app);
    expect(screen.getByText('No alarm while you were away')).toBeVisible();
    expect(screen.getByText('Protected for 2 minutes')).toBeVisible();
  });

  it('does not claim protection when no trigger started', async () => {
    const app = await renderWithoutSuggestion({
      isPro: true,
      triggers: { pocket: true },
    });
    await app.armPhone();
    await app.advanceTimeMs(5000);
    await disarmPhone(app);
    expect(screen.getByText('Protection never started')).toBeVisible();
  });

  it('shows an alarm that storage refused to record', async () => {
    const app = await renderWithoutSuggestion();
    await app.startRinging();
    app.phone.storage.failsWrites = true;
    await disarmPhone(app);
    expect(screen.getByText(ALARM_TITLE)).toBeVisible();
  });

  it('names the day of an alarm that was not today', async () => {
    const app = await renderAfterAlarm();
    await app.restartApp(24 * 3_600_000);
    expect(screen.getByRole('button', { name: ALARM_TITLE })).toHaveTextContent(
      /Yesterday/,
    );
  });
});

describe('lifetime', () => {
  it('opens its event', async () => {
    await renderAfterAlarm();
    await pressButton(ALARM_TITLE);
    expect(screen.getByRole('heading', { name: 'Phone moved' })).toBeVisible();
  });

  it('persists across a restart', async () => {
    const app = await renderAfterAlarm();
    await app.restartApp();
    expect(screen.getByText(ALARM_TITLE)).toBeVisible();
  });

  it('stays dismissed after a restart', async () => {
    const app = await renderAfterAlarm();
    await pressButton('Dismiss');
    await app.restartApp();
    expect(screen.queryByText(/while you were away/i)).toBeNull();
  });

  it('is replaced by the next arming', async () => {
    const app = await renderAfterAlarm();
    await app.armPhone();
    await disarmPhone(app);
    expect(screen.queryByText(ALARM_TITLE)).toBeNull();
  });

  it.each([
    ['alone', [ALARM_TITLE, 'Delete event', 'Delete']],
    ['with all events', ['Events', 'Delete events', 'Delete']],
  ])(
    'leaves no ID in storage of an event that is deleted %s',
    async (_, buttonNames) => {
      const app = await renderAfterAlarm();
      const [{ id }] = app.readEvents();
      for (const name of buttonNames) {
        await pressButton(name);
      }
      expect(JSON.stringify(app.phone.storage.values)).not.toContain(id);
    },
  );

  it('does not say "No alarm" after its alarm is deleted', async () => {
    await renderAfterAlarm();
    for (const name of [ALARM_TITLE, 'Delete event', 'Delete']) {
      await pressButton(name);
    }
    expect(screen.getByText('Disarmed')).toBeVisible();
    expect(screen.queryByText(/while you were away/i)).toBeNull();
  });
});

describe('dot on the Events button', () => {
  function queryDot() {
    return screen.queryByRole('button', {
      name: 'Events',
      value: { text: 'New alarm' },
    });
  }

  it('stays when the summary is dismissed', async () => {
    await renderAfterAlarm();
    await pressButton('Dismiss');
    expect(queryDot()).toBeVisible();
  });

  it.each([ALARM_TITLE, 'Events'])(
    'is cleared after opening "%s"',
    async name => {
      await renderAfterAlarm();
      await pressButton(name);
      await pressButton('Back');
      expect(queryDot()).toBeNull();
    },
  );

  it('stays while an earlier alarm is unseen', async () => {
    const app = await renderApp({ setUp: addSampleEvents });
    await app.startRinging();
    await disarmPhone(app);
    await pressButton(ALARM_TITLE);
    await pressButton('Back');
    expect(queryDot()).toBeVisible();
  });

  it('is absent after a stop within Grace', async () => {
    const app = await renderApp();
    await app.armPhone();
    await app.liftPhone();
    await disarmPhone(app);
    expect(queryDot()).toBeNull();
  });
});
