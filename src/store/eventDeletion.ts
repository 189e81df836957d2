import { runIsolatedAsync } from '../async/runIsolated';
import type { PlatformServices } from '../platform/PlatformServices';
import { PAGE_KEY_PREFIX, type EventPages } from './eventPages';
import {
  getEventPhotos,
  isOwnStop,
  type IntruderPhoto,
  type LoggedEvent,
} from './schemas/events';

/**
 * A deletion rewrites the records first. When that fails it rejects, and each
 * remaining record keeps its files. A file that cannot be deleted stays listed
 * for `deleteObsoleteFiles`.
 */
export interface EventDeletion {
  deleteEvent(eventId: string): Promise<void>;
  deletePhoto(photo: IntruderPhoto): Promise<void>;
  deleteOwnStops(): Promise<void>;
  deleteAllEvents(): Promise<void>;
  /** Finishes the deletions that a file error or a process death interrupted. It never rejects. */
  deleteObsoleteFiles(): Promise<void>;
}

/** Returns the items of `previous` whose ID is not in `next`. */
function listRemovedItems<Item extends { id: string }>(
  previous: Item[],
  next: Item[],
): Item[] {
  const remainingIds = new Set(next.map(({ id }) => id));
  return previous.filter(({ id }) => !remainingIds.has(id));
}

export function createEventDeletion(
  {
    storage,
    fileStorage,
    errorLog,
  }: Pick<PlatformServices, 'storage' | 'fileStorage' | 'errorLog'>,
  pages: EventPages,
  onChange: () => void,
): EventDeletion {
  /** A damaged record is copied to `<key>.backup`. Earlier releases wrote `<key>.backup.<number>`. */
  function listBackupKeys(): string[] {
    return storage.listKeys().filter(key => key.includes('.backup'));
  }

  /** Rewrites one page with `events`, and deletes each backup that holds something removed from it. */
  function removeFromPage(
    pageIndex: number,
    events: LoggedEvent[],
    backupKeys: string[],
  ): void {
    const page = pages.readPage(pageIndex);
    const photos = listRemovedItems(
      page.events.flatMap(getEventPhotos),
      events.flatMap(getEventPhotos),
    );
    const items = [...listRemovedItems(page.events, events), ...photos];
    if (items.length === 0) {
      return;
    }
    for (const key of backupKeys) {
      const backup = storage.getString(key);
      if (items.some(({ id }) => backup?.includes(id))) {
        storage.deleteKey(key);
      }
    }
    pages.savePage(pageIndex, {
      events,
      obsoleteFilePaths: [
        ...page.obsoleteFilePaths,
        ...photos.map(photo => photo.filePath),
      ],
    });
  }

  async function removeFromPages(
    pageIndexes: number[],
    getRemainingEvents: (events: LoggedEvent[]) => LoggedEvent[],
  ): Promise<void> {
    const backupKeys = listBackupKeys();
    try {
      for (const pageIndex of pageIndexes) {
        const { events } = pages.readPage(pageIndex);
        removeFromPage(pageIndex, getRemainingEvents(events), backupKeys);
      }
    } finally {
      onChange();
      await deleteObsoleteFiles();
    }
  }

  async function deleteFilesOfPage(pageIndex: number): Promise<void> {
    const filePaths = pages.readPage(pageIndex).obsoleteFilePaths;
    await Promise.all(filePaths.map(path => fileStorage.deleteFile(path)));
    // Another deletion may have listed more files meanwhile.
    const { obsoleteFilePaths } = pages.readPage(pageIndex);
    pages.savePage(pageIndex, {
      obsoleteFilePaths: obsoleteFilePaths.filter(
        path => !filePaths.includes(path),
      ),
    });
  }

  async function deleteObsoleteFiles(): Promise<void> {
    for (const pageIndex of pages.findFlaggedPages('hasObsoleteFile')) {
      await runIsolatedAsync(errorLog, 'delete photo files', () =>
        deleteFilesOfPage(pageIndex),
      );
    }
  }

  function listPagesWithEvent(eventId: string): number[] {
    const pageIndex = pages.findEventPage(eventId);
    return pageIndex === undefined ? [] : [pageIndex];
  }

  return {
    deleteEvent: eventId =>
      removeFromPages(listPagesWithEvent(eventId), events =>
        events.filter(({ id }) => id !== eventId),
      ),
    deletePhoto: photo =>
      removeFromPages(listPagesWithEvent(photo.eventId), events =>
        events.map(event =>
          event.kind === 'alarm'
            ? { ...event, photos: listRemovedItems(event.photos, [photo]) }
            : event,
        ),
      ),
    deleteOwnStops: () =>
      removeFromPages(pages.listPageIndexes(), events =>
        events.filter(event => !isOwnStop(event)),
      ),
    async deleteAllEvents() {
      await removeFromPages(pages.listPageIndexes(), () => []);
      // A damaged page and its backups can hold events that no longer parse.
      pages.listPageIndexes().forEach(index => pages.savePage(index, {}));
      listBackupKeys()
        .filter(key => key.startsWith(PAGE_KEY_PREFIX))
        .forEach(key => storage.deleteKey(key));
    },
    deleteObsoleteFiles,
  };
}
