import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import type { TestApp } from '../../dev/testing/TestApp';

function queryMountedText(text: string | RegExp) {
  return screen.queryByText(text, { includeHiddenElements: true });
}

it('unmounts the open screen when the widget arms the phone', async () => {
  const app = await renderApp();
  await pressButton('Events');

  await app.runAction(() => app.phone.tapWidget());

  expect(queryMountedText('No alarms yet')).toBeNull();
});

it.each([
  {
    overlay: 'dialog',
    text: 'Arm without full protection?',
    async openOverlay(app: TestApp) {
      await app.runAction(() =>
        app.phone.systemSettings.setRequirement('audibleAlarms', false),
      );
      return pressButton('Arm');
    },
  },
  {
    overlay: 'toast',
    text: /Could not save/,
    openOverlay({ phone }: TestApp) {
      phone.storage.failsWrites = true;
      return pressControl('radio', 'High');
    },
  },
])(
  'discards an open $overlay at the countdown',
  async ({ text, openOverlay }) => {
    const app = await renderApp();
    await openOverlay(app);
    expect(queryMountedText(text)).not.toBeNull();

    await app.runAction(() => app.phone.tapWidget());
    expect(queryMountedText(text)).toBeNull();

    await pressButton('Cancel');
    expect(queryMountedText(text)).toBeNull();
  },
);

it.each([
  ['Countdown', () => pressButton('Arm')],
  ['Armed', (app: TestApp) => app.armPhone()],
  ['Ringing', (app: TestApp) => app.startRinging()],
])('consumes Back in %s', async (_state, enterState) => {
  const app = await renderApp();
  await enterState(app);

  await app.runAction(() =>
    expect(app.phone.backButton.pressBack()).toBe(true),
  );
});

it('leaves Back to Android on Home', async () => {
  const app = await renderApp();

  expect(app.phone.backButton.pressBack()).toBe(false);
});
