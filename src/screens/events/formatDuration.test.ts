import { createI18n } from '../../i18n/createI18n';
import { formatDuration } from './formatDuration';

const { t } = createI18n('en');

it.each([
  [0, '1 second'],
  [59_999, '59 seconds'],
  [60_000, '1 minute'],
  [83_000, '1 minute 23 seconds'],
  [3_630_000, '1 hour'],
  [7_500_000, '2 hours 5 minutes'],
  [183_600_000, '2 days 3 hours'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs, t)).toBe(expected);
});
