import { runIsolatedAsync } from '../../async/runIsolated';
import { readDeviceState } from '../deviceState';
import {
  promptFingerprint,
  resetAttempts,
  submitPin,
  type PinResult,
} from '../pin/authenticator';
import { createPinCredential } from '../pin/pinCredential';
import type { EngineContext } from './EngineContext';
import { createArmRequest, createInputLoop } from './inputLoop';
import { restoreStoredState } from './restore';
import { readSystemProblems, type SystemProblem } from './systemStatusMonitor';

type ArmingProblem = SystemProblem | 'sirenMuted' | 'storageFailing';

/** The commands that screens give to the alarm. They read its state from `stores.armState`. */
export interface AlarmEngine {
  /** Restores the stored state and starts listening. Called once per process. */
  startEngine(): void;
  /** Resolves with the problems that an arming would have now. It never rejects. */
  findArmingProblems(): Promise<ArmingProblem[]>;
  /** Starts the countdown, or sets `armingFailure` and stays Disarmed. */
  requestArming(): void;
  cancelCountdown(): void;
  dismissArmingFailure(): void;
  /** Handles every PIN prompt. While Disarmed it only verifies `pin` and counts the attempt. */
  submitPin(pin: string): PinResult;
  /** Shows the system prompt, and disarms when it recognizes the owner. */
  promptFingerprint(): Promise<void>;
  /** Replaces the PIN and clears the attempts. Throws, and keeps the old one, when the write fails. */
  savePin(pin: string): void;
}

export function createAlarmEngine(
  services: Pick<EngineContext, 'platform' | 'stores' | 'i18n'>,
): AlarmEngine {
  const { platform, stores, i18n } = services;
  const { context, scheduler } = createInputLoop(services);
  const refreshEngine = (): void =>
    context.dispatch({ type: 'refreshRequested' });

  function startEngine(): void {
    platform.alarmService.subscribeToWakeups(refreshEngine);
    restoreStoredState(context);

    // A visible app may start a service that Android refused in the background.
    platform.appVisibility.subscribe(refreshEngine);
    i18n.on('languageChanged', refreshEngine);
    for (const store of [
      stores.settings,
      stores.pin,
      stores.ownerContact,
      stores.schedule,
      stores.writeQueue,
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

  async function findArmingProblems(): Promise<ArmingProblem[]> {
    const problems: ArmingProblem[] = readDeviceState(platform).isAlarmMuted
      ? ['sirenMuted']
      : [];
    await runIsolatedAsync(
      platform.errorLog,
      'check system status',
      async () => {
        problems.push(...(await readSystemProblems(context)));
      },
    );
    try {
      stores.armState.saveChanges({});
    } catch {
      problems.push('storageFailing');
    }
    return problems;
  }

  return {
    startEngine,
    findArmingProblems,
    requestArming: () => context.dispatch(createArmRequest(stores)),
    cancelCountdown: () => context.dispatch({ type: 'countdownCanceled' }),
    dismissArmingFailure: () =>
      context.dispatch({ type: 'armingFailureDismissed' }),
    submitPin: pin => submitPin(context, pin),
    promptFingerprint: () => promptFingerprint(context),
    savePin(pin) {
      stores.pin.saveChanges({ credential: createPinCredential(pin) });
      resetAttempts(context);
    },
  };
}
