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
import type { Effect, EngineContext } from '../engine/EngineContext';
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
}

function joinLines(lines: string[]): string {
  return lines.filter(line => line !== '').join('\n');
}

function getStatusSentence(
  { armState, isWaitingForCharger }: SnapshotSources,
  t: TFunction,
): string {
  switch (armState.state) {
    case 'Disarmed':
      return isWaitingForCharger
        ? t('notification.waitingForCharger')
        : t('notification.starting');
    case 'Countdown':
      return t('notification.countdown');
    case 'Armed':
      return armState.isStartDeferred
        ? t('arming.deferredStart')
        : t('notification.armed');
    default:
      return t('notification.triggered');
  }
}

function getSnapshotText(
  sources: SnapshotSources,
  t: TFunction,
): AlarmSnapshotText {
  const { armState, contact, isSetUp } = sources;
  const stateLabel = t(`states.${armState.state}`);
  const finderTitle = getFinderTitle(contact, t);
  const finderLines = [contact.message, contact.name];
  const showsFinderText = requiresAuthentication(armState);
  return {
    statusChannelName: t('notification.statusChannel'),
    alarmChannelName: t('notification.alarmChannel'),
    notificationTitle: showsFinderText ? finderTitle : stateLabel,
    notificationBody: joinLines([
      ...armState.problems.map(problem => t(`problems.${problem}`)),
      ...(showsFinderText ? finderLines : []),
      getStatusSentence(sources, t),
    ]),
    lockedBootTitle: finderTitle,
    lockedBootBody: joinLines([
      ...finderLines,
      t('notification.unlockToResume'),
    ]),
    statusLabel: isServiceNotRunning(armState)
      ? t('arming.notProtected')
      : stateLabel,
    widgetHint:
      armState.state === 'Disarmed' && isSetUp
        ? t('widget.tapToArm')
        : t('widget.tapToOpen'),
    shortcutLabel: t('widget.armNow'),
  };
}

export function createAlarmSnapshot(
  sources: SnapshotSources,
  t: TFunction,
): AlarmSnapshot {
  const { armState, isSetUp, hasSchedule, isWaitingForCharger } = sources;
  const isDisarmed = armState.state === 'Disarmed';
  const lockedBootSirenMinutes =
    armState.settings.autoStopMinutes ||
    LOCKED_BOOT_SIREN_MINUTES_WITHOUT_AUTO_STOP;
  return {
    state: armState.state,
    isServiceNeeded: !isDisarmed || isWaitingForCharger,
    holdsWakeLock: !isDisarmed,
    acceptsArmRequest: isDisarmed && isSetUp,
    hasSchedule,
    showsOverLockScreen: requiresAuthentication(armState),
    keepsScreenOn: isTriggered(armState),
    consumesVolumeKeys: isSirenAudible(armState),
    isFullBrightness: armState.isStolenNoticeShown,
    lockedBootSirenDurationMs: isTriggered(armState)
      ? lockedBootSirenMinutes * 60_000
      : 0,
    text: getSnapshotText(sources, t),
  };
}

/** Sends a snapshot to the service after every input, and reports a refused start. */
export function createSnapshotOutput(
  context: EngineContext,
  scheduler: Scheduler,
): Effect {
  const { platform, stores, i18n, dispatch } = context;
  // True until the service has accepted the current arming, in this or an earlier process.
  let isArming = stores.armState.getState().state === 'Disarmed';
  let publishCount = 0;

  async function publishSnapshot(): Promise<void> {
    publishCount += 1;
    const publishIndex = publishCount;
    const armState = stores.armState.getState();
    const sources = {
      ...scheduler.getStatus(),
      armState,
      contact: stores.ownerContact.getState(),
      isSetUp: readIsSetUp(stores),
    };
    const snapshot = createAlarmSnapshot(sources, i18n.t);
    // Each input publishes again, so only a change in the service's status is dispatched.
    const wasServiceNotRunning = isServiceNotRunning(armState);
    isArming ||= armState.state === 'Disarmed';
    try {
      await platform.alarmService.applySnapshot(snapshot);
    } catch (error) {
      platform.errorLog.logError('apply snapshot', error);
      if (
        publishIndex === publishCount &&
        snapshot.isServiceNeeded &&
        !wasServiceNotRunning
      ) {
        dispatch({ type: 'serviceRefused', isArming });
      }
      return;
    }
    if (publishIndex === publishCount && armState.state !== 'Disarmed') {
      isArming = false;
      if (wasServiceNotRunning) {
        dispatch({
          type: 'problemChanged',
          problem: 'serviceNotRunning',
          isPresent: false,
        });
      }
    }
  }

  return {
    name: 'snapshot',
    isNeeded: () => true,
    updateEffect() {
      runIsolatedAsync(platform.errorLog, 'publish snapshot', publishSnapshot);
    },
  };
}
