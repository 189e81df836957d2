import { v4 as createUuid } from 'uuid';
import { runIsolated } from '../../async/runIsolated';
import type { CancelTimer } from '../../platform/time';
import { createRetryingWriter } from '../../store/retryingWriter';
import { readDeviceState } from '../deviceState';
import { readEffectiveSettings, readIsSetUp } from '../effectiveSettings';
import {
  promptFingerprint,
  submitPin,
  type PinResult,
} from '../pin/authenticator';
import { getLockoutRemainingMs } from '../pin/lockout';
import { createPinCredential } from '../pin/pinCredential';
import { createScheduler, type Scheduler } from '../schedule/scheduler';
import type { AlarmInput, Environment } from '../stateMachine/AlarmInput';
import { getEndedEvent } from '../stateMachine/eventTransitions';
import { getNextDeadlineMs, getNextState } from '../stateMachine/getNextState';
import { isTriggered } from '../stateMachine/statePredicates';
import { readSensorAvailability } from '../triggers/triggerDefinitions';
import { createDeviceSync } from './effects';
import type { EngineContext } from './EngineContext';
import { recordHeartbeat } from './heartbeat';
import { recoverFromPreviousProcess } from './restore';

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

/** The commands that screens give to the alarm. They read its state from `stores.armState`. */
export interface AlarmEngine {
  /** Restores the stored state and starts listening. Called once per process. */
  startEngine(): void;
  /** Starts the countdown, or sets `armingFailure` and stays Disarmed. */
  requestArming(): void;
  cancelCountdown(): void;
  dismissArmingFailure(): void;
  /** Handles every PIN prompt. While Disarmed it only verifies `pin` and counts the attempt. */
  submitPin(pin: string): PinResult;
  /** Shows the system prompt, and disarms when it recognizes the owner. */
  promptFingerprint(): Promise<void>;
  /** Replaces the PIN. Throws, and keeps the old one, when the write fails. */
  savePin(pin: string): void;
}

export function createAlarmEngine(
  services: Pick<EngineContext, 'platform' | 'stores' | 'i18n'>,
): AlarmEngine {
  const { platform, stores, i18n } = services;
  const writer = createRetryingWriter(platform, stores.events);
  const { context, scheduler, requestArming, refreshEngine } = createInputLoop({
    ...services,
    writer,
  });

  function startEngine(): void {
    platform.alarmService.subscribeToWakeups(refreshEngine);
    recoverFromPreviousProcess(context);

    // A visible app may start a service that Android refused in the background.
    platform.appVisibility.subscribe(refreshEngine);
    i18n.on('languageChanged', refreshEngine);
    for (const store of [
      stores.settings,
      stores.pin,
      stores.ownerContact,
      stores.schedule,
    ]) {
      store.subscribe(refreshEngine);
    }
    stores.entitlement.subscribe((entitlement, previous) => {
      // Like a rule saved inside its range, a rule that Pro unlocks waits for its next start.
      if (
        entitlement.pro &&
        !previous.pro &&
        !stores.armState.getState().isScheduled
      ) {
        scheduler.skipUntilNextStart();
      }
      refreshEngine();
    });
  }

  return {
    startEngine,
    requestArming,
    cancelCountdown: () => context.dispatch({ type: 'countdownCanceled' }),
    dismissArmingFailure: () =>
      context.dispatch({ type: 'armingFailureDismissed' }),
    submitPin: pin => submitPin(context, pin),
    promptFingerprint: () => promptFingerprint(context),
    savePin: pin =>
      stores.pin.saveChanges({ credential: createPinCredential(pin) }),
  };
}
