import {
  isServiceNotRunning,
  isTriggered,
  requiresAuthentication,
} from '../../src/alarm/stateMachine/statePredicates';
import {
  checkCondition,
  ranInOneProcess,
  type StepRecord,
  type Trace,
} from './observation';
import { getStep, isPhysicalStep } from './sequence';

/** Longer than every debounce and detector duration. */
const MAX_REACTION_MS = 4000;

export function checkNoAlarmWithoutStimulus({ records }: Trace): void {
  // The triggers that received a stimulus since the triggers last started.
  const stimulatedTriggers = new Set<string | undefined>();
  for (const record of records.filter(({ after }) => !after.hasLostWrites)) {
    const addStimuli = (): void => {
      getStep(record.stepName).triggers?.forEach(trigger =>
        stimulatedTriggers.add(trigger),
      );
      if (record.after.isMoving) {
        stimulatedTriggers.add('motion').add('carry');
      }
    };
    if (record.before.armState.state !== 'Disarmed') {
      addStimuli();
    }
    for (const { previous, next } of record.transitions) {
      if (isTriggered(next) && !isTriggered(previous)) {
        checkCondition(
          requiresAuthentication(previous) &&
            stimulatedTriggers.has(next.event?.trigger),
          `trigger ${next.event?.trigger} fired without a stimulus`,
          record,
        );
      } else if (next.state === 'Disarmed' || isTriggered(previous)) {
        stimulatedTriggers.clear();
      }
      if (next.state !== 'Disarmed') {
        addStimuli();
      }
    }
  }
}

/** Lists each lift that follows a `lockAndRestPhone` step spent Armed, with motion expected to work. */
export function listLiftsOfRestingPhone(trace: Trace): StepRecord[] {
  return trace.records.filter((record, index) => {
    const resting = trace.records[index - 1];
    const { activeTriggers } = record.before.armState;
    return (
      record.stepName === 'liftPhone' &&
      resting.stepName === 'lockAndRestPhone' &&
      ranInOneProcess(resting) &&
      ranInOneProcess(record) &&
      resting.before.armState.state === 'Armed' &&
      resting.transitions.every(({ next }) => next.state === 'Armed') &&
      !resting.before.isAccelerometerStalled &&
      // Android withholds samples without the service, and the app then shows "Not protected".
      !isServiceNotRunning(resting.before.armState) &&
      (activeTriggers.includes('motion') ||
        (trace.sequence.triggers.motion && !trace.sequence.triggers.pocket))
    );
  });
}

export function checkLiftOpensEvent(trace: Trace): void {
  for (const record of listLiftsOfRestingPhone(trace)) {
    const { before, after } = record;
    const hasScheduleEnded =
      before.armState.isScheduled && after.armState.state === 'Disarmed';
    checkCondition(
      after.armState.event !== null || hasScheduleEnded,
      `state is ${after.armState.state} with no event after a lift`,
      record,
    );
  }
}

export function checkProtectedPhoneRings({ probes }: Trace): void {
  for (const { trigger, wasSirenAudible } of probes) {
    checkCondition(
      wasSirenAudible,
      `the status was protected, but trigger ${trigger} sounded no siren`,
    );
  }
}

/** Lists the steps without a touch or a device change, once the engine has had time to react to the last one. */
export function listUntouchedRecords({ records }: Trace): StepRecord[] {
  let observedMs = Infinity;
  return records.filter(record => {
    const { stepName, before, after } = record;
    if (isPhysicalStep(stepName) || after.isMoving || after.hasLostWrites) {
      observedMs = 0;
      return false;
    }
    const isUntouched = observedMs >= MAX_REACTION_MS;
    if (
      ranInOneProcess(record) &&
      before.isServiceRunning &&
      !before.isAccelerometerStalled
    ) {
      observedMs += after.elapsedMs - before.elapsedMs;
    }
    return isUntouched;
  });
}

export function checkUntouchedPhoneIsSilent(trace: Trace): void {
  for (const record of listUntouchedRecords(trace)) {
    const opening = record.transitions.find(
      ({ previous, next }) => isTriggered(next) && !isTriggered(previous),
    );
    checkCondition(
      opening === undefined,
      `trigger ${opening?.next.event?.trigger} fired on an untouched phone`,
      record,
    );
  }
}
