import type { TFunction } from 'i18next';
import type {
  AlarmSnapshot,
  AlarmSnapshotText,
} from '../../platform/AlarmService';
import type { ArmState } from '../../store/armStateStore';
import type { OwnerContact } from '../../store/ownerContactStore';
import { getFinderTitle } from '../finderText';
import type { SchedulerStatus } from '../schedule/scheduler';
import {
  isServiceDown,
  isSirenAudible,
  isTriggered,
  requiresAuthentication,
} from '../statePredicates';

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
    statusLabel: isServiceDown(armState)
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
