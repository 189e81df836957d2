import { runIsolatedAsync } from '../../async/runIsolated';
import type { ArmState } from '../../store/schemas/armState';
import type { Effect, EngineContext } from '../engine/EngineContext';
import { isServiceNotRunning } from '../stateMachine/statePredicates';

/** Posts the failure in `armState` while the app is in the background, or cancels the notification. */
async function updateFailureNotification(
  { platform: { failureNotifier, appVisibility }, i18n }: EngineContext,
  armState: ArmState,
): Promise<void> {
  const failure = isServiceNotRunning(armState)
    ? 'serviceRefused'
    : armState.armingFailure;
  if (failure === null) {
    // A second notification can suppress the alarm's full-screen intent.
    await failureNotifier.cancelNotification();
  } else if (!appVisibility.isForeground()) {
    await failureNotifier.showNotification({
      channelName: i18n.t('notification.failureChannel'),
      title: i18n.t('arming.notProtected'),
      body: i18n.t(`arming.failures.${failure}`),
    });
  }
}

export function createFailureNotificationOutput(
  context: EngineContext,
): Effect {
  let previousState = context.stores.armState.getState();
  return {
    name: 'failure notification',
    isNeeded: () => true,
    updateEffect(armState) {
      if (armState !== previousState) {
        previousState = armState;
        runIsolatedAsync(
          context.platform.errorLog,
          'update failure notification',
          () => updateFailureNotification(context, armState),
        );
      }
    },
  };
}
