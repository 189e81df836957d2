import type { DateFormatter } from '../../i18n/dateFormatter';
import type { LoggedEvent } from '../../store/schemas/events';

/** The list takes this many more rows each time that the owner nears its end. */
export const ROW_BATCH_SIZE = 100;

/** Consecutive events of one local day, in the shape of a `SectionList` section. */
export interface DaySection {
  key: string;
  dayIndex: number;
  data: LoggedEvent[];
}

/** Keeps the order of `events`. After a clock change, a day can therefore have several sections. */
export function groupEventsByDay(
  events: readonly LoggedEvent[],
  getDayIndex: DateFormatter['getDayIndex'],
): DaySection[] {
  const sections: DaySection[] = [];
  let section: DaySection | undefined;
  for (const event of events) {
    const dayIndex = getDayIndex(event.startedAt, event.utcOffsetMs);
    if (section?.dayIndex !== dayIndex) {
      section = { key: event.id, dayIndex, data: [] };
      sections.push(section);
    }
    section.data.push(event);
  }
  return sections;
}
