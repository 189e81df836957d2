import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { LinkRow } from '../../components/LinkRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import {
  hasSirenPlayed,
  type Interruption,
  type LoggedEvent,
} from '../../store/schemas/events';
import { spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import {
  getEventIcon,
  getEventTitle,
  listFailedPhotoLines,
} from './eventPresentation';
import { EventTimeline } from './EventTimeline';
import { formatStartDate } from './eventTimes';
import { PhotoGrid } from './PhotoGrid';

function getIllustrationTone(event: LoggedEvent): Tone {
  if (event.kind === 'interruption') {
    return 'warning';
  }
  return hasSirenPlayed(event) ? 'danger' : 'accent';
}

function InterruptionAdvice({
  cause,
}: Pick<Interruption, 'cause'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeName = cause === 'phoneRestarted' ? 'PowerOffGuide' : 'Checklist';
  return (
    <Card>
      <AppText style={styles.explanation}>
        {t(`events.explanations.${cause}`)}
      </AppText>
      {cause !== 'appUpdated' && (
        <LinkRow
          icon="shield-halved"
          title={t('events.preventAgain')}
          onPress={() => navigation.navigate(routeName)}
        />
      )}
    </Card>
  );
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

const styles = StyleSheet.create({ explanation: { padding: spacing.sm } });
