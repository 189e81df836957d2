import { FakePhone } from '../../dev/fakes/FakePhone';
import {
  createSampleAlarm,
  createSampleInterruption,
} from '../../dev/sampleData';
import { createStores } from './createStores';
import { EVENT_PAGE_SIZE, LOAD_BATCH_PAGE_COUNT } from './eventStore';
import { WRITE_RETRY_INTERVAL_MS } from './writeQueue';

const BATCH_EVENT_COUNT = LOAD_BATCH_PAGE_COUNT * EVENT_PAGE_SIZE;

let phone;

beforeEach(() => {
  phone = new FakePhone();
});

/** Each call stands for a new process. */
function openStore() {
  return createStores(phone).events;
}

function createAlarm(id, changes?) {
  return createSampleAlarm(phone, { id, photoCount: 0, ...changes });
}

function saveEvents(events) {
  const store = openStore();
  events.forEach(store.saveEvent);
  return store;
}

function createAlarms(eventCount) {
  return Array.from({ length: eventCount }, (_, index) =>
    createAlarm(`event-${index}`),
  );
}

function createInterruptionsDuring(alarmId, eventCount) {
  return Array.from({ length: eventCount }, (_, index) =>
    createSampleInterruption(phone, { id: `gap-${index}`, alarmId }),
  );
}

function readStoredEvents() {
  const store = openStore();
  store.loadEvents();
  return store.getState().events;
}

function readStoredIds() {
  return readStoredEvents().map(({ id }) => id);
}

describe('order', () => {
  it('lists the events of all pages newest first', () => {
    const events = createAlarms(11 * EVENT_PAGE_SIZE + 1);
    saveEvents(events);
    expect(readStoredEvents()).toEqual(events.reverse());
  });

  it('lists the newest event first after the clock went back', () => {
    saveEvents([
      createAlarm('older'),
      createAlarm('newer', { ageMinutes: 9000 }),
    ]);
    expect(readStoredIds()).toEqual(['newer', 'older']);
  });

  it.each([1, 3 * EVENT_PAGE_SIZE])(
    'lists an alarm as older than the %i interruptions during it',
    interruptionCount => {
      saveEvents([
        createAlarm('earlier'),
        ...createInterruptionsDuring('alarm', interruptionCount),
        createAlarm('alarm'),
      ]);
      expect(readStoredIds().slice(-2)).toEqual(['alarm', 'earlier']);
    },
  );
});

describe('saving', () => {
  it('does not read earlier pages', () => {
    saveEvents(createAlarms(3 * EVENT_PAGE_SIZE));
    const getString = jest.spyOn(phone.storage, 'getString');
    openStore().saveEvent(createAlarm('new'));
    expect(getString).not.toHaveBeenCalledWith('events.page.0');
  });

  it.each([0, 3 * EVENT_PAGE_SIZE])(
    'replaces an alarm that is saved again after %i interruptions',
    interruptionCount => {
      saveEvents([
        createAlarm('alarm'),
        ...createInterruptionsDuring('alarm', interruptionCount),
        createAlarm('alarm', { wrongPins: 7 }),
      ]);
      expect(
        readStoredEvents().filter(({ id }) => id === 'alarm'),
      ).toMatchObject([{ wrongPins: 7 }]);
    },
  );

  it('finds an event whose write is being retried', () => {
    const store = openStore();
    phone.storage.failsWrites = true;
    store.saveWithRetry(createAlarm('alarm'));
    expect(store.findEvent('alarm')).toEqual(createAlarm('alarm'));
  });

  it('stores the event once storage accepts writes again', () => {
    phone.storage.failsWrites = true;
    openStore().saveWithRetry(createAlarm('alarm'));
    phone.storage.failsWrites = false;
    phone.clock.advanceTimeMs(WRITE_RETRY_INTERVAL_MS);
    expect(readStoredIds()).toEqual(['alarm']);
  });
});

describe('loading', () => {
  function startLoading() {
    saveEvents(createAlarms(3 * BATCH_EVENT_COUNT));
    const store = openStore();
    return { store, cancelLoading: store.startLoading() };
  }

  it('publishes only the newest pages at first', () => {
    expect(startLoading().store.getState()).toEqual({
      events: readStoredEvents().slice(0, BATCH_EVENT_COUNT),
      isComplete: false,
    });
  });

  it('publishes the other pages later', () => {
    const { store } = startLoading();
    phone.clock.advanceTimeMs(0);
    expect(store.getState()).toEqual({
      events: readStoredEvents(),
      isComplete: true,
    });
  });

  it('stops when it is canceled', () => {
    const { store, cancelLoading } = startLoading();
    cancelLoading();
    phone.clock.advanceTimeMs(0);
    expect(store.getState().isComplete).toBe(false);
  });

  it('finds every page when the index record is damaged', () => {
    saveEvents(createAlarms(3 * EVENT_PAGE_SIZE));
    phone.storage.values.events = '{';
    expect(readStoredEvents()).toHaveLength(3 * EVENT_PAGE_SIZE);
  });

  it('parses one page to find the oldest event', () => {
    saveEvents(createAlarms(5 * EVENT_PAGE_SIZE));
    const store = openStore();
    const parseJson = jest.spyOn(JSON, 'parse');
    expect(store.findEvent('event-0').id).toBe('event-0');
    expect(parseJson).toHaveBeenCalledTimes(1);
    parseJson.mockRestore();
  });
});

describe('unseen alarms', () => {
  function saveUnseenAlarms(...ids) {
    return saveEvents(ids.map(id => createAlarm(id, { isSeen: false })));
  }

  it('finds one behind newer pages after a restart', () => {
    saveUnseenAlarms('unseen');
    saveEvents(createAlarms(3 * EVENT_PAGE_SIZE));
    expect(openStore().hasUnseenAlarm()).toBe(true);
  });

  it('reads no page when there is none', () => {
    saveUnseenAlarms('alarm').updateAlarm('alarm', { isSeen: true });
    const getString = jest.spyOn(phone.storage, 'getString');
    openStore().hasUnseenAlarm();
    expect(getString).not.toHaveBeenCalledWith('events.page.0');
  });

  it('does not count a stop within Grace', () => {
    const stop = createAlarm('stop', { outcome: 'OwnerGrace', isSeen: false });
    expect(saveEvents([stop]).hasUnseenAlarm()).toBe(false);
  });

  it('keeps the second when the first is seen', () => {
    saveUnseenAlarms('first', 'second').updateAlarm('first', { isSeen: true });
    expect(openStore().hasUnseenAlarm()).toBe(true);
  });

  it('has none once the loaded alarms are marked as seen', () => {
    const store = saveUnseenAlarms('first', 'second');
    store.loadEvents();
    store.markLoadedAlarmsSeen();
    expect(openStore().hasUnseenAlarm()).toBe(false);
  });

  it('has none once the unseen alarm is deleted', async () => {
    await saveUnseenAlarms('alarm').deleteEvent('alarm');
    expect(openStore().hasUnseenAlarm()).toBe(false);
  });
});

describe('deletion', () => {
  function saveAlarmWithPhotos() {
    return saveEvents([createAlarm('intrusion', { photoCount: 2 })]);
  }

  function getStoredText() {
    return Object.values(phone.storage.values).join();
  }

  it('updates a loaded list', async () => {
    const store = saveEvents(createAlarms(2));
    store.loadEvents();
    await store.deleteEvent('event-1');
    expect(store.getState().events).toEqual([createAlarm('event-0')]);
  });

  it('deletes the photo files with their event', async () => {
    await saveAlarmWithPhotos().deleteEvent('intrusion');
    expect(phone.fileStorage.listFilePaths()).toEqual([]);
  });

  it('keeps the other photos when one is deleted', async () => {
    const store = saveAlarmWithPhotos();
    const [first, second] = store.findEvent('intrusion').photos;
    await store.deletePhoto(first);
    expect(readStoredEvents()[0].photos).toEqual([second]);
  });

  it.each([
    ['an event', store => store.deleteEvent('intrusion')],
    [
      'a photo',
      store => store.deletePhoto(store.findEvent('intrusion').photos[0]),
    ],
    ['all events', store => store.deleteAllEvents()],
  ])('keeps the files when deleting %s fails', async (_, runDeletion) => {
    const store = saveAlarmWithPhotos();
    phone.storage.failsWrites = true;
    await expect(runDeletion(store)).rejects.toThrow('ENOSPC');
    expect(phone.fileStorage.listFilePaths()).toHaveLength(2);
  });

  it('deletes a file in a later process when that failed at first', async () => {
    jest
      .spyOn(phone.fileStorage, 'deleteFile')
      .mockRejectedValueOnce(new Error('EIO'));
    await saveAlarmWithPhotos().deleteEvent('intrusion');
    await openStore().deleteObsoleteFiles();
    expect(phone.fileStorage.listFilePaths()).toEqual([]);
  });

  it.each([
    'events.page.0.backup',
    'events.page.0.backup.0',
    'events.page.0.backup.1',
    'armState.backup',
  ])('leaves no copy of the event under %s', async backupKey => {
    const store = saveAlarmWithPhotos();
    phone.storage.values[backupKey] = phone.storage.values['events.page.0'];
    await store.deleteEvent('intrusion');
    expect(getStoredText()).not.toContain('intrusion');
  });

  it('keeps the backup of another record', async () => {
    phone.storage.values['theftKit.backup'] = '{';
    await saveAlarmWithPhotos().deleteAllEvents();
    expect(phone.storage.values['theftKit.backup']).toBe('{');
  });

  it('does not bring back an event whose write was being retried', async () => {
    const store = openStore();
    phone.storage.failsWrites = true;
    store.saveWithRetry(createAlarm('alarm'));
    phone.storage.failsWrites = false;
    await store.deleteEvent('alarm');
    phone.clock.advanceTimeMs(WRITE_RETRY_INTERVAL_MS);
    expect(readStoredIds()).toEqual([]);
  });

  it("deletes the owner's own stops on every page and nothing else", async () => {
    const stops = createAlarms(3 * EVENT_PAGE_SIZE).map(event => ({
      ...event,
      outcome: 'OwnerGrace',
    }));
    await saveEvents([
      createAlarm('rang'),
      ...stops,
      createSampleInterruption(phone, { id: 'gap' }),
    ]).deleteOwnStops();
    expect(readStoredIds()).toEqual(['gap', 'rang']);
  });

  it('deletes an unreadable page and its backup with all events', async () => {
    saveAlarmWithPhotos();
    phone.storage.values['events.page.0'] += '}';
    await openStore().deleteAllEvents();
    expect(getStoredText()).not.toContain('intrusion');
  });

  it('logs an event after all were deleted', async () => {
    const store = saveEvents(createAlarms(2 * EVENT_PAGE_SIZE));
    await store.deleteAllEvents();
    store.saveEvent(createAlarm('new'));
    expect(readStoredIds()).toEqual(['new']);
  });
});
