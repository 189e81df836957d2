import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PillSelector } from '../../components/PillSelector';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { hasSirenPlayed, type LoggedEvent } from '../../store/schemas/events';
import { spacing } from '../../theme/metrics';
import { DeleteEventsButton } from './DeleteEventsButton';
import { EventList } from './EventList';

type Filter = 'all' | 'rang';

const NO_EVENTS: LoggedEvent[] = [];

export function EventsScreen({
  navigation,
}: ScreenProps<'Events'>): ReactElement {
  const { t } = useTranslation();
  const eventStore = useServices().stores.events;
  const events = useStore(eventStore, state => state.events ?? NO_EVENTS);
  const isComplete = useStore(eventStore, state => state.isComplete);
  const [filter, setFilter] = useState<Filter>('all');
  const rangEvents = useMemo(() => events.filter(hasSirenPlayed), [events]);
  const filteredEvents = filter === 'rang' ? rangEvents : events;

  // A layout effect puts the first rows in the first frame.
  useLayoutEffect(() => eventStore.startLoading(), [eventStore]);
  // The rows keep their "New" badge until the screen closes.
  useEffect(() => () => eventStore.markLoadedAlarmsSeen(), [eventStore]);

  if (isComplete && events.length === 0) {
    return (
      <Screen header={<ScreenHeader title={t('events.title')} />}>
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
      </Screen>
    );
  }

  const rangLabel = t('events.filters.rang');
  const isFilterEmpty = isComplete && filteredEvents.length === 0;
  const header = (
    <View style={styles.header}>
      <ScreenHeader
        title={t('events.title')}
        action={isComplete && <DeleteEventsButton events={events} />}
      />
      <PillSelector<Filter>
        label={t('events.filters.label')}
        options={[
          { value: 'all', label: t('events.filters.all') },
          {
            value: 'rang',
            label: isComplete
              ? `${rangLabel} · ${rangEvents.length}`
              : rangLabel,
          },
        ]}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );
  return (
    <Screen header={header} isScrollable={isFilterEmpty}>
      {isFilterEmpty ? (
        <EmptyState
          icon="bell-slash"
          title={t('events.noneRang.title')}
          message={t('events.noneRang.message')}
          action={
            <Button
              variant="secondary"
              label={t('events.noneRang.action')}
              onPress={() => setFilter('all')}
            />
          }
        />
      ) : (
        <EventList
          key={filter}
          events={filteredEvents}
          isComplete={isComplete}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
