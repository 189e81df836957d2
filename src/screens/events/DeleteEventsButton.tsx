import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowDialog } from '../../components/DialogProvider';
import { IconButton } from '../../components/IconButton';
import { useConfirmDeletion } from '../../hooks/useConfirmDeletion';
import { useServices } from '../../services/ServicesContext';
import { isOwnStop, type LoggedEvent } from '../../store/schemas/events';
import { useEventDeletion } from './useEvents';

/** Deletes the owner's own stops or everything. `events` must be the complete list. */
export function DeleteEventsButton({
  events,
}: {
  events: LoggedEvent[];
}): ReactElement {
  const { t } = useTranslation();
  const { deleteAllEvents, deleteOwnStops } = useServices().stores.events;
  const showDialog = useShowDialog();
  const confirmDeletion = useConfirmDeletion();
  const runDeletion = useEventDeletion();
  const failureMessage = t('events.bulkDeletion.failed');

  function confirmAll(): void {
    confirmDeletion({
      title: t('events.bulkDeletion.confirmAll'),
      message: t('events.bulkDeletion.allMessage'),
      failureMessage,
      onConfirm: () => runDeletion(deleteAllEvents),
    });
  }

  function confirmOwnStops(count: number): void {
    confirmDeletion({
      title: t('events.bulkDeletion.confirmOwnStops', { count }),
      failureMessage,
      onConfirm: deleteOwnStops,
    });
  }

  function chooseEvents(): void {
    const ownStopCount = events.filter(isOwnStop).length;
    if (ownStopCount === 0) {
      confirmAll();
      return;
    }
    showDialog({
      title: t('events.bulkDeletion.title'),
      message: t('events.bulkDeletion.message'),
      actions: [
        {
          label: t('events.bulkDeletion.ownStops'),
          variant: 'dangerOutline',
          onPress: () => confirmOwnStops(ownStopCount),
        },
        {
          label: t('events.bulkDeletion.all'),
          variant: 'dangerOutline',
          onPress: confirmAll,
        },
      ],
    });
  }

  return (
    <IconButton
      icon="trash-can"
      label={t('events.bulkDeletion.title')}
      onPress={chooseEvents}
    />
  );
}
