import type { ArmState } from '../../store/armStateStore';
import type { PinAttempts } from '../../store/pinAttemptsStore';
import { getRingingDeadlineMs } from './ringingTransitions';

/** Returns the monotonic time at which `deadlineReached` is due, or Infinity for never. */
export function getNextDeadlineMs(
  armState: ArmState,
  { lockout }: PinAttempts,
): number {
  switch (armState.state) {
    case 'Disarmed':
    case 'Armed':
      return Infinity;
    case 'Countdown':
      return armState.countdownDeadlineMs;
    case 'Grace':
      return armState.graceDeadlineMs;
    case 'Ringing':
      return getRingingDeadlineMs(armState);
    case 'Lockout':
      return Math.min(getRingingDeadlineMs(armState), lockout?.deadlineMs ?? 0);
  }
}
