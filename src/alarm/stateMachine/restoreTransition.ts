import { DISARMED_STATE, type ArmState } from '../../store/schemas/armState';
import type { ProcessStart, TransitionFacts } from './AlarmInput';
import { enterArmed, enterDeferredStart } from './armingTransitions';
import { openEvent } from './eventTransitions';
import { MAX_CALL_PAUSE_MS, startRinging } from './ringingTransitions';
import { isRinging, isTriggered } from './statePredicates';

/** Auto-stop starts over, so that time spent silent never ends the alarm. */
function restoreRinging(stored: ArmState, facts: TransitionFacts): ArmState {
  // `event` is null only in a damaged record.
  const event =
    stored.event ?? openEvent(stored.activeTriggers[0] ?? 'motion', facts);
  // The length of an interrupted call pause is unknown, so it counts as the whole allowance.
  const callPauseUsedMs =
    stored.callPauseStartMs === null
      ? stored.callPauseUsedMs
      : MAX_CALL_PAUSE_MS;
  const ringing = startRinging({ ...stored, event, callPauseUsedMs }, facts);
  return isRinging(stored) &&
    stored.stolenNoticeDeadlineMs < ringing.stolenNoticeDeadlineMs
    ? { ...ringing, stolenNoticeDeadlineMs: stored.stolenNoticeDeadlineMs }
    : ringing;
}

/** Maps the state that an earlier process stored to the state in which this one starts. */
export function restoreState(
  stored: ArmState,
  start: ProcessStart,
  facts: TransitionFacts,
): ArmState {
  // An unreadable `state` reads as Disarmed; `armedAt` and `event` then tell what it was.
  if (stored.state === 'Disarmed' && stored.armedAt === null) {
    return stored;
  }
  // Without a readable PIN, nobody could stop the siren.
  if (!start.hasPin) {
    return DISARMED_STATE;
  }
  if (isTriggered(stored) || stored.event !== null) {
    return restoreRinging(stored, facts);
  }
  if (stored.isScheduled && start.hasScheduleEnded) {
    return DISARMED_STATE;
  }
  // With a secure lock, this process starts only once the owner has unlocked the phone.
  if (start.hasRebooted && facts.device.isDeviceSecure) {
    return enterDeferredStart(stored, facts);
  }
  if (stored.state !== 'Armed' || stored.activeTriggers.length === 0) {
    return enterArmed(stored, facts);
  }
  return { ...stored, motionStartMs: facts.monotonicTimeMs };
}
