import { DISARMED_STATE, type ArmState } from '../../store/schemas/armState';
import type { ProcessStart, TransitionFacts } from './AlarmInput';
import { changeOpenEvent, openEvent } from './eventTransitions';
import { MAX_CALL_PAUSE_MS, startRinging } from './ringingTransitions';
import { canScheduleDisarm, isRinging, isTriggered } from './statePredicates';
import { resetTriggers } from './triggerTransitions';

/** The process can start while the lock screen of the first unlock is still closing. */
const FIRST_UNLOCK_DURATION_MS = 3000;

function shiftTime(
  timeMs: number | null,
  shiftMs: number | null,
): number | null {
  return timeMs === null || shiftMs === null ? null : timeMs + shiftMs;
}

/** Auto-stop starts over, so that time spent silent never ends the alarm. */
function restoreRinging(
  stored: ArmState,
  { monotonicShiftMs }: ProcessStart,
  facts: TransitionFacts,
): ArmState {
  const { event } = stored;
  // `event` is null only in a damaged record.
  const opened = event
    ? changeOpenEvent(stored, {
        startMs: shiftTime(event.startMs, monotonicShiftMs),
        sirenStartMs: shiftTime(event.sirenStartMs, monotonicShiftMs),
      })
    : openEvent(stored, stored.activeTriggers[0] ?? 'motion', facts);
  // The length of an interrupted call pause is unknown, so it counts as the whole allowance.
  const callPauseUsedMs =
    stored.callPauseStartMs === null
      ? stored.callPauseUsedMs
      : MAX_CALL_PAUSE_MS;
  const ringing = startRinging({ ...opened, callPauseUsedMs }, facts);
  const storedNoticeDeadlineMs = isRinging(stored)
    ? shiftTime(stored.stolenNoticeDeadlineMs, monotonicShiftMs)
    : null;
  return {
    ...ringing,
    stolenNoticeDeadlineMs: Math.min(
      ringing.stolenNoticeDeadlineMs,
      storedNoticeDeadlineMs ?? Infinity,
    ),
  };
}

function restoreAfterReboot(
  stored: ArmState,
  { device, monotonicTimeMs }: TransitionFacts,
): ArmState {
  if (!device.isDeviceSecure) {
    return { ...stored, state: 'Armed', startMode: 'automatic' };
  }
  // With a secure lock, this process starts only once the owner has unlocked the phone.
  return {
    ...resetTriggers(stored),
    hasTriggerFired: stored.hasTriggerFired,
    firstUnlockDeadlineMs: device.isKeyguardLocked
      ? monotonicTimeMs + FIRST_UNLOCK_DURATION_MS
      : null,
  };
}

/** Maps the state that an earlier process stored to the state in which this one starts. */
export function restoreState(
  previous: ArmState,
  start: ProcessStart,
  facts: TransitionFacts,
): ArmState {
  // An unreadable `state` reads as Disarmed; `armedAt` and `event` then tell what it was.
  if (previous.state === 'Disarmed' && previous.armedAt === null) {
    return previous;
  }
  // Without a readable PIN, nobody could stop the siren.
  if (!start.hasPin) {
    return DISARMED_STATE;
  }
  const stored = {
    ...previous,
    bootCount: facts.bootCount,
    motionStartMs: 0,
    firstUnlockDeadlineMs: null,
  };
  if (isTriggered(stored) || stored.event !== null) {
    return restoreRinging(stored, start, facts);
  }
  if (start.hasScheduleEnded && canScheduleDisarm(stored)) {
    return DISARMED_STATE;
  }
  if (start.hasRebooted) {
    return restoreAfterReboot(stored, facts);
  }
  if (stored.state === 'Disarmed') {
    return resetTriggers(stored);
  }
  return {
    ...stored,
    // The wait for the pocket starts over, because the sensor was off.
    countdownDeadlineMs: Math.max(
      stored.countdownDeadlineMs,
      facts.monotonicTimeMs,
    ),
  };
}
