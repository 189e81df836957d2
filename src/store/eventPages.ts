import { z } from 'zod';
import { runIsolated } from '../async/runIsolated';
import { isUnseenAlarm, loggedEventSchema } from './schemas/events';
import { readRecord, writeRecord, type StorageServices } from './storedRecord';
import type { WriteQueue } from './writeQueue';

export const PAGE_KEY_PREFIX = 'events.page.';
const INDEX_KEY = 'events';

const PAGE_RECORD = {
  schema: z.object({
    /** Oldest first. */
    events: z.array(loggedEventSchema).default([]),
    /** The files of deleted photos. One write removes a photo and lists its file here. */
    obsoleteFilePaths: z.array(z.string()).default([]),
  }),
};

type EventPage = z.infer<typeof PAGE_RECORD.schema>;

const pageIndexesSchema = z.array(z.int().nonnegative()).default([]);

/** Lists the pages for which each flag holds, so that finding them reads no other page. */
const INDEX_RECORD = {
  schema: z.object({
    hasUnseenAlarm: pageIndexesSchema,
    hasObsoleteFile: pageIndexesSchema,
  }),
};

type PageFlag = keyof typeof INDEX_RECORD.schema.shape;

const PAGE_FLAGS = INDEX_RECORD.schema.keyof().options;

function hasFlag(page: EventPage, flag: PageFlag): boolean {
  return flag === 'hasUnseenAlarm'
    ? page.events.some(isUnseenAlarm)
    : page.obsoleteFilePaths.length > 0;
}

/** The event list as numbered records. Each is parsed on first use, and an empty one is not stored. */
export interface EventPages {
  /** Newest first. */
  listPageIndexes(): number[];
  readPage(pageIndex: number): EventPage;
  /** Returns the index of the page that holds `eventId`. It parses no page that lacks the ID. */
  findEventPage(eventId: string): number | undefined;
  /** Returns the indexes of the pages for which `flag` holds. It parses them as they are iterated. */
  findFlaggedPages(flag: PageFlag): Generator<number>;
  /** When the write fails, it throws and changes nothing. */
  savePage(pageIndex: number, changes: Partial<EventPage>): void;
  /** The page changes at once, and a failed write is retried as `writeKey`. */
  savePageWithRetry(
    pageIndex: number,
    changes: Partial<EventPage>,
    writeKey: string,
  ): void;
}

export function createEventPages(
  services: StorageServices,
  writeQueue: WriteQueue,
): EventPages {
  const { storage, errorLog } = services;
  const pageCache = new Map<number, EventPage>();
  let flagIndex = readRecord(services, INDEX_KEY, INDEX_RECORD);
  let pageIndexes: number[] | undefined;

  function listPageIndexes(): number[] {
    pageIndexes ??= storage
      .listKeys()
      .filter(key => key.startsWith(PAGE_KEY_PREFIX))
      .map(key => Number(key.slice(PAGE_KEY_PREFIX.length)))
      // A backup key has a suffix after the number.
      .filter(Number.isInteger)
      .sort((first, second) => second - first);
    return pageIndexes;
  }

  function readPage(pageIndex: number): EventPage {
    const page =
      pageCache.get(pageIndex) ??
      readRecord(services, PAGE_KEY_PREFIX + pageIndex, PAGE_RECORD);
    pageCache.set(pageIndex, page);
    return page;
  }

  function cachePage(pageIndex: number, page: EventPage): void {
    pageCache.set(pageIndex, page);
    if (!listPageIndexes().includes(pageIndex)) {
      pageIndexes = [pageIndex, ...listPageIndexes()];
    }
  }

  function setFlag(flag: PageFlag, pageIndex: number, isSet: boolean): void {
    if (flagIndex[flag].includes(pageIndex) === isSet) {
      return;
    }
    const others = flagIndex[flag].filter(index => index !== pageIndex);
    const next = {
      ...flagIndex,
      [flag]: isSet ? [...others, pageIndex] : others,
    };
    writeRecord(services, INDEX_KEY, INDEX_RECORD, next);
    flagIndex = next;
  }

  /** Flags are set before the write and cleared after it, so a process death leaves none missing. */
  function writePage(pageIndex: number, page: EventPage): void {
    const key = PAGE_KEY_PREFIX + pageIndex;
    const flags = PAGE_FLAGS.filter(flag => hasFlag(page, flag));
    flags.forEach(flag => setFlag(flag, pageIndex, true));
    if (page.events.length > 0 || page.obsoleteFilePaths.length > 0) {
      writeRecord(services, key, PAGE_RECORD, page);
    } else {
      storage.deleteKey(key);
    }
    runIsolated(errorLog, `clear flags of ${key}`, () =>
      PAGE_FLAGS.forEach(flag =>
        setFlag(flag, pageIndex, flags.includes(flag)),
      ),
    );
  }

  return {
    listPageIndexes,
    readPage,
    findEventPage(eventId) {
      const hasEvent = (pageIndex: number): boolean =>
        readPage(pageIndex).events.some(({ id }) => id === eventId);
      return (
        [...pageCache.keys()].find(hasEvent) ??
        listPageIndexes().find(
          pageIndex =>
            storage.getString(PAGE_KEY_PREFIX + pageIndex)?.includes(eventId) &&
            hasEvent(pageIndex),
        )
      );
    },
    *findFlaggedPages(flag) {
      // A cached page can be ahead of the index while its write is being retried.
      for (const pageIndex of new Set([
        ...flagIndex[flag],
        ...pageCache.keys(),
      ])) {
        if (hasFlag(readPage(pageIndex), flag)) {
          yield pageIndex;
        }
      }
    },
    savePage(pageIndex, changes) {
      const page = { ...readPage(pageIndex), ...changes };
      writePage(pageIndex, page);
      cachePage(pageIndex, page);
    },
    savePageWithRetry(pageIndex, changes, writeKey) {
      cachePage(pageIndex, { ...readPage(pageIndex), ...changes });
      writeQueue.queueWrite(writeKey, () =>
        writePage(pageIndex, readPage(pageIndex)),
      );
    },
  };
}
