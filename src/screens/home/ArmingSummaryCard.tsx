import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AlarmSummaryCard } from '../../components/AlarmSummaryCard';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRecord } from '../../hooks/useRecord';
import { useWallTimeMs } from '../../hooks/useWallTimeMs';
import { useServices } from '../../services/ServicesContext';
import { getEventPhotos } from '../../store/schemas/events';
import {
  describeOutcome,
  describeSiren,
  getEventTitle,
  listFailedPhotoLines,
  listWrongPinLines,
} from '../events/eventPresentation';
import {
  countDaysSince,
  formatStartDay,
  formatStartTime,
} from '../events/eventTimes';
import { formatDuration } from '../events/formatDuration';
import { useEvent } from '../events/useEvents';
import { Thumbnail } from '../photos/Thumbnail';
import { DismissibleNotice } from './DismissibleNotice';

interface EventCardProps {
  eventId: string;
  onDismiss(): void;
}

function EventCard({
  eventId,
  onDismiss,
}: EventCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dateFormatter = useDateFormatter();
  const wallTimeMs = useWallTimeMs();
  const event = useEvent(eventId);
  if (!event) {
    return null;
  }
  const isAlarm = event.kind === 'alarm';
  const isToday = countDaysSince(event, wallTimeMs, dateFormatter) === 0;
  const duration = isAlarm
    ? describeSiren(event, t)
    : describeOutcome(event, t);
  const photo = getEventPhotos(event).at(0);
  return (
    <AlarmSummaryCard
      caption={t('home.summary.caption')}
      title={
        isAlarm
          ? t(`home.summary.titles.${event.trigger}`)
          : getEventTitle(event, t)
      }
      tone={isAlarm ? 'danger' : 'warning'}
      detailLines={[
        ...(isToday
          ? []
          : [formatStartDay(event, wallTimeMs, dateFormatter, t)]),
        `${formatStartTime(event, dateFormatter)} · ${duration}`,
        ...listWrongPinLines(event, t),
        ...listFailedPhotoLines(event, t),
      ]}
      thumbnail={
        photo && (
          <Thumbnail filePath={photo.filePath} style={styles.thumbnail} />
        )
      }
      onPress={() => navigate('EventDetail', { eventId })}
      onDismiss={onDismiss}
    />
  );
}

/** "While you were away": the most serious thing that happened during the latest arming. */
export function ArmingSummaryCard(): ReactElement | null {
  const { t } = useTranslation();
  const { armingSummary } = useServices().stores;
  const { isVisible, eventId, protectedMs } = useRecord('armingSummary');
  const dismissSummary = (): void =>
    armingSummary.saveWithRetry({ isVisible: false });
  if (!isVisible) {
    return null;
  }
  if (eventId !== null) {
    return <EventCard eventId={eventId} onDismiss={dismissSummary} />;
  }
  return protectedMs > 0 ? (
    <DismissibleNotice
      tone="accent"
      icon="circle-check"
      title={t('home.summary.noAlarm')}
      message={t('home.summary.protectedFor', {
        duration: formatDuration(protectedMs, t),
      })}
      onDismiss={dismissSummary}
    />
  ) : (
    <DismissibleNotice
      tone="warning"
      icon="hourglass-half"
      title={t('home.summary.neverProtected')}
      message={t('home.summary.neverProtectedHint')}
      onDismiss={dismissSummary}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { flex: 1 } });
