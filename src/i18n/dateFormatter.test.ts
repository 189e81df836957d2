import { FakeClock } from '../../dev/fakes/FakeClock';
import { createDateFormatter } from './dateFormatter';

const MONDAY_EVENING_MS = Date.parse('2027-01-11T22:42Z');

function createFormatter({
  language = 'en',
  is24Hour = false,
  timeZone = 'UTC',
}) {
  const clock = new FakeClock();
  clock.setTimeZone(timeZone);
  const deviceInfo = {
    getRegionCode: () => 'US',
    uses24HourClock: () => is24Hour,
  };
  return createDateFormatter(language, { clock, deviceInfo });
}

it('uses the 12-hour clock when the phone does', () => {
  expect(createFormatter({}).formatTime(MONDAY_EVENING_MS)).toMatch(
    /^10:42\sPM$/,
  );
});

it('writes midnight as 00:00 on the 24-hour clock', () => {
  expect(createFormatter({ is24Hour: true }).formatTimeOfDay('00:00')).toBe(
    '00:00',
  );
});

it("takes the date from the phone's time zone", () => {
  expect(
    createFormatter({ timeZone: 'Asia/Kolkata' }).formatDate(MONDAY_EVENING_MS),
  ).toBe('Tuesday, January 12, 2027');
});

it("names weekdays in the app's language", () => {
  expect(createFormatter({ language: 'de' }).formatWeekday(0, 'long')).toBe(
    'Sonntag',
  );
});

it("takes the date from a given offset instead of the phone's time zone", () => {
  expect(
    createFormatter({ timeZone: 'Europe/Berlin' }).formatDate(
      MONDAY_EVENING_MS,
      19_800_000,
    ),
  ).toBe('Tuesday, January 12, 2027');
});

it.each([
  [19_800_000, 'UTC+05:30'],
  [-12_600_000, 'UTC-03:30'],
  [0, 'UTC+00:00'],
  [null, 'UTC+01:00'],
])('formats the offset %j in Berlin as %s', (utcOffsetMs, expected) => {
  expect(
    createFormatter({ timeZone: 'Europe/Berlin' }).formatUtcOffset(
      MONDAY_EVENING_MS,
      utcOffsetMs,
    ),
  ).toBe(expected);
});
