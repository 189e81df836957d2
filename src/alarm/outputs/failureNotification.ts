import { runIsolatedAsync } from '../../async/runIsolated';
import type { ArmingFailure, ArmState } from '../../store/schemas/armState';
import type { Effect, EngineContext } from '../engine/EngineContext';
import { isServiceNotRunning } from '../stateMachine/statePredicates';

/** Without the notification permission, the app opens and shows the failure itself. */
async function announceFailure(
  { platform, i18n }: EngineContext,
  failure: ArmingFailure,
): Promise<void> {
  await platform.failureNotifier.showNotification({
    channelName: i18n.t('notification.failureChannel'),
    title: i18n.t('protection.labels.unprotected'),
    body: i18n.t(`arming.failures.${failure}`),
  });
  if (!(await platform.systemSettings.getStatus()).notifications) {
    platform.alarmService.showAlarmScreen();
  }
}

/** Reports an arming that failed, or a service that was refused, while the app is in the background. */
export function createFailureNotificationOutput(
  context: EngineContext,
): Effect {
  const { appVisibility, errorLog, failureNotifier } = context.platform;
  const getFailure = (armState: ArmState): ArmingFailure | null =>
    isServiceNotRunning(armState) ? 'serviceRefused' : armState.armingFailure;
  const getKey = (armState: ArmState): string =>
    [armState.state, getFailure(armState), armState.armingFailedAt].join();
  let previousKey = getKey(context.stores.armState.getState());
  return {
    name: 'failure notification',
    isNeeded: () => true,
    updateEffect(armState) {
      if (getKey(armState) === previousKey) {
        return;
      }
      previousKey = getKey(armState);
      const failure = getFailure(armState);
      if (failure === null) {
        // A second notification can suppress the alarm's full-screen intent.
        runIsolatedAsync(errorLog, 'cancel failure notification', () =>
          failureNotifier.cancelNotification(),
        );
      } else if (!appVisibility.isForeground()) {
        runIsolatedAsync(errorLog, 'announce failure', () =>
          announceFailure(context, failure),
        );
      }
    },
  };
}
