import { v4 as createUuid } from 'uuid';
import { runIsolated } from '../async/runIsolated';
import type { CancelTimer } from '../platform/Clock';
import { createDeviceSync } from './deviceSync';
import type { EngineContext } from './EngineContext';
import { recordHeartbeat } from './heartbeat';
import { getLockoutRemainingMs } from './pin/lockout';
import { readDeviceState } from './readDeviceState';
import { createScheduler, type Scheduler } from './schedule/scheduler';
import type { AlarmInput, Environment } from './stateMachine/AlarmInput';
import { getEndedEvent } from './stateMachine/eventTransitions';
import { getNextDeadlineMs } from './stateMachine/getNextDeadlineMs';
import { getNextState } from './stateMachine/getNextState';
import { isTriggered } from './statePredicates';
import { readEffectiveSettings, readIsSetUp } from './storedSettings';
import { readSensorAvailability } from './triggerAvailability';

interface InputLoop {
  context: EngineContext;
  scheduler: Scheduler;
  requestArming(): void;
  /** Handles a queued arm request, applies the schedule and syncs the device, without an input. */
  refreshEngine(): void;
}

/** Runs inputs through the state machine one at a time, persists the result and syncs the device. */
export function createInputLoop(
  services: Omit<EngineContext, 'dispatch'>,
): InputLoop {
  const { platform, stores, writer } = services;
  const { clock, errorLog } = platform;
  const context: EngineContext = { ...services, dispatch };
  const scheduler = createScheduler(context, refreshEngine);
  const deviceSync = createDeviceSync(context, scheduler, refreshEngine);
  const inputQueue: AlarmInput[] = [];
  let isProcessing = false;
  let cancelDeadlineTimer: CancelTimer | undefined;

  function readEnvironment(): Environment {
    return {
      ...readSensorAvailability(platform),
      device: readDeviceState(platform),
      wallTimeMs: clock.getWallTimeMs(),
      monotonicTimeMs: clock.getMonotonicTimeMs(),
      isProximityNear: deviceSync.isProximityNear(),
      isLockedOut:
        getLockoutRemainingMs(stores.pinAttempts.getState(), clock) > 0,
      newEventId: createUuid(),
    };
  }

  function applyInput(input: AlarmInput): void {
    const previous = stores.armState.getState();
    const environment = readEnvironment();
    const next = getNextState(previous, input, environment);
    if (next === previous) {
      return;
    }
    // The arm state is written last: a process death before it repeats the alarm, but loses nothing.
    const endedEvent = getEndedEvent(previous, next, input, environment);
    if (endedEvent) {
      writer.saveEvent(endedEvent);
    }
    const hasStartFailed =
      next.armingFailure !== null &&
      (input.type === 'scheduleStarted' || input.type === 'serviceRefused');
    if (input.type === 'authenticated' || hasStartFailed) {
      scheduler.skipUntilNextStart();
    }
    // Recovery dates an interruption from the heartbeat, which must not precede the stored state.
    if (next.state !== previous.state && next.state !== 'Disarmed') {
      recordHeartbeat(context);
    }
    writer.updateRecord(stores.armState, next);
  }

  function drainInputQueue(): void {
    for (let input = inputQueue.shift(); input; input = inputQueue.shift()) {
      applyInput(input);
    }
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

  // The device is synced last, so a service started for an arming never sees Disarmed and stops.
  function runIteration(): void {
    drainInputQueue();
    if (platform.alarmService.takeArmRequest()) {
      requestArming();
      drainInputQueue();
    }
    if (!isTriggered(stores.armState.getState())) {
      runIsolated(errorLog, 'apply schedule', scheduler.applySchedule);
      drainInputQueue();
    }
    deviceSync.syncDevice(stores.armState.getState());
    restartDeadlineTimer();
  }

  function refreshEngine(): void {
    if (isProcessing) {
      return;
    }
    isProcessing = true;
    do {
      runIsolated(errorLog, 'process inputs', runIteration);
    } while (inputQueue.length > 0);
    isProcessing = false;
  }

  function dispatch(input: AlarmInput): void {
    inputQueue.push(input);
    refreshEngine();
  }

  function requestArming(): void {
    if (readIsSetUp(stores)) {
      dispatch({
        type: 'armRequested',
        settings: readEffectiveSettings(stores),
      });
    }
  }

  return { context, scheduler, requestArming, refreshEngine };
}
