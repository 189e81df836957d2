import {
  isRinging,
  isTriggered,
} from '../../src/alarm/stateMachine/statePredicates';
import {
  DEFAULT_VOLUME_INDEX,
  MAX_VOLUME_INDEX,
} from '../fakes/FakeVolumeLock';
import {
  checkCondition,
  ranInOneProcess,
  type StepRecord,
  type Trace,
} from './observation';
import {
  checkLiftOpensEvent,
  checkNoAlarmWithoutStimulus,
  checkProtectedPhoneRings,
  checkUntouchedPhoneIsSilent,
} from './triggerInvariants';

// A process that dies while storage refuses its writes takes those records with it.
// From then on (`hasLostWrites`), the checks that span a restart do not apply.

const MAX_CALL_PAUSE_MS = 60_000;

function isCorrectPinAllowed({ stepName, before }: StepRecord): boolean {
  return stepName === 'submitCorrectPin' && before.lockoutRemainingMs === 0;
}

function isPermittedWithoutPin(
  { stepName, before }: StepRecord,
  { sequence: { settings } }: Trace,
): boolean {
  return (
    (stepName === 'scanOwnerFingerprint' && settings.biometricEnabled) ||
    (stepName === 'unlockPhone' &&
      settings.stopOnUnlock &&
      before.device.isDeviceLocked) ||
    // The next process applies an unlock that no process saw.
    (settings.stopOnUnlock &&
      before.armState.wasDeviceLocked &&
      !before.device.isKeyguardLocked) ||
    // The first process of a boot that completes its restore applies the first unlock.
    (settings.stopOnUnlock &&
      before.device.isDeviceSecure &&
      isTriggered(before.armState) &&
      before.armState.bootCount !== before.bootCount)
  );
}

function checkAlarmEndsOnlyAsPermitted(trace: Trace): void {
  const autoStopMs = trace.sequence.settings.autoStopMinutes * 60_000;
  let sirenStartMs = 0;
  for (const record of trace.records) {
    for (const { elapsedMs, previous, next } of record.transitions) {
      if (isRinging(next) && !isRinging(previous)) {
        sirenStartMs = elapsedMs;
      }
      const hasEnded = isRinging(previous)
        ? !isRinging(next)
        : isTriggered(previous) && !isTriggered(next);
      const isAutoStop =
        autoStopMs > 0 &&
        isRinging(previous) &&
        next.state === 'Armed' &&
        elapsedMs - sirenStartMs >= autoStopMs;
      checkCondition(
        !hasEnded ||
          isAutoStop ||
          isCorrectPinAllowed(record) ||
          isPermittedWithoutPin(record, trace) ||
          record.after.hasLostWrites,
        `${previous.state} became ${next.state} without authentication or auto-stop`,
        record,
      );
    }
  }
}

function checkCorrectPinDisarms({ records }: Trace): void {
  for (const record of records.filter(isCorrectPinAllowed)) {
    const { state } = record.after.armState;
    checkCondition(
      state === 'Disarmed' || !ranInOneProcess(record),
      `state is ${state} after the correct PIN`,
      record,
    );
  }
}

function checkLockoutNeverShortens(trace: Trace): void {
  let deadlineMs = 0;
  for (const record of trace.records) {
    const { before, after } = record;
    if (
      after.bootCount !== before.bootCount ||
      isPermittedWithoutPin(record, trace) ||
      (after.hasLostWrites && !ranInOneProcess(record))
    ) {
      deadlineMs = 0;
    }
    if (after.processId !== null) {
      const expectedMs = deadlineMs - after.elapsedMs;
      checkCondition(
        after.lockoutRemainingMs >= expectedMs,
        `lockoutRemainingMs is ${after.lockoutRemainingMs}, expected ${expectedMs}`,
        record,
      );
      deadlineMs = after.elapsedMs + after.lockoutRemainingMs;
    }
  }
}

function checkDisarmedReleasesResources({ records }: Trace): void {
  for (const record of records) {
    const { processId, armState, activeResources, volumeIndex, hasLostWrites } =
      record.after;
    if (processId !== null && armState.state === 'Disarmed') {
      checkCondition(
        activeResources.length === 0,
        `Disarmed holds ${activeResources.join(', ')}`,
        record,
      );
      checkCondition(
        volumeIndex === DEFAULT_VOLUME_INDEX || hasLostWrites,
        `Disarmed leaves volumeIndex at ${volumeIndex}`,
        record,
      );
    }
  }
}

function checkOneEventPerAlarm(trace: Trace): void {
  const { records, loggedEvents, deletedEventIds } = trace;
  const hasLostWrites = records.some(({ after }) => after.hasLostWrites);
  const openedIds = records
    .flatMap(({ transitions }) => transitions)
    .filter(({ previous, next }) => isTriggered(next) && !isTriggered(previous))
    .map(({ next }) => next.event?.id ?? 'missing');
  const loggedIds = loggedEvents
    .filter(({ kind }) => kind === 'alarm')
    .map(({ id }) => id);
  checkCondition(
    new Set(loggedIds).size === loggedIds.length,
    'an alarm is logged twice',
  );
  checkCondition(
    loggedIds.every(id => openedIds.includes(id)),
    'an event is logged without an alarm',
  );
  checkCondition(
    hasLostWrites ||
      openedIds.every(id => [...loggedIds, ...deletedEventIds].includes(id)),
    'an alarm is not logged',
  );
}

function checkDeletionLeavesNoPhoto(trace: Trace): void {
  checkCondition(
    trace.remainingFilePaths.length === 0 ||
      trace.records.some(({ after }) => after.hasLostWrites),
    `${trace.remainingFilePaths.length} photo files remain after their events were deleted`,
  );
}

/** Returns how long a call paused the siren during `record`. */
function getCallPauseMs({ before, transitions, after }: StepRecord): number {
  const intervalEnds = [
    ...transitions,
    { elapsedMs: after.elapsedMs, previous: after.armState },
  ];
  return intervalEnds.reduce((totalMs, { elapsedMs, previous }, index) => {
    const startMs = (intervalEnds[index - 1] ?? before).elapsedMs;
    return previous.callPauseStartMs === null
      ? totalMs
      : totalMs + elapsedMs - startMs;
  }, 0);
}

function checkSirenIsAudible({ records, sequence }: Trace): void {
  const pauseLimitMs = MAX_CALL_PAUSE_MS + Math.abs(sequence.timerSkewMs);
  let eventPauseMs = 0;
  for (const record of records) {
    const { before, after } = record;
    if (
      before.armState.event?.id !== after.armState.event?.id ||
      after.hasLostWrites
    ) {
      eventPauseMs = 0;
    } else if (ranInOneProcess(record)) {
      eventPauseMs += getCallPauseMs(record);
    }
    if (after.processId !== null && isRinging(after.armState)) {
      const isCallPause =
        ['active', 'communication'].includes(after.device.callState) &&
        eventPauseMs <= pauseLimitMs;
      const isAudible =
        after.isSirenAudible || after.isSpeaking || after.device.isAlarmMuted;
      checkCondition(
        isCallPause || (isAudible && after.volumeIndex === MAX_VOLUME_INDEX),
        `the siren is silent or below full volume in ${after.armState.state}`,
        record,
      );
    }
  }
}

/** Each check throws when a trace violates the invariant that its key states. */
export const INVARIANTS: Record<string, (trace: Trace) => void> = {
  'an alarm ends only by PIN, fingerprint, permitted unlock or auto-stop':
    checkAlarmEndsOnlyAsPermitted,
  'the correct PIN always disarms outside a lockout': checkCorrectPinDisarms,
  'within one boot, no clock change or process restart shortens a lockout':
    checkLockoutNeverShortens,
  'Disarmed leaves no siren, torch, vibration, sensor, wake lock or changed volume':
    checkDisarmedReleasesResources,
  'each alarm has exactly one event': checkOneEventPerAlarm,
  'deleting an event leaves no photo file': checkDeletionLeavesNoPhoto,
  'the siren is audible while Ringing, outside a call pause, an utterance or Do Not Disturb':
    checkSirenIsAudible,
  'no trigger fires without its stimulus': checkNoAlarmWithoutStimulus,
  'a lift of a resting Armed phone always opens an event': checkLiftOpensEvent,
  'while the status is protected, an active trigger sounds the siren by the end of Grace':
    checkProtectedPhoneRings,
  'a phone that no one touches, with no device change, never rings':
    checkUntouchedPhoneIsSilent,
};
