import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useConfirmDeletion } from '../../hooks/useConfirmDeletion';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRecord } from '../../hooks/useRecord';
import { useShareSheet } from '../../hooks/useShareSheet';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { getEventPhotos, isUnseenAlarm } from '../../store/schemas/events';
import { listIdentityLines } from '../theftKit/sharedText';
import { createEventReport } from './createEventReport';
import { EventSummary } from './EventSummary';
import { useEvent, useEventDeletion } from './useEvents';

export function EventDetailScreen({
  navigation,
  route,
}: ScreenProps<'EventDetail'>): ReactElement | null {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  const { events } = services.stores;
  const event = useEvent(eventId);
  const theftKit = useRecord('theftKit');
  const dateFormatter = useDateFormatter();
  const confirmDeletion = useConfirmDeletion();
  const { isSharing, shareContent } = useShareSheet();
  const runDeletion = useEventDeletion();
  const isUnseen = event !== undefined && isUnseenAlarm(event);

  useEffect(() => {
    if (isUnseen) {
      events.updateAlarm(eventId, { isSeen: true });
    }
  }, [eventId, events, isUnseen]);

  if (!event) {
    return null;
  }
  const photoCount = getEventPhotos(event).length;

  function requestDeletion(): void {
    confirmDeletion({
      title: t('events.confirmDelete'),
      message:
        photoCount > 0
          ? t('events.deletesPhotos', { count: photoCount })
          : undefined,
      async onConfirm() {
        await runDeletion(() => events.deleteEvent(eventId));
        navigation.goBack();
      },
    });
  }

  const deleteButton = (
    <IconButton
      icon="trash-can"
      color="dangerText"
      label={t('events.delete')}
      onPress={requestDeletion}
    />
  );
  return (
    <Screen
      header={<ScreenHeader action={deleteButton} />}
      footer={
        <Button
          icon="share-nodes"
          label={t('events.share')}
          isLoading={isSharing}
          onPress={() =>
            shareContent(
              createEventReport(
                event,
                listIdentityLines(services, t),
                t,
                dateFormatter,
              ),
            )
          }
        />
      }
    >
      <EventSummary event={event} />
      {theftKit.imei1 === null && theftKit.imei2 === null && (
        <NoticeBanner
          icon="barcode"
          title={t('events.addImei.title')}
          message={t('events.addImei.message')}
          onPress={() => navigation.navigate('TheftKit')}
        />
      )}
    </Screen>
  );
}
