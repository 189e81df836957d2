import { FakePhone } from '../../dev/fakes/FakePhone';
import { createStores } from './createStores';
import { EVENT_PAGE_SIZE } from './eventStore';

function createEvent(index) {
  return {
    kind: 'alarm',
    id: `event-${index}`,
    trigger: 'motion',
    startedAt: index,
    endedAt: index,
    outcome: 'PinStop',
    wrongPins: 0,
    photos: [],
  };
}

function createFilledStore(eventCount) {
  const phone = new FakePhone();
  const store = createStores(phone).events;
  for (let index = 0; index < eventCount; index += 1) {
    store.saveEvent(createEvent(index));
  }
  return { phone, store };
}

function addPhoto({ phone, store }, id) {
  const photo = {
    id,
    eventId: 'event-0',
    takenAt: 0,
    reason: 'Alarm',
    filePath: phone.fileStorage.writeFile(id, 'jpeg'),
  };
  store.addPhoto(photo);
  return photo;
}

function readStoredEvents(phone) {
  const store = createStores(phone).events;
  store.loadEvents();
  return store.getState().events;
}

it('lists the events of all pages newest first', () => {
  const eventCount = 2 * EVENT_PAGE_SIZE + 1;
  const { phone } = createFilledStore(eventCount);
  expect(readStoredEvents(phone).map(event => event.startedAt)).toEqual(
    [...Array(eventCount).keys()].reverse(),
  );
});

it('does not read earlier pages to save an event', () => {
  const { phone } = createFilledStore(3 * EVENT_PAGE_SIZE);
  const getString = jest.spyOn(phone.storage, 'getString');
  createStores(phone).events.saveEvent(createEvent(1000));
  expect(getString).not.toHaveBeenCalledWith('events.page.0');
});

it('replaces an event that is saved twice', () => {
  const { phone, store } = createFilledStore(1);
  store.saveEvent({ ...createEvent(0), wrongPins: 2 });
  expect(readStoredEvents(phone)).toMatchObject([{ wrongPins: 2 }]);
});

it('finds every page when the index record is damaged', () => {
  const { phone } = createFilledStore(3 * EVENT_PAGE_SIZE);
  phone.storage.values.events = '{';
  expect(readStoredEvents(phone)).toHaveLength(3 * EVENT_PAGE_SIZE);
});

it('updates a loaded list when an event is deleted', async () => {
  const { store } = createFilledStore(2);
  store.loadEvents();
  await store.deleteEvent('event-1');
  expect(store.getState().events).toEqual([createEvent(0)]);
});

it('deletes the photo files with their event', async () => {
  const fixture = createFilledStore(1);
  addPhoto(fixture, 'first');
  await fixture.store.deleteEvent('event-0');
  expect(fixture.phone.fileStorage.listFilePaths()).toEqual([]);
});

it('keeps the other photos when one is deleted', async () => {
  const fixture = createFilledStore(1);
  const [first, second] = ['first', 'second'].map(id => addPhoto(fixture, id));
  await fixture.store.deletePhoto(first);
  expect(readStoredEvents(fixture.phone)[0].photos).toEqual([second]);
});

it('deletes a photo that is attached while its event is being deleted', async () => {
  const fixture = createFilledStore(1);
  const deletion = fixture.store.deleteEvent('event-0');
  addPhoto(fixture, 'late');
  await deletion;
  expect(fixture.phone.fileStorage.listFilePaths()).toEqual([]);
});
