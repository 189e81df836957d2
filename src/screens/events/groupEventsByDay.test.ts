import { millisecondsInHour } from 'date-fns/constants';
import { FakePhone } from '../../../dev/fakes/FakePhone';
import { createDateFormatter } from '../../i18n/dateFormatter';
import type { LoggedEvent } from '../../store/schemas/events';
import { groupEventsByDay } from './groupEventsByDay';

function createEvent(startedAt: number): LoggedEvent {
  const id = String(startedAt);
  return {
    kind: 'interruption',
    cause: 'appStopped',
    id,
    startedAt,
    durationMs: 0,
  };
}

function countEventsPerDay(timeZone: string, isoTimes: string[]): number[] {
  const phone = new FakePhone();
  phone.clock.setTimeZone(timeZone);
  const events = isoTimes.map(isoTime => createEvent(Date.parse(isoTime)));
  const { getDayIndex } = createDateFormatter('en', phone);
  return groupEventsByDay(events, getDayIndex).map(({ data }) => data.length);
}

it('returns no section for no events', () => {
  expect(countEventsPerDay('UTC', [])).toEqual([]);
});

it('splits at local midnight', () => {
  expect(
    countEventsPerDay('Asia/Kolkata', [
      '2027-01-11T09:00+05:30',
      '2027-01-11T00:00+05:30',
      '2027-01-10T23:59+05:30',
    ]),
  ).toEqual([2, 1]);
});

it('keeps a 25-hour day in one section', () => {
  expect(
    countEventsPerDay('Europe/Berlin', [
      '2026-10-25T23:59+01:00',
      '2026-10-25T00:00+02:00',
    ]),
  ).toEqual([2]);
});

it('gives a day two sections with distinct keys after the clock went back', () => {
  const events = [1, 2, 1.5].map(createEvent);
  const sections = groupEventsByDay(events, Math.floor);
  expect(new Set(sections.map(({ key }) => key)).size).toBe(3);
});

describe('with 10000 events', () => {
  const events = Array.from({ length: 10_000 }, (_, index) =>
    createEvent(index * millisecondsInHour),
  ).reverse();
  const getDayIndex = (wallTimeMs: number) =>
    Math.floor(wallTimeMs / (24 * millisecondsInHour));

  it('keeps every event in order', () => {
    const sections = groupEventsByDay(events, getDayIndex);
    expect(sections.flatMap(({ data }) => data)).toEqual(events);
  });
});
