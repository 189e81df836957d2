import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { NoticeBanner } from '../../components/NoticeBanner';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { hasSirenPlayed, type LoggedEvent } from '../../store/schemas/events';
import type { Tone } from '../../theme/palettes';
import {
  getEventIcon,
  getEventTitle,
  listFailedPhotoLines,
} from './eventPresentation';
import { EventTimeline } from './EventTimeline';
import { formatStartDate } from './eventTimes';
import { InterruptionAdvice } from './InterruptionAdvice';
import { PhotoGrid } from './PhotoGrid';

function getIllustrationTone(event: LoggedEvent): Tone {
  if (event.kind === 'interruption') {
    return 'warning';
  }
  return hasSirenPlayed(event) ? 'danger' : 'accent';
}

/** Opens with the event's photos, or with the illustration when it has none. */
export function EventSummary({ event }: { event: LoggedEvent }): ReactElement {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const headline = (
    <Headline
      title={getEventTitle(event, t)}
      subtitle={formatStartDate(event, dateFormatter)}
    />
  );
  return (
    <>
      {event.kind === 'alarm' && event.photos.length > 0 ? (
        <>
          {headline}
          <PhotoGrid event={event} />
        </>
      ) : (
        <Hero>
          <PhoneIllustration
            icon={getEventIcon(event)}
            tone={getIllustrationTone(event)}
            isProtecting={event.kind === 'alarm'}
          />
          {headline}
        </Hero>
      )}
      {listFailedPhotoLines(event, t).map(line => (
        <NoticeBanner
          key={line}
          icon="camera"
          title={line}
          message={t('photos.failedHint')}
        />
      ))}
      <EventTimeline event={event} />
      {event.kind === 'interruption' && (
        <InterruptionAdvice cause={event.cause} />
      )}
    </>
  );
}
