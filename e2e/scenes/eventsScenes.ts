import type { FakePhone } from '../../dev/fakes/FakePhone';
import {
  addSampleEvents,
  addSampleTheftKit,
  createSampleAlarm,
  createSampleInterruption,
} from '../../dev/sampleData';
import type { Stores } from '../../src/store/createStores';
import type { LoggedEvent } from '../../src/store/schemas/events';
import type { SceneApp } from '../scenePage/SceneApp';
import type { Scene } from './Scene';

function addEventsWithoutFiles(phone: FakePhone, stores: Stores): void {
  addSampleEvents(phone, stores);
  phone.fileStorage.files = {};
}

function openEvents(app: SceneApp): Promise<void> {
  return app.pressControl('events.title');
}

async function openAlarm(app: SceneApp): Promise<void> {
  await openEvents(app);
  await app.pressControl('events.causes.charger');
}

async function openPhoto(app: SceneApp): Promise<void> {
  await openAlarm(app);
  await app.pressControl('photos.position', { position: 1, total: 3 });
}

async function openBulkDeletion(app: SceneApp): Promise<void> {
  await openEvents(app);
  await app.pressControl('events.bulkDeletion.title');
}

/** The detail screen of the only stored event. */
function createDetailScene(
  name: string,
  createEvent: (phone: FakePhone) => LoggedEvent,
): Scene {
  return {
    name,
    setUp(phone, stores) {
      stores.events.saveEvent(createEvent(phone));
      addSampleTheftKit(phone, stores);
    },
    async runSteps(app) {
      const [event] = app.readEvents();
      await openEvents(app);
      await app.pressControl(
        `events.causes.${event.kind === 'alarm' ? event.trigger : event.cause}`,
      );
    },
  };
}

const OWN_STOP = {
  trigger: 'motion',
  outcome: 'OwnerGrace',
  wrongPins: 0,
  photoCount: 0,
  durationMs: 3000,
} as const;
const KOLKATA_OFFSET_MS = 19_800_000;

export const eventsScenes: Scene[] = [
  {
    name: 'loading',
    async runSteps(app) {
      app.stores.events.startLoading = () => () => {};
      await openEvents(app);
    },
  },
  { name: 'empty', runSteps: openEvents },
  {
    name: 'list',
    setUp: addSampleEvents,
    runSteps: openEvents,
  },
  {
    name: 'list-rang',
    setUp(phone, stores) {
      addSampleEvents(phone, stores);
      stores.events.saveEvent(
        createSampleAlarm(phone, {
          trigger: 'carry',
          wrongPins: 8,
          photoCount: 8,
          failedPhotoCount: 1,
          utcOffsetMs: KOLKATA_OFFSET_MS,
          isSeen: false,
        }),
      );
    },
    async runSteps(app) {
      await openEvents(app);
      await app.pressControl('events.filters.rang');
    },
  },
  {
    name: 'list-none-rang',
    setUp: (phone, stores) =>
      stores.events.saveEvent(createSampleAlarm(phone, OWN_STOP)),
    async runSteps(app) {
      await openEvents(app);
      await app.pressControl('events.filters.rang');
    },
  },
  { name: 'list-delete', setUp: addSampleEvents, runSteps: openBulkDeletion },
  {
    name: 'list-delete-own-stops',
    setUp: addSampleEvents,
    async runSteps(app) {
      await openBulkDeletion(app);
      await app.pressControl('events.bulkDeletion.ownStops');
    },
  },
  {
    name: 'list-delete-all',
    setUp: addSampleEvents,
    async runSteps(app) {
      await openBulkDeletion(app);
      await app.pressControl('events.bulkDeletion.all');
    },
  },
  createDetailScene('own-stop', phone => createSampleAlarm(phone, OWN_STOP)),
  createDetailScene('alarm-failed-photos', phone =>
    createSampleAlarm(phone, { photoCount: 0, failedPhotoCount: 3 }),
  ),
  createDetailScene('alarm-other-time-zone', phone =>
    createSampleAlarm(phone, { photoCount: 2, utcOffsetMs: KOLKATA_OFFSET_MS }),
  ),
  createDetailScene('alarm-many-photos', phone =>
    createSampleAlarm(phone, { photoCount: 7, wrongPins: 6 }),
  ),
  createDetailScene('alarm-unknown-duration', phone => ({
    ...createSampleAlarm(phone, { photoCount: 1 }),
    durationMs: null,
    sirenDurationMs: null,
  })),
  createDetailScene('interruption-update', phone =>
    createSampleInterruption(phone, { cause: 'appUpdated', durationMs: null }),
  ),
  {
    name: 'alarm',
    setUp(phone, stores) {
      addSampleEvents(phone, stores);
      addSampleTheftKit(phone, stores);
    },
    runSteps: openAlarm,
  },
  {
    name: 'alarm-missing-photos',
    setUp: addEventsWithoutFiles,
    runSteps: openAlarm,
  },
  {
    name: 'alarm-delete',
    setUp: addSampleEvents,
    async runSteps(app) {
      await openAlarm(app);
      await app.pressControl('events.delete');
    },
  },
  {
    name: 'alarm-share-failed',
    setUp: addSampleEvents,
    async runSteps(app) {
      app.phone.externalApps.behavior = 'fail';
      await openEvents(app);
      await app.pressControl('events.causes.pocket');
      await app.pressControl('events.share');
    },
  },
  {
    name: 'interruption',
    setUp: addSampleEvents,
    async runSteps(app) {
      await openEvents(app);
      await app.pressControl('events.causes.phoneRestarted');
    },
  },
  { name: 'photo', setUp: addSampleEvents, runSteps: openPhoto },
  {
    name: 'photo-delete',
    setUp: addSampleEvents,
    async runSteps(app) {
      await openPhoto(app);
      await app.pressControl('photos.delete');
    },
  },
  { name: 'photo-missing', setUp: addEventsWithoutFiles, runSteps: openPhoto },
];
