import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlatformServices } from '../platform/PlatformServices';
import { createEventPages } from './eventPages';
import {
  getEventPhotos,
  type IntruderPhoto,
  type LoggedEvent,
} from './schemas/events';
import type { StorageServices } from './storedRecord';
import type { WriteQueue } from './writeQueue';

/** Logging an event rewrites one page, so its cost does not grow with the history. */
export const EVENT_PAGE_SIZE = 25;

export type EventStoreServices = StorageServices &
  Pick<PlatformServices, 'fileStorage' | 'clock'>;

interface EventListState {
  /** Newest first. Null until `loadEvents` is called. */
  events: LoggedEvent[] | null;
}

/** A method that fails to write throws or rejects. */
export interface EventStore extends Omit<StoreApi<EventListState>, 'setState'> {
  loadEvents(): void;
  /** Appends `event`, or replaces it when it was logged recently. */
  saveEvent(event: LoggedEvent): void;
  /** As `saveEvent`, but a failed write is retried. */
  saveWithRetry(event: LoggedEvent): void;
  /** Returns false when the photo's event is not in the list. */
  addPhoto(photo: IntruderPhoto): boolean;
  deleteEvent(eventId: string): Promise<void>;
  deletePhoto(photo: IntruderPhoto): Promise<void>;
}

export function createEventStore(
  services: EventStoreServices,
  writeQueue: WriteQueue,
): EventStore {
  const { fileStorage } = services;
  const pages = createEventPages(services);
  const { setState, ...store } = createStore<EventListState>(() => ({
    events: null,
  }));

  function loadEvents(): void {
    const pageCount = pages.findLastPageIndex() + 1;
    const events = Array.from({ length: pageCount }, (_, pageIndex) =>
      pages.readPage(pageIndex),
    )
      .flat()
      .reverse()
      .sort((first, second) => second.startedAt - first.startedAt);
    setState({ events });
  }

  function refreshLoadedEvents(): void {
    if (store.getState().events !== null) {
      loadEvents();
    }
  }

  function findEvent(
    eventId: string,
    firstPageIndex = 0,
  ): { pageIndex: number; event: LoggedEvent } | null {
    for (
      let pageIndex = pages.findLastPageIndex();
      pageIndex >= firstPageIndex;
      pageIndex -= 1
    ) {
      const event = pages.readPage(pageIndex).find(({ id }) => id === eventId);
      if (event) {
        return { pageIndex, event };
      }
    }
    return null;
  }

  /** Replaces the event with `eventId` by `replacements`; an empty list removes it. */
  function replaceEvent(
    pageIndex: number,
    eventId: string,
    replacements: LoggedEvent[],
  ): void {
    pages.writePage(
      pageIndex,
      pages
        .readPage(pageIndex)
        .flatMap(event => (event.id === eventId ? replacements : [event])),
    );
  }

  function updatePhotos(
    eventId: string,
    update: (photos: IntruderPhoto[]) => IntruderPhoto[],
  ): boolean {
    const match = findEvent(eventId);
    if (match?.event.kind !== 'alarm') {
      return false;
    }
    replaceEvent(match.pageIndex, eventId, [
      { ...match.event, photos: update(match.event.photos) },
    ]);
    refreshLoadedEvents();
    return true;
  }

  function saveEvent(event: LoggedEvent): void {
    const lastPageIndex = pages.findLastPageIndex();
    const lastPage = pages.readPage(lastPageIndex);
    // The interruption logged after a process death can start a new page between two saves.
    const match = findEvent(event.id, Math.max(0, lastPageIndex - 1));
    if (match) {
      replaceEvent(match.pageIndex, event.id, [event]);
    } else if (lastPage.length < EVENT_PAGE_SIZE) {
      pages.writePage(lastPageIndex, [...lastPage, event]);
    } else {
      pages.appendPage([event]);
    }
    refreshLoadedEvents();
  }

  async function deleteEvent(eventId: string): Promise<void> {
    const match = findEvent(eventId);
    if (!match) {
      return;
    }
    // Files are deleted first: a failure then leaves a record to retry from, not an orphaned photo.
    const photos = getEventPhotos(match.event);
    await Promise.all(
      photos.map(photo => fileStorage.deleteFile(photo.filePath)),
    );
    // A capture may have attached another photo meanwhile.
    if (findEvent(eventId)?.event !== match.event) {
      return deleteEvent(eventId);
    }
    replaceEvent(match.pageIndex, eventId, []);
    refreshLoadedEvents();
  }

  return {
    ...store,
    loadEvents,
    saveEvent,
    saveWithRetry: event =>
      writeQueue.queueWrite(`event ${event.id}`, () => saveEvent(event)),
    addPhoto: photo =>
      updatePhotos(photo.eventId, photos => [...photos, photo]),
    deleteEvent,
    async deletePhoto(photo) {
      await fileStorage.deleteFile(photo.filePath);
      updatePhotos(photo.eventId, photos =>
        photos.filter(({ id }) => id !== photo.id),
      );
    },
  };
}
