import type { ReactElement } from 'react';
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
import { getEventPhotos } from '../../store/schemas/events';
import { createEventReport } from './createEventReport';
import { EventSummary } from './EventSummary';
import { useEvent } from './useEvents';

export function EventDetailScreen({
  navigation,
  route,
}: ScreenProps<'EventDetail'>): ReactElement | null {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const { stores } = useServices();
  const event = useEvent(eventId);
  const theftKit = useRecord('theftKit');
  const dateFormatter = useDateFormatter();
  const confirmDeletion = useConfirmDeletion();
  const { isSharing, shareContent } = useShareSheet();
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
        await stores.events.deleteEvent(eventId);
        navigation.popTo('Events');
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
            shareContent(createEventReport(event, theftKit, t, dateFormatter))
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
