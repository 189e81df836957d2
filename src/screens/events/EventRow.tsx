import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/LinkRow';
import { ListRow } from '../../components/ListRow';
import { getEventPhotos, type LoggedEvent } from '../../store/schemas/events';
import { getEventTitle, getEventTone } from './eventPresentation';
import { formatDuration } from './formatDuration';
import { ThumbnailStrip } from './ThumbnailStrip';

interface EventRowProps {
  event: LoggedEvent;
  /** The formatted start time. The list owns the formatter, which is costly to create. */
  time: string;
}

function getSubtitle({ event, time }: EventRowProps, t: TFunction): string {
  if (event.kind === 'interruption') {
    const duration = formatDuration(event.durationMs ?? 0, t);
    return `${time} · ${t('events.unprotectedFor', { duration })}`;
  }
  const summary = `${time} · ${t(`events.outcomes.${event.outcome}`)}`;
  return event.wrongPins === 0
    ? summary
    : `${summary}\n${t('pin.wrongCount', { count: event.wrongPins })}`;
}

export function EventRow({ event, time }: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = getEventPhotos(event);
  const rowProps = {
    title: getEventTitle(event, t),
    subtitle: getSubtitle({ event, time }, t),
    accentBarTone: getEventTone(event),
    onPress: () => navigation.navigate('EventDetail', { eventId: event.id }),
  };
  if (photos.length === 0) {
    return <LinkRow {...rowProps} />;
  }
  const photoCount = t('photos.count', { count: photos.length });
  return (
    <ListRow
      {...rowProps}
      aria-label={[rowProps.title, rowProps.subtitle, photoCount].join('\n')}
      trailing={<ThumbnailStrip photos={photos} />}
    />
  );
}
