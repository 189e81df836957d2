import { z } from 'zod';
import { loggedEventSchema, type LoggedEvent } from './schemas/events';
import { readRecord, writeRecord, type StorageServices } from './storedRecord';

const PAGE_RECORD = {
  schema: z.object({ events: z.array(loggedEventSchema).default([]) }),
};
const INDEX_KEY = 'events';
const INDEX_RECORD = {
  schema: z.object({ lastPageIndex: z.int().nonnegative().default(0) }),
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
    const { lastPageIndex } = readRecord(services, INDEX_KEY, INDEX_RECORD);
    let pageIndex = hasPage(lastPageIndex) ? lastPageIndex : 0;
    while (hasPage(pageIndex + 1)) {
      pageIndex += 1;
    }
    return pageIndex;
  }

  function readPage(pageIndex: number): LoggedEvent[] {
    const events =
      pageCache.get(pageIndex) ??
      readRecord(services, getPageKey(pageIndex), PAGE_RECORD).events;
    pageCache.set(pageIndex, events);
    return events;
  }

  function writePage(pageIndex: number, events: LoggedEvent[]): void {
    writeRecord(services, getPageKey(pageIndex), PAGE_RECORD, { events });
    pageCache.set(pageIndex, events);
  }

  function appendPage(events: LoggedEvent[]): void {
    const lastPageIndex = findLastPageIndex() + 1;
    writeRecord(services, INDEX_KEY, INDEX_RECORD, { lastPageIndex });
    writePage(lastPageIndex, events);
  }

  return { findLastPageIndex, readPage, writePage, appendPage };
}
