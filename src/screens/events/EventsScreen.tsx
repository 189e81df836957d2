import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { EventList } from './EventList';
import { useEvents } from './useEvents';

export function EventsScreen({
  navigation,
}: ScreenProps<'Events'>): ReactElement {
  const { t } = useTranslation();
  const events = useEvents();
  const isEmpty = events?.length === 0;
  return (
    <Screen
      header={<ScreenHeader title={t('events.title')} />}
      isScrollable={isEmpty}
    >
      {events === null && <LoadingState label={t('events.loading')} />}
      {isEmpty && (
        <EmptyState
          icon="clock-rotate-left"
          title={t('events.empty.title')}
          message={t('events.empty.message')}
          action={
            <Button
              variant="secondary"
              label={t('events.empty.action')}
              onPress={navigation.popToTop}
            />
          }
        />
      )}
      {events !== null && !isEmpty && <EventList events={events} />}
    </Screen>
  );
}
