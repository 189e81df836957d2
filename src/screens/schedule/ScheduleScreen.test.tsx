import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { SAMPLE_RULES } from '../../../dev/sampleData';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { TestAppOptions } from '../../../dev/testing/TestApp';

// The fake clock starts on a Monday at noon.
const [NIGHT_RULE] = SAMPLE_RULES;
const NOON_RULE = { ...NIGHT_RULE, start: '11:00', end: '13:00' };
const WAITING_FOR_CHARGER: TestAppOptions = {
  rules: [NOON_RULE],
  setUp: phone => phone.deviceMonitor.setPluggedIn(false),
};

async function openSchedule(options?: TestAppOptions) {
  const app = await renderApp({ isPro: true, ...options });
  await pressButton(/Schedule/);
  return app;
}

describe('the summary on Home', () => {
  it.each<[string, TestAppOptions, RegExp]>([
    ['the next start', { rules: [NIGHT_RULE] }, /Next: Mon,? 10:00\sPM/i],
    [
      'a rule that waits for the charger',
      WAITING_FOR_CHARGER,
      /Waiting for the charger/,
    ],
    [
      'Off without an enabled rule',
      { rules: [{ ...NIGHT_RULE, enabled: false }] },
      /Off/,
    ],
    ['Off without Pro', { rules: [NIGHT_RULE], isPro: false }, /Off/],
  ])('shows %s', async (_description, options, expectedText) => {
    await renderApp({ isPro: true, ...options });
    expect(screen.getByRole('button', { name: /Schedule/ })).toHaveTextContent(
      expectedText,
    );
  });
});

it('shows the empty state without rules', async () => {
  await openSchedule();
  expect(screen.getByText('Never forget to arm')).toBeVisible();
});

it('shows the earliest next start of all rules', async () => {
  await openSchedule({ rules: SAMPLE_RULES });
  expect(screen.getByText(/^Mon,? 10:00\sPM$/i)).toBeVisible();
});

it('shows the next start once a waiting rule ends', async () => {
  const app = await openSchedule(WAITING_FOR_CHARGER);
  await app.advanceTimeMs(millisecondsInHour);
  expect(screen.getByText(/^Tue,? 11:00\sAM$/i)).toBeVisible();
});

it('disables a rule with its switch', async () => {
  const app = await openSchedule({ rules: [NIGHT_RULE] });
  await pressControl('switch', /10:00/);
  expect(app.stores.schedule.getState().rules[0].enabled).toBe(false);
});

it('says that a rule enabled inside its range waits for its next start', async () => {
  await openSchedule({ rules: [{ ...NOON_RULE, enabled: false }] });
  await pressControl('switch', /11:00/);
  expect(screen.getByText(/This rule waits until Tue/)).toBeOnTheScreen();
});

it('opens the system page when the exact-alarm permission is missing', async () => {
  const app = await openSchedule({
    setUp: phone => phone.systemSettings.setRequirement('exactAlarms', false),
  });
  await pressButton(/Rules may start late/);
  expect(app.phone.systemSettings.openedPages).toEqual(['exactAlarms']);
});

it('locks the stored rules without Pro', async () => {
  await renderApp({ rules: [NIGHT_RULE] });
  await pressButton(/StayPut Pro/);
  await pressButton(/Schedule/);
  expect(screen.getByText(/only run with Pro/)).toBeVisible();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('disables Add rule at 20 rules', async () => {
  await openSchedule({
    rules: Array.from({ length: 20 }, (_, index) => ({
      ...NIGHT_RULE,
      id: String(index),
    })),
  });
  expect(screen.getByRole('button', { name: 'Add rule' })).toBeDisabled();
});
