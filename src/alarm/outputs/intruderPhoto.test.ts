import { CAPTURE_DURATION_MS } from '../../../dev/fakes/FakeFrontCamera';
import { startApp } from '../../../dev/testing/TestApp';
import { TEST_PIN, WRONG_PIN } from '../../../dev/testPins';
import {
  PHOTO_REQUEST_TIMEOUT_MS,
  PHOTO_RETRY_DELAY_MS,
} from './intruderPhoto';

async function triggerWithPhotos(setUp?) {
  const settings = { intruderPhoto: true, graceSeconds: 0, autoStopMinutes: 1 };
  const app = await startApp({ isPro: true, settings, setUp });
  await app.startRinging();
  return app;
}

function blockAlarmScreen(phone) {
  phone.systemSettings.setRequirement('overlay', false);
  phone.systemSettings.setRequirement('fullScreenIntent', false);
  phone.deviceMonitor.lockPhone();
}

it('takes one photo at the trigger and one at each wrong PIN', async () => {
  const app = await triggerWithPhotos();
  [WRONG_PIN, WRONG_PIN].forEach(app.engine.submitPin);
  await app.advanceTimeMs(3 * CAPTURE_DURATION_MS);
  expect(app.armState.event.photos.map(photo => photo.reason)).toEqual([
    'Alarm',
    'WrongPin',
    'WrongPin',
  ]);
});

it('takes no photo without Pro', async () => {
  const app = await startApp({ settings: { intruderPhoto: true } });
  await app.startRinging();
  expect(app.phone.frontCamera.photoCount).toBe(0);
});

it('attaches a photo that finishes after the event ended', async () => {
  const app = await triggerWithPhotos();
  app.engine.submitPin(TEST_PIN);
  await app.advanceTimeMs(CAPTURE_DURATION_MS);
  expect(app.readAlarmEvents()[0].photos).toHaveLength(1);
});

it('deletes a photo that finishes after its event was deleted', async () => {
  const app = await triggerWithPhotos();
  app.engine.submitPin(TEST_PIN);
  await app.stores.events.deleteEvent(app.readEvents()[0].id);
  await app.advanceTimeMs(CAPTURE_DURATION_MS);
  expect(app.phone.fileStorage.listFilePaths()).toEqual([]);
});

it('waits until the alarm screen is visible', async () => {
  const app = await triggerWithPhotos(blockAlarmScreen);
  await app.advanceTimeMs(20_000);
  app.phone.deviceMonitor.setScreenOn(true);
  await app.advanceTimeMs(CAPTURE_DURATION_MS);
  expect(app.armState.event.photos).toHaveLength(1);
});

it('drops the request of an alarm that ended before its screen was visible', async () => {
  const app = await triggerWithPhotos(blockAlarmScreen);
  await app.advanceTimeMs(70_000);
  app.phone.deviceMonitor.unlockPhone();
  await app.advanceTimeMs(CAPTURE_DURATION_MS);
  expect(app.phone.frontCamera.photoCount).toBe(0);
});

it.each([
  [
    'the permission is denied',
    phone => phone.systemSettings.setRequirement('camera', false),
  ],
  ['the camera hangs', phone => (phone.frontCamera.behavior = 'hang')],
  ['the disk is full', phone => (phone.fileStorage.isDiskFull = true)],
])('rings without a photo when %s', async (_, setUp) => {
  const app = await triggerWithPhotos(setUp);
  await app.advanceTimeMs(PHOTO_REQUEST_TIMEOUT_MS);
  expect(app.armState).toMatchObject({
    state: 'Ringing',
    event: { photos: [] },
  });
});

it('starts the next capture after one times out', async () => {
  const app = await triggerWithPhotos(
    phone => (phone.frontCamera.behavior = 'hang'),
  );
  app.engine.submitPin(WRONG_PIN);
  await app.advanceTimeMs(CAPTURE_DURATION_MS);
  app.phone.frontCamera.behavior = 'succeed';
  await app.advanceTimeMs(PHOTO_REQUEST_TIMEOUT_MS);
  expect(app.armState.event.photos).toMatchObject([{ reason: 'WrongPin' }]);
});

it('suspends the torch during a capture', async () => {
  const app = await triggerWithPhotos();
  const setEnabled = jest.spyOn(app.phone.torch, 'setEnabled');
  await app.advanceTimeMs(CAPTURE_DURATION_MS - 1);
  expect(setEnabled.mock.calls).toEqual([[false]]);
});

it('measures the delay of a late photo on the monotonic clock', async () => {
  const app = await triggerWithPhotos(blockAlarmScreen);
  await app.advanceTimeMs(20_000);
  app.phone.clock.setWallTimeMs(app.phone.clock.getWallTimeMs() - 3_600_000);
  app.phone.deviceMonitor.setScreenOn(true);
  await app.advanceTimeMs(CAPTURE_DURATION_MS);
  expect(app.armState.event.photos[0].delayMs).toBe(21_000);
});

describe('failed capture', () => {
  const ATTEMPT_DURATION_MS = CAPTURE_DURATION_MS + PHOTO_RETRY_DELAY_MS;

  function failCamera(phone) {
    phone.frontCamera.behavior = 'fail';
  }

  it('is retried until the third attempt succeeds', async () => {
    const app = await triggerWithPhotos(failCamera);
    await app.advanceTimeMs(2 * ATTEMPT_DURATION_MS);
    app.phone.frontCamera.behavior = 'succeed';
    await app.advanceTimeMs(CAPTURE_DURATION_MS);
    expect(app.armState.event).toMatchObject({
      photos: [{ reason: 'Alarm' }],
      failedPhotoCount: 0,
    });
  });

  it('is counted after the third attempt, and not tried again', async () => {
    const app = await triggerWithPhotos(failCamera);
    await app.advanceTimeMs(2 * ATTEMPT_DURATION_MS + CAPTURE_DURATION_MS);
    app.phone.frontCamera.behavior = 'succeed';
    await app.advanceTimeMs(ATTEMPT_DURATION_MS);
    expect(app.armState.event).toMatchObject({
      photos: [],
      failedPhotoCount: 1,
    });
  });

  it('is counted when the event has ended meanwhile', async () => {
    const app = await triggerWithPhotos(failCamera);
    app.engine.submitPin(TEST_PIN);
    await app.advanceTimeMs(3 * ATTEMPT_DURATION_MS);
    expect(app.readAlarmEvents()[0].failedPhotoCount).toBe(1);
  });

  it('is counted when the alarm screen was never visible', async () => {
    const app = await triggerWithPhotos(blockAlarmScreen);
    await app.advanceTimeMs(70_000);
    expect(app.readAlarmEvents()[0].failedPhotoCount).toBe(1);
  });

  it('is not counted when the permission is denied', async () => {
    const app = await triggerWithPhotos(phone =>
      phone.systemSettings.setRequirement('camera', false),
    );
    await app.advanceTimeMs(3 * ATTEMPT_DURATION_MS);
    expect(app.armState.event.failedPhotoCount).toBe(0);
  });
});

describe('photo limit', () => {
  async function takePhotos(photoCount) {
    const app = await triggerWithPhotos();
    for (let wrongPins = 1; wrongPins < photoCount; wrongPins += 1) {
      // The lockout would spread this many wrong PINs over hours.
      const { event } = app.armState;
      app.stores.armState.saveChanges({ event: { ...event, wrongPins } });
      await app.advanceTimeMs(CAPTURE_DURATION_MS);
    }
    await app.advanceTimeMs(CAPTURE_DURATION_MS);
    return app;
  }

  it('keeps the first 19 photos and the latest', async () => {
    const app = await takePhotos(22);
    expect(
      app.armState.event.photos.map(
        ({ delayMs }) => delayMs / CAPTURE_DURATION_MS,
      ),
    ).toEqual([...Array.from({ length: 19 }, (_, index) => index + 1), 22]);
  });

  it('deletes the files of the photos in between', async () => {
    const app = await takePhotos(22);
    expect(app.phone.fileStorage.listFilePaths()).toEqual(
      app.armState.event.photos.map(({ filePath }) => filePath),
    );
  });
});
