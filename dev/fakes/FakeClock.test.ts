import { FakeClock } from './FakeClock';

it('runs timers in deadline order, then in start order', () => {
  const clock = new FakeClock();
  const names: string[] = [];
  clock.startTimer(20, () => names.push('third'));
  clock.startTimer(10, () => names.push('first'));
  clock.startTimer(10, () => names.push('second'));

  clock.advanceTimeMs(20);

  expect(names).toEqual(['first', 'second', 'third']);
});

it('runs a timer that a promise callback starts during advanceTimeAsync', async () => {
  const clock = new FakeClock();
  const callback = jest.fn();
  new Promise<void>(resolve => clock.startTimer(10, resolve)).then(() =>
    clock.startTimer(10, callback),
  );

  await clock.advanceTimeAsync(20);

  expect(callback).toHaveBeenCalledTimes(1);
});

it.each([
  ['UTC', '2027-01-11T12:00:00Z', 0],
  ['Asia/Kolkata', '2027-01-11T12:00:00Z', 330],
  ['America/St_Johns', '2027-01-11T12:00:00Z', -210],
  ['Europe/Berlin', '2027-03-28T01:00:00Z', 120],
])('offsets %s at %s by %i minutes', (timeZone, time, expectedMinutes) => {
  const clock = new FakeClock();

  clock.setTimeZone(timeZone);

  expect(clock.getUtcOffsetMs(Date.parse(time))).toBe(expectedMinutes * 60_000);
});
