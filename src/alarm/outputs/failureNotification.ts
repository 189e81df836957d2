import type { ArmState } from '../../store/armStateStore';
import type { EngineContext } from '../engine/EngineContext';
import { isServiceDown } from '../stateMachine/statePredicates';

/** Posts the failure in `armState` while the app is in the background, or cancels the notification. */
export async function updateFailureNotification(
  { platform: { failureNotifier, appVisibility }, i18n }: EngineContext,
  armState: ArmState,
): Promise<void> {
  const failure = isServiceDown(armState)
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
