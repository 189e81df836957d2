import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { getEventPhotos, type LoggedEvent } from '../../store/schemas/events';
import { spacing } from '../../theme/metrics';
import {
  getEventIcon,
  getEventTitle,
  getEventTone,
  listEventDetails,
} from './eventPresentation';
import { InterruptionAdvice } from './InterruptionAdvice';
import { PhotoGrid } from './PhotoGrid';

export function EventSummary({ event }: { event: LoggedEvent }): ReactElement {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const photos = getEventPhotos(event);
  return (
    <>
      <View style={styles.heading}>
        <IconBadge
          icon={getEventIcon(event)}
          tone={getEventTone(event)}
          size={64}
        />
        <View>
          <AppText role="heading" variant="title" isCentered>
            {getEventTitle(event, t)}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {dateFormatter.formatDate(event.startedAt)}
          </AppText>
        </View>
      </View>
      {photos.length > 0 && (
        <Card title={t('photos.title')}>
          <PhotoGrid photos={photos} />
        </Card>
      )}
      <Card title={t('events.details.title')}>
        {listEventDetails(event, t, dateFormatter).map(
          ({ icon, label, value }) => (
            <ListRow key={label} icon={icon} title={value} subtitle={label} />
          ),
        )}
      </Card>
      {event.kind === 'interruption' && (
        <InterruptionAdvice cause={event.cause} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingBottom: spacing.sm },
});
