import { fireEvent, screen } from '@testing-library/react-native';
import {
  addSampleEvents,
  createSampleAlarm,
  createSampleInterruption,
} from '../../../dev/sampleData';
import { addInterruptions } from '../../../dev/testing/addInterruptions';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { ROW_BATCH_SIZE } from './groupEventsByDay';

async function openEvents(setUp = addSampleEvents) {
  const app = await renderApp({ setUp });
  await pressButton('Events');
  return app;
}

describe('event list', () => {
  it('shows an empty state without events', async () => {
    await openEvents(() => {});
    expect(screen.getByText('No alarms yet')).toBeVisible();
  });

  it('lists the days newest first', async () => {
    await openEvents();
    const [, ...dayHeadings] = screen.getAllByRole('heading');
    expect(dayHeadings.map(heading => heading.props.children)).toEqual([
      'Today',
      'Yesterday',
      expect.stringMatching(/Friday.*8 January.*2027/),
      expect.stringMatching(/Monday.*28 December.*2026/),
    ]);
  });

  it.each([
    [
      'an alarm',
      /Charger unplugged.*11:13.*Stopped with PIN.*2 wrong PINs.*3 photos/s,
    ],
    ['an interruption', /3:02.*Unprotected for 4 minutes/],
  ])('summarizes %s in its row', async (_kind, name) => {
    await openEvents();
    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  it('says that the duration of an interruption is unknown', async () => {
    await openEvents((phone, { events }) =>
      events.saveEvent(createSampleInterruption(phone, { durationMs: null })),
    );
    expect(screen.getByText(/Unprotected for an unknown time/)).toBeVisible();
  });

  it('says that a photo could not be taken', async () => {
    await openEvents((phone, { events }) =>
      events.saveEvent(createSampleAlarm(phone, { failedPhotoCount: 1 })),
    );
    expect(screen.getByText(/1 photo could not be taken/)).toBeVisible();
  });

  it('keeps the local time of an event from another time zone, with its offset', async () => {
    await openEvents((phone, stores) => {
      phone.clock.setTimeZone('Asia/Kolkata');
      stores.events.saveEvent(createSampleAlarm(phone));
      phone.clock.setTimeZone('Europe/Berlin');
    });
    expect(screen.getByText(/4:43.*UTC\+05:30/)).toBeVisible();
  });

  it('marks only an unseen alarm as new', async () => {
    await openEvents();
    expect(screen.getByRole('button', { name: /^New\s/ })).toHaveTextContent(
      /Charger unplugged/,
    );
  });

  it('mounts only the first rows of a day with 500 events', async () => {
    await openEvents((_phone, stores) => addInterruptions(stores, 500));
    expect(screen.getAllByText('StayPut was stopped').length).toBeLessThan(50);
  });

  it('takes more rows at the end of the list', async () => {
    const app = await openEvents((_phone, stores) =>
      addInterruptions(stores, 500),
    );
    await app.advanceTimeMs(0);
    fireEvent(screen.getByTestId('event-list'), 'endReached');
    expect(screen.getByTestId('event-list').props.data[0].data).toHaveLength(
      2 * ROW_BATCH_SIZE,
    );
  });
});

describe('filter', () => {
  it('lists only the alarms that rang', async () => {
    await openEvents();
    await pressControl('radio', 'Rang · 4');
    expect(screen.getAllByText(/Stopped (with|by)/)).toHaveLength(4);
    expect(screen.queryByText(/in time|Unprotected/)).toBeNull();
  });

  it('finds an alarm behind 500 newer events', async () => {
    const app = await openEvents((phone, stores) => {
      stores.events.saveEvent(createSampleAlarm(phone));
      addInterruptions(stores, 500);
    });
    await app.advanceTimeMs(0);
    await pressControl('radio', 'Rang · 1');
    expect(screen.getByText('Charger unplugged')).toBeVisible();
  });

  it('shows an empty state when no alarm rang', async () => {
    await openEvents((_phone, stores) => addInterruptions(stores, 1));
    await pressControl('radio', 'Rang · 0');
    expect(screen.getByText('The siren has not rung')).toBeVisible();
  });
});

describe('bulk deletion', () => {
  async function chooseDeletion(name) {
    const app = await openEvents();
    await pressButton('Delete events');
    await pressButton(name);
    return app;
  }

  it("deletes only the owner's own stops", async () => {
    const app = await chooseDeletion('Delete my own stops');
    const expectedEvents = app
      .readEvents()
      .filter(({ outcome }) => outcome !== 'OwnerGrace');
    await pressButton('Delete');
    expect(app.readEvents()).toEqual(expectedEvents);
  });

  it('deletes every event and photo', async () => {
    const app = await chooseDeletion('Delete everything');
    await pressButton('Delete');
    expect(screen.getByText('No alarms yet')).toBeVisible();
    expect(app.phone.fileStorage.listFilePaths()).toEqual([]);
  });

  it('deletes nothing without the confirmation', async () => {
    const app = await chooseDeletion('Delete everything');
    await pressButton('Cancel');
    expect(app.readEvents()).toHaveLength(7);
  });

  it('reports a failure', async () => {
    const app = await chooseDeletion('Delete everything');
    app.phone.storage.failsWrites = true;
    await pressButton('Delete');
    expect(screen.getByText(/Could not delete all/)).toBeOnTheScreen();
  });
});
