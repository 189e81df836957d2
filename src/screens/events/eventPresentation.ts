import type { TFunction } from 'i18next';
import type { IconName } from '../../components/Icon';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import {
  hasSirenPlayed,
  type AlarmEvent,
  type Interruption,
  type LoggedEvent,
} from '../../store/schemas/events';
import type { ColorToken } from '../../theme/palettes';
import { formatDuration } from './formatDuration';

type EventCause = AlarmEvent['trigger'] | Interruption['cause'];

const CAUSE_ICONS: Record<EventCause, IconName> = {
  ...TRIGGER_ICONS,
  wrongPin: 'key',
  phoneRestarted: 'arrows-rotate',
  appUpdated: 'download',
  serviceRefused: 'circle-pause',
  appStopped: 'circle-pause',
  sensorStalled: 'wave-square',
};

function getEventCause(event: LoggedEvent): EventCause {
  return event.kind === 'alarm' ? event.trigger : event.cause;
}

export function getEventTitle(event: LoggedEvent, t: TFunction): string {
  return t(`events.causes.${getEventCause(event)}`);
}

export function getEventIcon(event: LoggedEvent): IconName {
  return CAUSE_ICONS[getEventCause(event)];
}

/** Red marks only an alarm that rang. The owner's own stops are gray. */
export function getEventColor(event: LoggedEvent): ColorToken {
  if (event.kind === 'interruption') {
    return 'warningText';
  }
  return hasSirenPlayed(event) ? 'dangerText' : 'textSecondary';
}

/** "Stopped with PIN" or "Unprotected for 4 minutes". */
export function describeOutcome(event: LoggedEvent, t: TFunction): string {
  if (event.kind === 'alarm') {
    return t(`events.outcomes.${event.outcome}`);
  }
  return event.durationMs === null
    ? t('events.unprotectedForUnknownTime')
    : t('events.unprotectedFor', {
        duration: formatDuration(event.durationMs, t),
      });
}

/** "Rang for 1 minute", of an alarm that rang. */
export function describeSiren(
  { sirenDurationMs }: AlarmEvent,
  t: TFunction,
): string {
  return sirenDurationMs === null
    ? t('events.timeline.rang')
    : t('events.rangFor', { duration: formatDuration(sirenDurationMs, t) });
}

/** One line, or none without a wrong PIN. */
export function listWrongPinLines(event: LoggedEvent, t: TFunction): string[] {
  return event.kind === 'alarm' && event.wrongPins > 0
    ? [t('pin.wrongCount', { count: event.wrongPins })]
    : [];
}

/** One line, or none when no capture failed. */
export function listFailedPhotoLines(
  event: LoggedEvent,
  t: TFunction,
): string[] {
  return event.kind === 'alarm' && event.failedPhotoCount > 0
    ? [t('photos.failedCount', { count: event.failedPhotoCount })]
    : [];
}
