import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { LoadingState } from '../../components/LoadingState';
import { screenContentStyle } from '../../components/Screen';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useWallTimeMs } from '../../hooks/useWallTimeMs';
import type { LoggedEvent } from '../../store/schemas/events';
import { CardSegment } from './CardSegment';
import { EventRow } from './EventRow';
import { formatStartDay, formatStartTime } from './eventTimes';
import {
  groupEventsByDay,
  ROW_BATCH_SIZE,
  type DaySection,
} from './groupEventsByDay';

interface EventListProps {
  events: LoggedEvent[];
  /** False while older events are loading. */
  isComplete: boolean;
}

// useWallTimeMs renders the list each minute, which changes no row.
const MemoizedEventRow = memo(EventRow);

export function EventList({
  events,
  isComplete,
}: EventListProps): ReactElement {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const wallTimeMs = useWallTimeMs();
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  const sections = useMemo(
    () =>
      groupEventsByDay(events.slice(0, rowCount), dateFormatter.getDayIndex),
    [dateFormatter, events, rowCount],
  );

  return (
    <SectionList<LoggedEvent, DaySection>
      testID="event-list"
      sections={sections}
      initialNumToRender={20}
      onEndReached={() => setRowCount(rowCount + ROW_BATCH_SIZE)}
      contentContainerStyle={[screenContentStyle, styles.content]}
      renderSectionHeader={({ section }) => (
        <CardSegment position="top">
          <AppText role="heading" variant="heading">
            {formatStartDay(section.data[0], wallTimeMs, dateFormatter, t)}
          </AppText>
        </CardSegment>
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment
          position={index === section.data.length - 1 ? 'bottom' : 'middle'}
        >
          <MemoizedEventRow
            event={item}
            time={formatStartTime(item, dateFormatter)}
          />
        </CardSegment>
      )}
      ListFooterComponent={
        isComplete ? null : <LoadingState label={t('events.loading')} />
      }
    />
  );
}

const styles = StyleSheet.create({ content: { gap: 0 } });
