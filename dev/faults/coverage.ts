import {
  findPendingReason,
  isRinging,
} from '../../src/alarm/stateMachine/statePredicates';
import { TRIGGERS } from '../../src/types/alarm';
import type { StepRecord, Trace, Transition } from './observation';
import {
  listLiftsOfRestingPhone,
  listUntouchedRecords,
} from './triggerInvariants';

type TracePredicate = (trace: Trace) => boolean;

function matchStep(isMatch: (record: StepRecord) => boolean): TracePredicate {
  return ({ records }) => records.some(isMatch);
}

function matchTransition(
  isMatch: (transition: Transition) => boolean,
): TracePredicate {
  return matchStep(({ transitions }) => transitions.some(isMatch));
}

function matchOutcome(outcome: string): TracePredicate {
  return ({ loggedEvents }) =>
    loggedEvents.some(
      event => event.kind === 'alarm' && event.outcome === outcome,
    );
}

function matchFailure(operationPrefix: string): TracePredicate {
  return ({ failedOperations }) =>
    failedOperations.some(operation => operation.startsWith(operationPrefix));
}

function hasProcessDied({ before, after }: StepRecord): boolean {
  return (
    before.processId !== null &&
    before.processId !== after.processId &&
    before.bootCount === after.bootCount
  );
}

/** The conditions without which an invariant would hold trivially. */
export const COVERAGE_CONDITIONS: Record<string, TracePredicate> = {
  Ringing: matchTransition(({ next }) => isRinging(next)),
  Lockout: matchTransition(({ next }) => next.state === 'Lockout'),
  'auto-stop': matchOutcome('AutoStop'),
  'a stop by fingerprint': matchOutcome('BiometricStop'),
  'a stop by unlock': matchOutcome('UnlockStop'),
  'a call pause': matchTransition(({ next }) => next.callPauseStartMs !== null),
  'an utterance': matchStep(({ after }) => after.isSpeaking),
  'a photo': matchTransition(({ next }) => Boolean(next.event?.photos.length)),
  'a scheduled arming': matchTransition(({ next }) => next.isScheduled),
  'a schedule end': matchStep(
    ({ stepName, before, after }) =>
      stepName === 'crossScheduleBoundary' &&
      before.armState.isScheduled &&
      after.armState.state === 'Disarmed',
  ),
  'a trigger that waits for the lock': matchTransition(
    ({ next }) => findPendingReason(next) === 'phoneInUse',
  ),
  'a lift of a resting phone': trace =>
    listLiftsOfRestingPhone(trace).length > 0,
  'an untouched Armed phone': trace =>
    listUntouchedRecords(trace).some(
      ({ before }) => before.armState.state === 'Armed',
    ),
  'a failed write': matchFailure('write'),
  'a failed siren': matchFailure('play siren'),
  'a refused service': matchFailure('apply snapshot'),
  'a process death while ringing': matchStep(
    record => hasProcessDied(record) && isRinging(record.before.armState),
  ),
  'a process death during a lockout': matchStep(
    record => hasProcessDied(record) && record.before.lockoutRemainingMs > 0,
  ),
  'a process death between the writes of a disarm': matchStep(
    record => hasProcessDied(record) && record.stepName === 'submitCorrectPin',
  ),
  'a process death with unsaved records': matchStep(
    ({ after }) => after.hasLostWrites,
  ),
  'a clock change during a lockout': matchStep(
    ({ stepName, before }) =>
      stepName.startsWith('setClock') && before.lockoutRemainingMs > 0,
  ),
  'a reboot while not Disarmed': matchStep(
    ({ stepName, before }) =>
      stepName === 'rebootPhone' && before.armState.state !== 'Disarmed',
  ),
  ...Object.fromEntries(
    TRIGGERS.map(trigger => [
      `a probe of ${trigger}`,
      ({ probes }: Trace) => probes.some(probe => probe.trigger === trigger),
    ]),
  ),
  ...Object.fromEntries(
    TRIGGERS.map(trigger => [
      `the ${trigger} trigger`,
      matchTransition(({ next }) => next.event?.trigger === trigger),
    ]),
  ),
};

export function listCoveredConditions(trace: Trace): string[] {
  return Object.keys(COVERAGE_CONDITIONS).filter(name =>
    COVERAGE_CONDITIONS[name](trace),
  );
}
