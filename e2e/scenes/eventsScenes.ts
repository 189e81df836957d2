import type { FakePhone } from '../../dev/fakes/FakePhone';
import { addSampleEvents, addSampleTheftKit } from '../../dev/sampleData';
import type { Stores } from '../../src/store/createStores';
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

export const eventsScenes: Scene[] = [
  {
    name: 'loading',
    async runSteps(app) {
      app.stores.events.loadEvents = () => {};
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
