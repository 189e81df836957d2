import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlatformServices } from '../platform/PlatformServices';
import type { CancelTimer } from '../platform/time';
import { createEventDeletion, type EventDeletion } from './eventDeletion';
import { createEventPages } from './eventPages';
import {
  isUnseenAlarm,
  type AlarmEvent,
  type LoggedEvent,
} from './schemas/events';
import type { StorageServices } from './storedRecord';
import type { WriteQueue } from './writeQueue';

/** Logging an event rewrites one page, so its cost does not grow with the history. */
export const EVENT_PAGE_SIZE = 25;
/** The pages that `startLoading` parses before it yields the thread. */
export const LOAD_BATCH_PAGE_COUNT = 4;

export type EventStoreServices = StorageServices &
  Pick<PlatformServices, 'fileStorage' | 'clock'>;

interface EventListState {
  /** Newest first, in the order in which they started whatever the clock said. Null until a load starts. */
  events: LoggedEvent[] | null;
  /** False while `events` lacks the older pages. */
  isComplete: boolean;
}

/** Every change notifies the subscribers, also one to an event that is not in `events`. */
export interface EventStore
  extends Omit<StoreApi<EventListState>, 'setState'>, EventDeletion {
  /** Loads every page, and blocks the thread meanwhile. */
  loadEvents(): void;
  /** Loads the newest pages now, and the others in batches until it is canceled. */
  startLoading(): CancelTimer;
  findEvent(eventId: string): LoggedEvent | undefined;
  hasUnseenAlarm(): boolean;
  /** Adds `event`, or replaces it when it was logged recently. When the write fails, it throws. */
  saveEvent(event: LoggedEvent): void;
  /** As `saveEvent`, but the list changes at once and a failed write is retried. */
  saveWithRetry(event: LoggedEvent): void;
  /** Retries a failed write. */
  updateAlarm(eventId: string, changes: Partial<AlarmEvent>): void;
  /** Marks the alarms in `events` as seen, and retries a failed write. */
  markLoadedAlarmsSeen(): void;
}

export function createEventStore(
  services: EventStoreServices,
  writeQueue: WriteQueue,
): EventStore {
  const pages = createEventPages(services, writeQueue);
  const { setState, ...store } = createStore<EventListState>(() => ({
    events: null,
    isComplete: false,
  }));
  /** Null until a load starts. */
  let oldestLoadedPageIndex: number | null = null;

  function readEvents(pageIndex: number): LoggedEvent[] {
    return pages.readPage(pageIndex).events;
  }

  function listLoadedPages(): number[] {
    return pages
      .listPageIndexes()
      .filter(pageIndex => pageIndex >= (oldestLoadedPageIndex ?? Infinity));
  }

  function publishEvents(): void {
    setState({
      events:
        oldestLoadedPageIndex === null
          ? null
          : listLoadedPages().reverse().flatMap(readEvents).reverse(),
      isComplete: oldestLoadedPageIndex === 0,
    });
  }

  function loadPagesFrom(pageIndex: number): void {
    oldestLoadedPageIndex = pageIndex;
    publishEvents();
  }

  function startLoading(): CancelTimer {
    let cancelTimer: CancelTimer | undefined;
    function loadBatch(pageIndexes: number[]): void {
      const batch = pageIndexes.slice(0, LOAD_BATCH_PAGE_COUNT);
      const remaining = pageIndexes.slice(LOAD_BATCH_PAGE_COUNT);
      batch.forEach(readEvents);
      if (remaining.length === 0) {
        loadPagesFrom(0);
        return;
      }
      // The batches between the first and the last are not published, to spare a render each.
      if (oldestLoadedPageIndex === null) {
        loadPagesFrom(Math.min(...batch));
      }
      cancelTimer = services.clock.startTimer(0, () => loadBatch(remaining));
    }
    if (!store.getState().isComplete) {
      loadBatch(pages.listPageIndexes());
    }
    return () => cancelTimer?.();
  }

  /**
   * Returns the page that receives `event`, with its new content. An alarm is
   * logged when it ends, so it goes before the interruptions that it contains.
   */
  function insertEvent(event: LoggedEvent): [number, LoggedEvent[]] {
    const isDuringEvent = (other: LoggedEvent): boolean =>
      other.kind === 'interruption' && other.alarmId === event.id;
    const isAnchor = (other: LoggedEvent): boolean =>
      other.id === event.id || isDuringEvent(other);
    const pageIndexes = pages.listPageIndexes();
    const duringPageCount = pageIndexes.findIndex(
      pageIndex => !readEvents(pageIndex).every(isDuringEvent),
    );
    const anchorPageIndex = pageIndexes
      // Writes that a process death interrupted can start a new page between two saves.
      .slice(0, duringPageCount === -1 ? undefined : duringPageCount + 2)
      .reverse()
      .find(pageIndex => readEvents(pageIndex).some(isAnchor));
    if (anchorPageIndex !== undefined) {
      const anchorIndex = readEvents(anchorPageIndex).findIndex(isAnchor);
      const events = readEvents(anchorPageIndex).filter(
        ({ id }) => id !== event.id,
      );
      events.splice(anchorIndex, 0, event);
      return [anchorPageIndex, events];
    }
    const [newestPageIndex = 0] = pageIndexes;
    const events = readEvents(newestPageIndex);
    return events.length < EVENT_PAGE_SIZE
      ? [newestPageIndex, [...events, event]]
      : [newestPageIndex + 1, [event]];
  }

  function updateAlarms(
    pageIndex: number,
    isMatch: (event: LoggedEvent) => boolean,
    changes: Partial<AlarmEvent>,
  ): void {
    if (readEvents(pageIndex).some(isMatch)) {
      const events = readEvents(pageIndex).map(event =>
        event.kind === 'alarm' && isMatch(event)
          ? { ...event, ...changes }
          : event,
      );
      pages.savePageWithRetry(pageIndex, { events }, `event page ${pageIndex}`);
    }
  }

  return {
    ...store,
    ...createEventDeletion(services, pages, publishEvents),
    loadEvents: () => loadPagesFrom(0),
    startLoading,
    findEvent(eventId) {
      const pageIndex = pages.findEventPage(eventId);
      return pageIndex === undefined
        ? undefined
        : readEvents(pageIndex).find(({ id }) => id === eventId);
    },
    hasUnseenAlarm: () => !pages.findFlaggedPages('hasUnseenAlarm').next().done,
    saveEvent(event) {
      const [pageIndex, events] = insertEvent(event);
      pages.savePage(pageIndex, { events });
      publishEvents();
    },
    saveWithRetry(event) {
      const [pageIndex, events] = insertEvent(event);
      // A key of its own keeps the retry ahead of the arm state that closes the event.
      pages.savePageWithRetry(pageIndex, { events }, `event ${event.id}`);
      publishEvents();
    },
    updateAlarm(eventId, changes) {
      const pageIndex = pages.findEventPage(eventId);
      if (pageIndex !== undefined) {
        updateAlarms(pageIndex, ({ id }) => id === eventId, changes);
        publishEvents();
      }
    },
    markLoadedAlarmsSeen() {
      for (const pageIndex of listLoadedPages()) {
        updateAlarms(pageIndex, isUnseenAlarm, { isSeen: true });
      }
      publishEvents();
    },
  };
}
