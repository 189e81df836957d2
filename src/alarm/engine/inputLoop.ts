import { v4 as createUuid } from 'uuid';
import { runIsolated } from '../../async/runIsolated';
import type { CancelTimer } from '../../platform/time';
import type { Stores } from '../../store/createStores';
import { readDeviceState } from '../deviceState';
import { readEffectiveSettings, readIsSetUp } from '../effectiveSettings';
import { getLockoutRemainingMs } from '../pin/lockout';
import { createScheduler, type Scheduler } from '../schedule/scheduler';
import type { AlarmInput, TransitionFacts } from '../stateMachine/AlarmInput';
import { getEndedEvent } from '../stateMachine/eventTransitions';
import { getNextDeadlineMs, getNextState } from '../stateMachine/getNextState';
import { isTriggered } from '../stateMachine/statePredicates';
import { readSensorAvailability } from '../triggers/triggerDefinitions';
import { createEffectRunner } from './effects';
import type { EngineContext } from './EngineContext';
import { recordHeartbeat } from './heartbeat';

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
  return {
    ...readSensorAvailability(platform),
    ...readings,
    device: readDeviceState(platform),
    wallTimeMs: clock.getWallTimeMs(),
    monotonicTimeMs: clock.getMonotonicTimeMs(),
    isLockedOut:
      getLockoutRemainingMs(stores.pinAttempts.getState(), clock) > 0,
    newEventId: createUuid(),
  };
}

/** Runs inputs through the state machine one at a time, persists the result and runs the effects. */
export function createInputLoop(
  services: Pick<EngineContext, 'platform' | 'stores' | 'i18n'>,
): { context: EngineContext; scheduler: Scheduler } {
  const { platform, stores } = services;
  const { clock, errorLog } = platform;
  const context: EngineContext = {
    ...services,
    readings: { isProximityNear: false },
    dispatch,
  };
  const scheduler = createScheduler(context);
  const effectRunner = createEffectRunner(context, scheduler);
  /** The first item is the input being handled. */
  const inputQueue: AlarmInput[] = [];
  let cancelDeadlineTimer: CancelTimer | undefined;

  function dispatch(input: AlarmInput): void {
    inputQueue.push(input);
    if (inputQueue.length > 1) {
      return;
    }
    while (inputQueue.length > 0) {
      runIsolated(errorLog, 'handle input', () => handleInput(inputQueue[0]));
      inputQueue.shift();
    }
  }

  function handleInput(input: AlarmInput): void {
    applyInput(input);
    // Both precede the effects, so a service started for an arming never sees Disarmed and stops.
    if (platform.alarmService.takeArmRequest()) {
      applyInput(createArmRequest(stores));
    }
    runIsolated(errorLog, 'apply schedule', applySchedule);
    effectRunner.runNeededEffects(stores.armState.getState());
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
    if (next === previous) {
      return;
    }
    effectRunner.stopUnneededEffects(next);
    const endedEvent = getEndedEvent(previous, next, input, facts);
    if (endedEvent) {
      stores.events.saveWithRetry(endedEvent);
    }
    const hasStartFailed =
      next.armingFailure !== null &&
      (input.type === 'scheduleStarted' || input.type === 'serviceRefused');
    if (input.type === 'authenticated' || hasStartFailed) {
      scheduler.skipUntilNextStart();
    }
    // An interruption is dated from the heartbeat, which must not precede the stored state.
    if (next.state !== previous.state && next.state !== 'Disarmed') {
      recordHeartbeat(context);
    }
    // Written last: a process death before it repeats the alarm, but loses nothing.
    stores.armState.saveWithRetry(next);
  }

  function restartDeadlineTimer(): void {
    cancelDeadlineTimer?.();
    const deadlineMs = getNextDeadlineMs(
      stores.armState.getState(),
      stores.pinAttempts.getState(),
    );
    if (deadlineMs !== Infinity) {
      cancelDeadlineTimer = clock.startTimer(
        Math.max(0, deadlineMs - clock.getMonotonicTimeMs()),
        () => dispatch({ type: 'deadlineReached' }),
      );
    }
  }

  return { context, scheduler };
}
