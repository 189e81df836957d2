import { z } from 'zod';
import { loggedEventSchema, type LoggedEvent } from './eventSchema';
import { readRecord, writeRecord, type StorageServices } from './storedRecord';

const pageSchema = z.object({ events: z.array(loggedEventSchema) });

const INDEX_RECORD = {
  key: 'events',
  schema: z.object({ lastPageIndex: z.int().nonnegative() }),
  defaults: { lastPageIndex: 0 },
};

/** The event list as consecutive records, oldest first. An emptied page stays in storage. */
interface EventPages {
  findLastPageIndex(): number;
  readPage(pageIndex: number): LoggedEvent[];
  writePage(pageIndex: number, events: LoggedEvent[]): void;
  appendPage(events: LoggedEvent[]): void;
}

function getPageKey(pageIndex: number): string {
  return `events.page.${pageIndex}`;
}

export function createEventPages(services: StorageServices): EventPages {
  const pageCache = new Map<number, LoggedEvent[]>();

  function hasPage(pageIndex: number): boolean {
    return services.storage.getString(getPageKey(pageIndex)) !== undefined;
  }

  function findLastPageIndex(): number {
    // The stored index only shortens the search, so a damaged one hides no page.
    const { lastPageIndex } = readRecord(services, INDEX_RECORD);
    let pageIndex = hasPage(lastPageIndex) ? lastPageIndex : 0;
    while (hasPage(pageIndex + 1)) {
      pageIndex += 1;
    }
    return pageIndex;
  }

  function readPage(pageIndex: number): LoggedEvent[] {
    const events =
      pageCache.get(pageIndex) ??
      readRecord(services, {
        key: getPageKey(pageIndex),
        schema: pageSchema,
        defaults: { events: [] },
      }).events;
    pageCache.set(pageIndex, events);
    return events;
  }

  function writePage(pageIndex: number, events: LoggedEvent[]): void {
    writeRecord(services, getPageKey(pageIndex), { events });
    pageCache.set(pageIndex, events);
  }

  function appendPage(events: LoggedEvent[]): void {
    const lastPageIndex = findLastPageIndex() + 1;
    writeRecord(services, INDEX_RECORD.key, { lastPageIndex });
    writePage(lastPageIndex, events);
  }

  return { findLastPageIndex, readPage, writePage, appendPage };
}
