import { millisecondsInMinute } from 'date-fns/constants';
import type { Stores } from '../../store/createStores';
import type { ArmState } from '../../store/schemas/armState';
import { hasSirenPlayed, type LoggedEvent } from '../../store/schemas/events';
import { requiresAuthentication } from '../stateMachine/statePredicates';

function getSeverity(event: LoggedEvent): number {
  if (event.kind === 'interruption') {
    return event.durationMs !== null && event.durationMs < millisecondsInMinute
      ? 1
      : 2;
  }
  if (!hasSirenPlayed(event)) {
    return 0;
  }
  // An alarm that nobody stopped, or with a wrong PIN, is less likely the owner's own.
  return event.outcome === 'AutoStop' || event.wrongPins > 0 ? 4 : 3;
}

/** Logs `event`, and puts it in the summary if it is the most serious of this arming so far. */
export function logEvent(
  { events, armingSummary }: Stores,
  event: LoggedEvent,
): void {
  events.saveWithRetry(event);
  const severity = getSeverity(event);
  if (severity > armingSummary.getState().severity) {
    armingSummary.saveWithRetry({ eventId: event.id, severity });
  }
}

/** Clears the summary when the phone becomes armed. */
export function resetArmingSummary(
  { armingSummary }: Stores,
  previous: ArmState,
  next: ArmState,
): void {
  if (requiresAuthentication(next) && !requiresAuthentication(previous)) {
    armingSummary.saveWithRetry({
      isVisible: false,
      eventId: null,
      severity: 0,
    });
  }
}

/** Shows the summary at the disarm, with the protected time up to the last heartbeat. */
export function updateArmingSummary(
  { armingSummary, recovery }: Stores,
  previous: ArmState,
  next: ArmState,
): void {
  if (
    requiresAuthentication(previous) &&
    !requiresAuthentication(next) &&
    next.armingFailure === null
  ) {
    armingSummary.saveWithRetry({
      isVisible: true,
      protectedMs: recovery.getState().protectedMs,
      hasCompletedArming: true,
    });
  }
}
