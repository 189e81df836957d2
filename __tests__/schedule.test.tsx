import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../dev/testing/renderApp';

const RULE_START_MS = Date.parse('2027-01-11T22:00:00Z');
const DAYS_EXCEPT_MONDAY = [
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

it('acceptance 10: a Monday 22:00 to 06:00 charging-only rule arms a charging phone at 22:00', async () => {
  const app = await renderApp({
    isPro: true,
    setUp: phone => phone.deviceMonitor.setPluggedIn(true),
  });
  await pressButton(/Schedule/);
  // A new rule runs every day from 22:00 to 06:00.
  await pressButton('Add rule');
  for (const dayName of DAYS_EXCEPT_MONDAY) {
    await pressControl('checkbox', dayName);
  }
  await pressControl('switch', /Only while charging/);
  await pressButton('Save');

  await app.advanceTimeMs(RULE_START_MS - app.phone.clock.getWallTimeMs() - 1);
  expect(app.armState.state).toBe('Disarmed');
  await app.advanceTimeMs(1);
  expect(screen.getByRole('heading', { name: 'Armed' })).toBeOnTheScreen();
});
