import { v4 as createUuid } from 'uuid';
import { runIsolated } from '../../async/runIsolated';
import type { CancelTimer } from '../../platform/time';
import type { Stores } from '../../store/createStores';
import { readDeviceState } from '../deviceState';
import { readEffectiveSettings, readIsSetUp } from '../effectiveSettings';
import { refreshAttempts, resetAttempts } from '../pin/authenticator';
import { getLockoutRemainingMs } from '../pin/lockout';
import { createScheduler, type Scheduler } from '../schedule/scheduler';
import type { AlarmInput, TransitionFacts } from '../stateMachine/AlarmInput';
import { getEndedEvent } from '../stateMachine/eventTransitions';
import { getNextDeadlineMs, getNextState } from '../stateMachine/getNextState';
import { isTriggered } from '../stateMachine/statePredicates';
import { readSensorAvailability } from '../triggers/triggerDefinitions';
import {
  logEvent,
  resetArmingSummary,
  updateArmingSummary,
} from './armingSummary';
import { createEffectRunner } from './effects';
import type { EngineContext } from './EngineContext';
import { createHeartbeatRecorder } from './heartbeat';

/** When one of these ends in Disarmed, the running rules must not arm again. */
const SKIPPING_INPUT_TYPES: AlarmInput['type'][] = [
  'authenticated',
  'scheduleStarted',
  'serviceRefused',
];

/** Before onboarding, or without a PIN, the request changes nothing. */
export function createArmRequest(stores: Stores): AlarmInput {
  return readIsSetUp(stores)
    ? { type: 'armRequested', settings: readEffectiveSettings(stores) }
    : { type: 'refreshRequested' };
}

function readFacts({
  platform,
  stores,
  readings,
}: EngineContext): TransitionFacts {
  const { clock } = platform;
  const wallTimeMs = clock.getWallTimeMs();
  return {
    ...readSensorAvailability(platform),
    ...readings,
    device: readDeviceState(platform),
    wallTimeMs,
    utcOffsetMs: clock.getUtcOffsetMs(wallTimeMs),
    monotonicTimeMs: clock.getMonotonicTimeMs(),
    isLockedOut:
      getLockoutRemainingMs(stores.pinAttempts.getState(), clock) > 0,
    bootCount: clock.getBootCount(),
    hasPendingWrites: stores.writeQueue.getState().hasPendingWrites,
    newEventId: createUuid(),
  };
}

/**
 * Runs one pass per dispatch: the inputs go through the state machine, the result is stored, and
 * the effects follow it. A dispatch made during a pass waits for the end of that pass.
 */
export function createInputLoop(
  services: Pick<EngineContext, 'platform' | 'stores' | 'i18n'>,
): { context: EngineContext; scheduler: Scheduler } {
  const { platform, stores } = services;
  const { clock, errorLog } = platform;
  const context: EngineContext = {
    ...services,
    readings: {
      isStationary: false,
      isProximityNear: false,
      stableProximity: null,
      isServiceConfirmed: false,
    },
    dispatch,
  };
  const scheduler = createScheduler(context);
  const effectRunner = createEffectRunner(context, scheduler);
  const heartbeatRecorder = createHeartbeatRecorder(context);
  /** One item per pass. The first one is running, so an empty queue means an idle loop. */
  const inputQueue: AlarmInput[][] = [];
  let cancelDeadlineTimer: CancelTimer | undefined;

  function dispatch(...inputs: AlarmInput[]): void {
    inputQueue.push(inputs);
    if (inputQueue.length > 1) {
      return;
    }
    while (inputQueue.length > 0) {
      runIsolated(errorLog, 'handle inputs', () => runPass(inputQueue[0]));
      inputQueue.shift();
    }
  }

  function runPass(inputs: AlarmInput[]): void {
    // The transitions read the lockout, which a reboot or a clock change may have made stale.
    refreshAttempts(context);
    inputs.forEach(applyInput);
    // Both precede the effects, so a service started for an arming never sees Disarmed and stops.
    if (platform.alarmService.takeArmRequest()) {
      applyInput(createArmRequest(stores));
    }
    runIsolated(errorLog, 'apply schedule', applySchedule);
    effectRunner.syncEffects(stores.armState.getState());
    restartDeadlineTimer();
  }

  function applySchedule(): void {
    const input = isTriggered(stores.armState.getState())
      ? null
      : scheduler.evaluateSchedule();
    if (input) {
      applyInput(input);
      // The new state can need another alarm, or wait for the charger.
      dispatch({ type: 'refreshRequested' });
    }
  }

  function applyInput(input: AlarmInput): void {
    const previous = stores.armState.getState();
    const facts = readFacts(context);
    const next = getNextState(previous, input, facts);
    // The siren stops before any write.
    effectRunner.stopUnneededEffects(next);
    if (input.type === 'authenticated') {
      resetAttempts(context);
    }
    // The heartbeat can log an interruption, which belongs in the new summary.
    resetArmingSummary(stores, previous, next);
    heartbeatRecorder.recordState(next);
    if (next === previous) {
      return;
    }
    const endedEvent = getEndedEvent(previous, next, input, facts);
    if (endedEvent) {
      logEvent(stores, endedEvent);
    }
    updateArmingSummary(stores, previous, next);
    if (
      next.state === 'Disarmed' &&
      SKIPPING_INPUT_TYPES.includes(input.type)
    ) {
      scheduler.skipUntilNextStart();
    }
    // Written last: a process death before it repeats the alarm, but loses nothing.
    stores.armState.saveWithRetry(next);
    // `failCount` expires only in Disarmed.
    refreshAttempts(context);
  }

  /** One timer serves the state machine's next deadline and that of the PIN attempts. */
  function restartDeadlineTimer(): void {
    cancelDeadlineTimer?.();
    const { lockout, failCountExpiry } = stores.pinAttempts.getState();
    const deadlineMs = Math.min(
      getNextDeadlineMs(stores.armState.getState()),
      (lockout ?? failCountExpiry)?.deadlineMs ?? Infinity,
    );
    if (deadlineMs !== Infinity) {
      cancelDeadlineTimer = clock.startTimer(
        Math.max(0, deadlineMs - clock.getMonotonicTimeMs()),
        () => dispatch({ type: 'refreshRequested' }),
      );
    }
  }

  return { context, scheduler };
}
