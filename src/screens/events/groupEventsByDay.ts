import type { LoggedEvent } from '../../store/schemas/events';

/** The events of one local day, in the shape of a `SectionList` section. */
export interface DaySection {
  key: string;
  dayIndex: number;
  data: LoggedEvent[];
}

/** Splits `events`, which must be sorted by `startedAt`, in one pass that keeps their order. */
export function groupEventsByDay(
  events: readonly LoggedEvent[],
  getDayIndex: (wallTimeMs: number) => number,
): DaySection[] {
  const sections: DaySection[] = [];
  let section: DaySection | undefined;
  for (const event of events) {
    const dayIndex = getDayIndex(event.startedAt);
    if (section?.dayIndex !== dayIndex) {
      section = { key: String(dayIndex), dayIndex, data: [] };
      sections.push(section);
    }
    section.data.push(event);
  }
  return sections;
}
