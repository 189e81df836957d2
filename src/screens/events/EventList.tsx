import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { screenContentStyle } from '../../components/Screen';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useWallTimeMs } from '../../hooks/useWallTimeMs';
import type { LoggedEvent } from '../../store/schemas/events';
import { CardSegment } from './CardSegment';
import { EventRow } from './EventRow';
import { groupEventsByDay, type DaySection } from './groupEventsByDay';

interface EventListProps {
  events: LoggedEvent[];
}

// useWallTimeMs renders the list each minute, which changes no row.
const MemoizedEventRow = memo(EventRow);

/** Spanish, French and Portuguese dates start in lowercase. */
function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function EventList({ events }: EventListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, getDayIndex } = useDateFormatter();
  const currentDayIndex = getDayIndex(useWallTimeMs());
  const sections = useMemo(
    () => groupEventsByDay(events, getDayIndex),
    [events, getDayIndex],
  );

  function getDayTitle({ dayIndex, data }: DaySection): string {
    switch (currentDayIndex - dayIndex) {
      case 0:
        return t('events.today');
      case 1:
        return t('events.yesterday');
      default:
        return capitalizeFirstLetter(formatDate(data[0].startedAt));
    }
  }

  return (
    <SectionList<LoggedEvent, DaySection>
      sections={sections}
      initialNumToRender={20}
      contentContainerStyle={[screenContentStyle, styles.content]}
      renderSectionHeader={({ section }) => (
        <CardSegment position="top">
          <AppText role="heading" variant="heading">
            {getDayTitle(section)}
          </AppText>
        </CardSegment>
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment
          position={index === section.data.length - 1 ? 'bottom' : 'middle'}
        >
          <MemoizedEventRow event={item} time={formatTime(item.startedAt)} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: 0 } });
