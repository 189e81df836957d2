import type { TFunction } from 'i18next';
import type { IconName } from '../../components/Icon';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import type { DateFormatter } from '../../i18n/dateFormatter';
import type {
  AlarmEvent,
  Interruption,
  LoggedEvent,
} from '../../store/schemas/events';
import type { Tone } from '../../theme/palettes';
import { formatDuration } from './formatDuration';

type EventCause = AlarmEvent['trigger'] | Interruption['cause'];

const CAUSE_ICONS: Record<EventCause, IconName> = {
  ...TRIGGER_ICONS,
  wrongPin: 'key',
  phoneRestarted: 'power-off',
  appUpdated: 'arrows-rotate',
  serviceRefused: 'circle-pause',
  appStopped: 'circle-pause',
  sensorStalled: 'wave-square',
};

interface EventDetail {
  icon: IconName;
  label: string;
  value: string;
}

function getEventCause(event: LoggedEvent): EventCause {
  return event.kind === 'alarm' ? event.trigger : event.cause;
}

export function getEventTitle(event: LoggedEvent, t: TFunction): string {
  return t(`events.causes.${getEventCause(event)}`);
}

export function getEventIcon(event: LoggedEvent): IconName {
  return CAUSE_ICONS[getEventCause(event)];
}

/** `danger` means that the siren sounded. */
export function getEventTone(event: LoggedEvent): Tone {
  if (event.kind === 'interruption') {
    return 'warning';
  }
  return event.outcome === 'OwnerGrace' ? 'accent' : 'danger';
}

/** The facts that the detail screen and the police report both list. */
export function listEventDetails(
  event: LoggedEvent,
  t: TFunction,
  { formatTime }: DateFormatter,
): EventDetail[] {
  const durationMs =
    event.kind === 'alarm'
      ? event.endedAt - event.startedAt
      : (event.durationMs ?? 0);
  const timingDetails: EventDetail[] = [
    {
      icon: 'clock',
      label: t('events.details.started'),
      value: formatTime(event.startedAt),
    },
    {
      icon: 'hourglass-half',
      label: t('events.details.duration'),
      value: formatDuration(durationMs, t),
    },
  ];
  if (event.kind === 'interruption') {
    return timingDetails;
  }
  return [
    ...timingDetails,
    {
      icon: 'bell-slash',
      label: t('events.details.outcome'),
      value: t(`events.outcomes.${event.outcome}`),
    },
    {
      icon: 'key',
      label: t('events.details.wrongPins'),
      value: String(event.wrongPins),
    },
  ];
}
