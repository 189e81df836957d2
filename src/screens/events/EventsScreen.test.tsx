import { fireEvent, screen } from '@testing-library/react-native';
import { addSampleEvents, addSampleTheftKit } from '../../../dev/sampleData';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';

async function openEvents(setUp = addSampleEvents) {
  const app = await renderApp({ setUp });
  await pressButton('Events');
  return app;
}

async function openAlarm(setUp = addSampleEvents) {
  const app = await openEvents(setUp);
  await pressButton(/Charger unplugged/);
  return app;
}

async function openPhoto(name: string) {
  const app = await openAlarm();
  await pressButton(name);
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

  it('mounts only the first rows of a day with 500 events', async () => {
    await openEvents((phone, stores) => {
      for (let index = 0; index < 500; index += 1) {
        stores.events.saveEvent({
          kind: 'interruption',
          cause: 'sensorStalled',
          id: String(index),
          startedAt: phone.clock.getWallTimeMs() - index,
          durationMs: 1000,
        });
      }
    });
    expect(screen.getAllByText('Motion sensor stopped').length).toBeLessThan(
      50,
    );
  });
});

describe('event detail', () => {
  it('keeps the event when the deletion is canceled', async () => {
    const app = await openAlarm();
    await pressButton('Delete event');
    await pressButton('Cancel');
    expect(app.readAlarmEvents()[0].trigger).toBe('charger');
  });

  it('deletes an interruption and no other event', async () => {
    const app = await openEvents();
    const expectedEvents = app
      .readEvents()
      .filter(({ id }) => id !== 'phoneRestarted-event');
    await pressButton(/Phone restarted/);
    await pressButton('Delete event');
    await pressButton('Delete');
    expect(app.readEvents()).toEqual(expectedEvents);
  });

  it('reports a failed deletion', async () => {
    const app = await openAlarm();
    app.phone.storage.failsWrites = true;
    await pressButton('Delete event');
    await pressButton('Delete');
    expect(screen.getByText(/Could not delete/)).toBeOnTheScreen();
  });

  it('shares the trigger, time, IMEIs and photos', async () => {
    const app = await openAlarm((phone, stores) => {
      addSampleEvents(phone, stores);
      addSampleTheftKit(phone, stores);
    });
    await pressButton('Share for a police report');
    expect(app.phone.externalApps.sharedContents).toEqual([
      {
        subject: 'StayPut report: Charger unplugged',
        text: expect.stringMatching(
          /Charger unplugged.*11 January.*2027.*Started: 11:13.*IMEI 1: 490154203237518\nIMEI 2: 356938035643809$/s,
        ),
        imagePaths: app
          .readAlarmEvents()[0]
          .photos.map(photo => photo.filePath),
      },
    ]);
  });

  it('shares the remaining photos, with a warning, when a file is missing', async () => {
    const app = await openAlarm();
    await app.phone.fileStorage.deleteFile(
      app.readAlarmEvents()[0].photos[0].filePath,
    );
    await pressButton('Share for a police report');
    expect(app.phone.externalApps.sharedContents[0].imagePaths).toHaveLength(2);
    expect(screen.getByText(/was left out/)).toBeOnTheScreen();
  });

  it('reports a failed share', async () => {
    const app = await openAlarm();
    app.phone.externalApps.behavior = 'fail';
    await pressButton('Share for a police report');
    expect(screen.getByText(/Could not share/)).toBeOnTheScreen();
  });

  it('links to the theft kit when no IMEI is stored', async () => {
    await openAlarm();
    await pressButton(/Add your IMEI/);
    expect(screen.getByLabelText('IMEI 1')).toBeVisible();
  });
});

describe('photo viewer', () => {
  it('moves to the next photo', async () => {
    await openPhoto('Photo 2 of 3');
    await pressButton('Next photo');
    expect(screen.getByRole('img', { name: 'Photo 3 of 3' })).toBeVisible();
  });

  it('deletes only the displayed photo', async () => {
    const app = await openPhoto('Photo 3 of 3');
    const [first, second, third] = app.readAlarmEvents()[0].photos;
    await pressButton('Delete photo');
    await pressButton('Delete');
    expect(app.readAlarmEvents()[0].photos).toEqual([first, second]);
    expect(app.phone.fileStorage.listFilePaths()).not.toContain(third.filePath);
  });

  it('shows the previous photo after the last one is deleted', async () => {
    await openPhoto('Photo 3 of 3');
    await pressButton('Delete photo');
    await pressButton('Delete');
    expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
  });

  it('returns to the event after deleting its only photo', async () => {
    await openEvents();
    await pressButton(/Taken out of pocket/);
    await pressButton('Photo 1 of 1');
    await pressButton('Delete photo');
    await pressButton('Delete');
    expect(
      screen.getByRole('heading', { name: 'Taken out of pocket' }),
    ).toBeVisible();
  });

  it('explains an unreadable file', async () => {
    await openPhoto('Photo 1 of 3');
    fireEvent(screen.getByRole('img', { name: 'Photo 1 of 3' }), 'error');
    expect(screen.getByText('Photo not found')).toBeVisible();
  });

  it('keeps the record of an unreadable file', async () => {
    const app = await openPhoto('Photo 1 of 3');
    fireEvent(screen.getByRole('img', { name: 'Photo 1 of 3' }), 'error');
    expect(app.readAlarmEvents()[0].photos).toHaveLength(3);
  });
});
