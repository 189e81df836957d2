import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SAMPLE_RULES } from '../../../dev/sampleData';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { TestApp, TestAppOptions } from '../../../dev/testing/TestApp';

// The fake clock starts on a Monday at noon.
const MONDAY_NIGHT_RULE = { ...SAMPLE_RULES[0], days: 0b0000010 };

async function openRule(setUp?: TestAppOptions['setUp']) {
  const app = await renderApp({
    isPro: true,
    rules: [MONDAY_NIGHT_RULE],
    setUp,
  });
  await pressButton(/Schedule/);
  await pressButton(/Only while charging/);
  return app;
}

async function pickHour(fieldName: RegExp, hour: string, buttonName = 'OK') {
  await pressButton(fieldName);
  fireEvent.changeText(screen.getByLabelText('Hour'), hour);
  await pressButton(buttonName);
}

function getRules(app: TestApp) {
  return app.stores.schedule.getState().rules;
}

it('replaces the rule on Save', async () => {
  const app = await openRule();
  await pickHour(/Disarm at/, '07');
  await pressControl('checkbox', 'Sunday');
  await pressButton('Save');
  expect(getRules(app)).toEqual([
    { ...MONDAY_NIGHT_RULE, end: '07:00', days: 0b0000011 },
  ]);
});

it('returns to the list on Save', async () => {
  await openRule();
  await pickHour(/Disarm at/, '07');
  await pressControl('checkbox', 'Sunday');
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'Rules' })).toBeVisible();
});

it('keeps the time when the picker is canceled', async () => {
  await openRule();
  await pickHour(/Arm at/, '08', 'Cancel');
  expect(screen.getByRole('button', { name: /Arm at/ })).toHaveTextContent(
    /10:00/,
  );
});

it.each([
  ['Sunday', 0],
  ['Monday', 1],
  ['Saturday', 6],
])('lists %s first when firstWeekday is %i', async (dayName, firstWeekday) => {
  await openRule(phone => {
    phone.deviceInfo.firstWeekday = firstWeekday;
  });
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(dayName);
});

it('shows the overnight hint only while the end is before the start', async () => {
  await openRule();
  expect(screen.getByText(/Runs overnight/)).toBeVisible();
  await pickHour(/Disarm at/, '23');
  expect(screen.queryByText(/Runs overnight/)).toBeNull();
});

it('refuses equal start and end times', async () => {
  await openRule();
  await pickHour(/Disarm at/, '22');
  expect(screen.getByText('Choose two different times.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('refuses a rule without days', async () => {
  await openRule();
  await pressControl('checkbox', 'Monday');
  expect(screen.getByText('Choose at least one day.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('says that a rule inside its own range waits for its next start', async () => {
  await openRule();
  await pickHour(/Arm at/, '09');
  expect(
    screen.getByText(/This rule waits until Mon, 18 Jan, 9:00/),
  ).toBeVisible();
});

it('keeps the edits on the screen when the write fails', async () => {
  const app = await openRule();
  await pressControl('checkbox', 'Sunday');
  app.phone.storage.failsWrites = true;
  await pressButton('Save');
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Sunday' })).toBeChecked();
});

it('asks before Back discards an edit', async () => {
  const app = await openRule();
  await pressControl('checkbox', 'Sunday');
  await pressButton('Back');
  await pressButton('Discard');
  expect(getRules(app)).toEqual([MONDAY_NIGHT_RULE]);
});

it('goes back without a question when nothing changed', async () => {
  await openRule();
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Rules' })).toBeVisible();
});

it('deletes the rule only after confirmation', async () => {
  const app = await openRule();
  await pressButton('Delete rule');
  expect(getRules(app)).toHaveLength(1);
  await pressButton('Delete');
  expect(screen.getByText('Never forget to arm')).toBeVisible();
});

it('does not say that an unchanged rule waits while it can still arm', async () => {
  await renderApp({
    isPro: true,
    rules: [{ ...MONDAY_NIGHT_RULE, start: '09:00' }],
  });
  await pressButton(/Schedule/);
  await pressButton(/Only while charging/);
  expect(screen.queryByText(/This rule waits until/)).toBeNull();
});

describe('a rule that is switched off', () => {
  async function openDisabledRule() {
    const app = await renderApp({
      isPro: true,
      rules: [{ ...MONDAY_NIGHT_RULE, enabled: false }],
    });
    await pressButton(/Schedule/);
    await pressButton(/Only while charging/);
    return app;
  }

  it('says so', async () => {
    await openDisabledRule();
    expect(screen.getByText('This rule is switched off')).toBeVisible();
  });

  it('is switched on by its notice', async () => {
    const app = await openDisabledRule();
    await pressButton(/This rule is switched off/);
    await pressButton('Save');
    expect(getRules(app)[0].enabled).toBe(true);
  });
});

it('gives each day toggle a seventh of the row', async () => {
  await openRule();
  const widths = screen
    .getAllByRole('checkbox')
    .map(toggle => StyleSheet.flatten(toggle.props.style).width);
  expect(widths).toEqual(Array(7).fill('14.2%'));
});
