import { FakePhone } from '../dev/fakes/FakePhone';
// What installed copies of the app hold. A new format gets a migration and a fixture of its own.
import fixture from '../dev/fixtures/storageFormat1.json';
import { startApp } from '../dev/testing/TestApp';
import { TEST_PIN } from '../dev/testPins';
import { createStores } from '../src/store/createStores';

const STORAGE_KEYS = Object.keys(fixture);
const FIRST_PAGE_KEY = 'events.page.0';
const MAX_LOCKOUT_DURATION_MS = 900_000;

/** The state of each store, as the fixture describes it. */
const EXPECTED_STATES = {
  ...Object.fromEntries(
    STORAGE_KEYS.filter(key => !key.startsWith('events')).map(key => [
      key,
      fixture[key].data,
    ]),
  ),
  // Version 2 replaces these two flags with `startMode` and `pendingTriggers`.
  armState: Object.fromEntries(
    Object.entries(fixture.armState.data).filter(
      ([name]) => !['isStartDeferred', 'isWaitingForPocket'].includes(name),
    ),
  ),
  events: {
    events: [
      ...fixture[FIRST_PAGE_KEY].data.events,
      ...fixture['events.page.1'].data.events,
    ].reverse(),
  },
};
const RECORD_KEYS = Object.keys(EXPECTED_STATES).filter(
  key => key !== 'events',
);

/** Serializes the fixture, after `editRecords` has changed a copy of it. */
function createValues(editRecords?) {
  const records = JSON.parse(JSON.stringify(fixture));
  editRecords?.(records);
  return Object.fromEntries(
    STORAGE_KEYS.map(key => [key, JSON.stringify(records[key])]),
  );
}

function createTruncatedValues(key) {
  const values = createValues();
  return { ...values, [key]: values[key].slice(0, -10) };
}

function openStores(values) {
  const phone = new FakePhone();
  phone.storage.values = values;
  const stores = createStores(phone);
  stores.events.loadEvents();
  return stores;
}

function readStates(values) {
  return Object.fromEntries(
    Object.entries(openStores(values)).map(([name, store]) => [
      name,
      store.getState(),
    ]),
  );
}

function listBackupKeys(values) {
  return Object.keys(values).filter(key => key.includes('.backup'));
}

function startAppWith(values) {
  return startApp({ setUp: phone => (phone.storage.values = values) });
}

describe('format 1', () => {
  it('opens with every stored value', () => {
    expect(readStates(createValues())).toMatchObject(EXPECTED_STATES);
  });

  it('opens without a write', () => {
    const values = createValues();
    openStores(values);
    expect(values).toEqual(createValues());
  });

  it('counts the stored alarms as seen', () => {
    expect(openStores(createValues()).events.hasUnseenAlarm()).toBe(false);
  });

  it('resumes the stored alarm', async () => {
    const app = await startAppWith(createValues());
    expect(app.armState).toMatchObject({
      state: 'Lockout',
      event: fixture.armState.data.event,
    });
  });

  it('accepts the stored PIN once the stored lockout ends', async () => {
    const app = await startAppWith(createValues());
    await app.advanceTimeMs(20_000);
    expect(app.engine.submitPin(TEST_PIN)).toBe('accepted');
  });
});

describe('truncated record', () => {
  it.each(RECORD_KEYS)('resets %s and no other store', key => {
    expect(readStates(createTruncatedValues(key))).toEqual({
      ...readStates(createValues()),
      [key]: readStates({})[key],
    });
  });

  it('keeps the events of the other pages', () => {
    const { events } = readStates(createTruncatedValues(FIRST_PAGE_KEY)).events;
    expect(events).toMatchObject(EXPECTED_STATES.events.events.slice(0, 3));
  });

  it.each(STORAGE_KEYS)('keeps %s under a backup key', key => {
    const values = createTruncatedValues(key);
    openStores(values);
    expect(values[`${key}.backup`]).toBe(values[key]);
  });

  it('keeps one backup of a record that is damaged twice', () => {
    const values = createTruncatedValues('theftKit');
    openStores(values);
    values.theftKit = '{';
    openStores(values);
    expect(listBackupKeys(values)).toEqual(['theftKit.backup']);
  });

  it.each(STORAGE_KEYS)(
    'leaves no unstoppable siren when it is %s',
    async key => {
      const app = await startAppWith(createTruncatedValues(key));
      await app.advanceTimeMs(20_000);
      app.engine.submitPin(TEST_PIN);
      expect(app.phone.isSirenAudible).toBe(false);
    },
  );
});

describe('wrong type', () => {
  it.each(['', 'null', '7', '[]', '{"version":1,"data":[]}'])(
    'reads the record %j as the defaults',
    json => {
      expect(readStates({ settings: json })).toEqual(readStates({}));
    },
  );

  it.each(
    RECORD_KEYS.flatMap(key =>
      Object.keys(EXPECTED_STATES[key]).map(fieldName => [key, fieldName]),
    ),
  )('resets only %s.%s when it is invalid', (key, fieldName) => {
    const values = createValues(records => {
      records[key].data[fieldName] = { unexpected: true };
    });
    expect(readStates(values)[key]).toEqual({
      ...readStates(createValues())[key],
      [fieldName]: readStates({})[key][fieldName],
    });
  });

  it('keeps the original record under a backup key', () => {
    const values = createValues(({ theftKit }) => (theftKit.data.imei1 = 7));
    openStores(values);
    expect(values['theftKit.backup']).toBe(values.theftKit);
  });

  it('keeps the other settings in force when one is invalid', () => {
    const values = createValues(({ armState }) => {
      armState.data.settings.sensitivity = 'high';
    });
    expect(readStates(values).armState.settings).toMatchObject({
      ...fixture.armState.data.settings,
      sensitivity: 5,
    });
  });

  it.each(Object.keys(fixture.armState.data))(
    'keeps ringing when the arm state field %s is invalid',
    async fieldName => {
      const app = await startAppWith(
        createValues(({ armState }) => (armState.data[fieldName] = 'invalid')),
      );
      expect(app.phone.isSirenAudible).toBe(true);
    },
  );

  it('stays Armed when the state of an arming without an event is invalid', async () => {
    const app = await startAppWith(
      createValues(({ armState }) =>
        Object.assign(armState.data, { state: 7, event: null }),
      ),
    );
    expect(app.armState).toMatchObject({
      state: 'Armed',
      armedAt: fixture.armState.data.armedAt,
    });
  });

  it('drops only the invalid photo of the open event', () => {
    const values = createValues(({ armState }) => {
      armState.data.event.photos[0].takenAt = 'noon';
    });
    const { event } = fixture.armState.data;
    expect(readStates(values).armState.event).toMatchObject({
      ...event,
      photos: event.photos.slice(1),
    });
  });

  it('drops only the invalid photo of a logged event', () => {
    const values = createValues(records => {
      records[FIRST_PAGE_KEY].data.events[0].photos[0].filePath = null;
    });
    const [event] = fixture[FIRST_PAGE_KEY].data.events;
    expect(readStates(values).events.events.at(-1)).toMatchObject({
      ...event,
      photos: event.photos.slice(1),
    });
  });

  it('drops only the invalid event of a page', () => {
    const values = createValues(records => {
      records[FIRST_PAGE_KEY].data.events[0].startedAt = 1e300;
    });
    expect(readStates(values).events.events).toMatchObject(
      EXPECTED_STATES.events.events.slice(0, -1),
    );
  });

  it.each([{ days: 'Monday' }, { start: '25:00' }, { end: '11:30' }])(
    'drops only the rule with %j',
    fields => {
      const values = createValues(({ schedule }) =>
        Object.assign(schedule.data.rules[0], fields),
      );
      expect(readStates(values).schedule.rules).toMatchObject(
        fixture.schedule.data.rules.slice(1),
      );
    },
  );

  it('drops the whole credential when its length is invalid', () => {
    const values = createValues(({ pin }) => {
      pin.data.credential.pinLength = '4';
    });
    expect(readStates(values).pin.credential).toBeNull();
  });

  it('starts when the heartbeat time is not a valid date', async () => {
    const app = await startAppWith(
      createValues(({ recovery }) => {
        recovery.data.heartbeat.wallTimeMs = -1e300;
      }),
    );
    expect(app.phone.isSirenAudible).toBe(true);
  });

  it('uses lockedUntil when the monotonic deadline exceeds the longest lockout', async () => {
    const app = await startAppWith(
      createValues(({ pinAttempts }) => {
        pinAttempts.data.lockout.deadlineMs += MAX_LOCKOUT_DURATION_MS;
      }),
    );
    await app.advanceTimeMs(20_000);
    expect(app.engine.submitPin(TEST_PIN)).toBe('accepted');
  });
});

describe('future format version', () => {
  function createFutureValues() {
    return createValues(records => {
      for (const key of STORAGE_KEYS) {
        records[key].version = 99;
        records[key].data.futureField = true;
      }
    });
  }

  it('opens with every field that format 1 has', () => {
    expect(readStates(createFutureValues())).toMatchObject(EXPECTED_STATES);
  });

  it('stays under a backup key after a save', () => {
    const values = createFutureValues();
    openStores(values).settings.saveChanges({ theme: 'light' });
    expect(values['settings.backup']).toBe(createFutureValues().settings);
  });
});
