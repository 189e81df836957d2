import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Step } from './Step';

function createWaitStep(weight: number, durationMs: number): Step {
  return { weight, run: ({ app }) => app.advanceTimeMs(durationMs) };
}

function createClockChangeStep(offsetMs: number): Step {
  return {
    weight: 2,
    run: ({ phone: { clock } }) =>
      clock.setWallTimeMs(clock.getWallTimeMs() + offsetMs),
  };
}

export const TIME_STEPS = {
  wait500Ms: createWaitStep(5, 500),
  wait2Seconds: createWaitStep(6, 2000),
  wait9Seconds: createWaitStep(8, 9000),
  wait61Seconds: createWaitStep(4, 61_000),
  setClockForward: createClockChangeStep(millisecondsInHour),
  setClockBack: createClockChangeStep(-millisecondsInDay),
  changeTimeZone: {
    weight: 1,
    run: ({ phone: { clock } }) =>
      clock.setTimeZone(clock.timeZone === 'UTC' ? 'Asia/Kolkata' : 'UTC'),
  },
  crossScheduleBoundary: {
    weight: 4,
    async run({ app, phone: { clock, systemAlarms } }) {
      if (systemAlarms.scheduleAlarmMs !== null) {
        clock.setWallTimeMs(systemAlarms.scheduleAlarmMs - 500);
        await app.advanceTimeMs(1000);
      }
    },
  },
} satisfies Record<string, Step>;
