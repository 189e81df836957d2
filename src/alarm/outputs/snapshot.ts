import type { TFunction } from 'i18next';
import { runIsolatedAsync } from '../../async/runIsolated';
import { getFinderTitle } from '../../contact/finderContact';
import type {
  AlarmSnapshot,
  AlarmSnapshotText,
} from '../../platform/alarmService';
import type { ArmState } from '../../store/schemas/armState';
import type { OwnerContact } from '../../store/schemas/ownerContact';
import { readIsSetUp } from '../effectiveSettings';
import {
  reportProblem,
  reportReading,
  type Effect,
  type EngineContext,
} from '../engine/EngineContext';
import {
  getMovementWarningKey,
  getProtection,
} from '../engine/protectionStatus';
import type { Scheduler, SchedulerStatus } from '../schedule/scheduler';
import {
  isServiceNotRunning,
  isSirenAudible,
  isTriggered,
  requiresAuthentication,
} from '../stateMachine/statePredicates';

const LOCKED_BOOT_SIREN_MINUTES_WITHOUT_AUTO_STOP = 5;

interface SnapshotSources extends SchedulerStatus {
  armState: ArmState;
  contact: OwnerContact;
  isSetUp: boolean;
  hasPendingWrites: boolean;
  hasPinDeadline: boolean;
}

interface StatusText {
  label: string;
  /** The reason or the next step. */
  detail: string;
}

function joinLines(lines: string[]): string {
  return lines.filter(line => line !== '').join('\n');
}

export function getLockedBootSirenDurationMs(armState: ArmState): number {
  const minutes =
    armState.settings.autoStopMinutes ||
    LOCKED_BOOT_SIREN_MINUTES_WITHOUT_AUTO_STOP;
  return isTriggered(armState) ? minutes * 60_000 : 0;
}

function getDisarmedDetail(
  { hasPendingWrites, isWaitingForCharger }: SnapshotSources,
  t: TFunction,
): string {
  if (hasPendingWrites) {
    return t('protection.reasons.storageFailing');
  }
  return isWaitingForCharger
    ? t('notification.waitingForCharger')
    : t('notification.starting');
}

function getStatusText(sources: SnapshotSources, t: TFunction): StatusText {
  const { armState } = sources;
  const { state, problems } = armState;
  const { status, reason } = getProtection(armState);
  if (state === 'Disarmed') {
    return {
      label: t('states.Disarmed'),
      detail: getDisarmedDetail(sources, t),
    };
  }
  if (state === 'Armed' || status === 'unprotected') {
    return {
      label: t(`protection.labels.${status}`),
      detail: reason
        ? t(`protection.reasons.${reason}`)
        : t(getMovementWarningKey(armState)),
    };
  }
  const countdownDetail = t(`protection.reasons.${problems[0] ?? 'countdown'}`);
  return {
    label: t(`states.${state}`),
    detail:
      state === 'Countdown' ? countdownDetail : t('notification.triggered'),
  };
}

/** With a number, the title is the finder's request, which a collapsed notification still shows. */
export function getArmedNotificationText(
  contact: OwnerContact,
  { label, detail }: StatusText,
  t: TFunction,
): { title: string; body: string } {
  const finderLines = [contact.message, contact.name];
  return contact.phone === ''
    ? { title: label, body: joinLines([detail, ...finderLines]) }
    : {
        title: getFinderTitle(contact, t),
        body: joinLines([
          t('protection.labelWithDetail', { label, detail }),
          ...finderLines,
        ]),
      };
}

function getSnapshotText(
  sources: SnapshotSources,
  hasWarning: boolean,
  t: TFunction,
): AlarmSnapshotText {
  const { armState, contact, isSetUp } = sources;
  const statusText = getStatusText(sources, t);
  const notification = requiresAuthentication(armState)
    ? getArmedNotificationText(contact, statusText, t)
    : { title: statusText.label, body: statusText.detail };
  const tapHint = t(
    armState.state === 'Disarmed' && isSetUp
      ? 'widget.tapToArm'
      : 'widget.tapToOpen',
  );
  return {
    statusChannelName: t('notification.statusChannel'),
    alarmChannelName: t('notification.alarmChannel'),
    notificationTitle: notification.title,
    notificationBody: notification.body,
    lockedBootTitle: getFinderTitle(contact, t),
    lockedBootBody: joinLines([
      contact.message,
      contact.name,
      t('notification.unlockToResume'),
    ]),
    statusLabel: statusText.label,
    serviceStoppedLabel: t('protection.labels.unprotected'),
    tileSubtitle: hasWarning
      ? t('protection.labelWithDetail', { ...statusText })
      : statusText.label,
    widgetHint: hasWarning ? statusText.detail : tapHint,
    shortcutLabel: t('widget.armNow'),
  };
}

function createAlarmSnapshot(
  sources: SnapshotSources,
  t: TFunction,
): AlarmSnapshot {
  const {
    armState,
    isSetUp,
    hasSchedule,
    hasPinDeadline,
    hasPendingWrites,
    isWaitingForCharger,
  } = sources;
  const { state, problems, settings } = armState;
  const isDisarmed = state === 'Disarmed';
  const protectionStatus = isDisarmed ? null : getProtection(armState).status;
  const hasWarning =
    state === 'Armed' ? protectionStatus !== 'protected' : problems.length > 0;
  return {
    state,
    protectionStatus,
    // A disarm that is only in memory would be lost with the process, and the siren would return.
    isServiceNeeded: !isDisarmed || isWaitingForCharger || hasPendingWrites,
    holdsWakeLock: !isDisarmed,
    acceptsArmRequest: isDisarmed && isSetUp,
    hasSchedule,
    hasPinDeadline,
    // An activity over the lock screen stops the unlock sensor on many phones.
    showsOverLockScreen:
      isTriggered(armState) || (state === 'Armed' && !settings.stopOnUnlock),
    keepsScreenOn: isTriggered(armState),
    consumesVolumeKeys: isSirenAudible(armState),
    isFullBrightness: armState.isStolenNoticeShown,
    lockedBootSirenDurationMs: getLockedBootSirenDurationMs(armState),
    text: getSnapshotText(sources, hasWarning, t),
  };
}

/** Sends a snapshot to the service after every input, and reports whether Android accepted the service. */
export function createSnapshotOutput(
  context: EngineContext,
  scheduler: Scheduler,
): Effect {
  const { platform, stores, i18n, dispatch } = context;
  // True until the service has accepted the current arming, in this or an earlier process.
  let isArming = stores.armState.getState().state === 'Disarmed';
  let publishCount = 0;

  async function publishSnapshot(armState: ArmState): Promise<void> {
    publishCount += 1;
    const publishIndex = publishCount;
    const { lockout, failCountExpiry } = stores.pinAttempts.getState();
    const sources = {
      ...scheduler.getStatus(),
      ...stores.writeQueue.getState(),
      armState,
      contact: stores.ownerContact.getState(),
      isSetUp: readIsSetUp(stores),
      hasPinDeadline: lockout !== null || failCountExpiry !== null,
    };
    const isDisarmed = armState.state === 'Disarmed';
    isArming ||= isDisarmed;
    try {
      await platform.alarmService.applySnapshot(
        createAlarmSnapshot(sources, i18n.t),
      );
    } catch (error) {
      platform.errorLog.logError('apply snapshot', error);
      // Each input publishes again, so only a change in the service's status is dispatched.
      // A rule that waits for the charger keeps waiting, and the watchdog retries its service.
      if (
        publishIndex === publishCount &&
        !isDisarmed &&
        !isServiceNotRunning(armState)
      ) {
        dispatch({ type: 'serviceRefused', isArming });
      }
      return;
    }
    if (publishIndex === publishCount && !isDisarmed) {
      isArming = false;
      reportProblem(context, 'serviceNotRunning', false);
      reportReading(context, 'isServiceConfirmed', true);
    }
  }

  return {
    name: 'snapshot',
    isNeeded: () => true,
    updateEffect(armState) {
      runIsolatedAsync(platform.errorLog, 'publish snapshot', () =>
        publishSnapshot(armState),
      );
    },
  };
}
