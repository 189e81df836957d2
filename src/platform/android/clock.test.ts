import { ListenerSet } from '../../../dev/fakes/ListenerSet';
import { createAndroidClock } from './clock';
import type { Spec } from './specs/NativeClock';

function createFixture() {
  const expirations = new ListenerSet<number>();
  const nativeModule = {
    startTimer: jest.fn<void, [timerId: number, delayMs: number]>(),
    cancelTimer: jest.fn(),
    onTimerExpired: (listener: (timerId: number) => void) =>
      expirations.addListener(listener),
  };
  const getTimerId = (timerIndex: number) =>
    nativeModule.startTimer.mock.calls[timerIndex][0];
  const clock = createAndroidClock(nativeModule as unknown as Spec);
  return { clock, nativeModule, expirations, getTimerId };
}

it('runs only the callback of the timer that expired', () => {
  const { clock, expirations, getTimerId } = createFixture();
  const expiredTimers: string[] = [];
  clock.startTimer(900, () => expiredTimers.push('first'));
  clock.startTimer(100, () => expiredTimers.push('second'));
  expirations.emitValue(getTimerId(1));
  expect(expiredTimers).toEqual(['second']);
});

it('cancels the native timer', () => {
  const { clock, nativeModule, getTimerId } = createFixture();
  const cancelTimer = clock.startTimer(100, jest.fn());
  cancelTimer();
  expect(nativeModule.cancelTimer).toHaveBeenCalledWith(getTimerId(0));
});

it('ignores an expiration that arrives after the cancellation', () => {
  const { clock, expirations, getTimerId } = createFixture();
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(100, callback);
  cancelTimer();
  expirations.emitValue(getTimerId(0));
  expect(callback).not.toHaveBeenCalled();
});

it('pads the delay so that a timer cannot expire before its deadline', () => {
  const { clock, nativeModule, getTimerId } = createFixture();
  clock.startTimer(99.2, jest.fn());
  expect(nativeModule.startTimer).toHaveBeenCalledWith(getTimerId(0), 101);
});
