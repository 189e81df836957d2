import type { CameraFactory } from 'react-native-vision-camera';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import {
  createUnsettledPromise,
  flushMicrotasks,
} from '../../../dev/fakes/promises';
import {
  CAPTURE_TIMEOUT_MS,
  createAndroidFrontCamera,
  EXPOSURE_DELAY_MS,
} from './frontCamera';

function createFixture({
  width = 960,
  height = 1280,
  isForeground = true,
} = {}) {
  const scaledImage = {
    saveToTemporaryFileAsync: jest.fn(async () => '/cache/photo.jpg'),
    dispose: jest.fn(),
  };
  const image = {
    width,
    height,
    resizeAsync: jest.fn(async () => scaledImage),
    dispose: jest.fn(),
  };
  const photo = { toImageAsync: async () => image, dispose: jest.fn() };
  const output = {
    outputOrientation: 'up',
    capturePhoto: jest.fn(async () => photo),
  };
  const session = {
    isRunning: false,
    configure: jest.fn(async () => []),
    start: async () => {},
    addOnStartedListener: jest.fn(),
    addOnErrorListener: jest.fn(),
    dispose: jest.fn(),
  };
  const orientationManager = {
    startOrientationUpdates: jest.fn(),
    stopOrientationUpdates: jest.fn(),
  };
  const library = {
    cameraPermissionStatus: 'authorized',
    createPhotoOutput: () => output,
    createOrientationManager: () => orientationManager,
    createCameraSession: jest.fn(async () => session),
  };
  const clock = new FakeClock();
  const camera = createAndroidFrontCamera(
    () => library as unknown as CameraFactory,
    { isForeground: () => isForeground },
    clock,
  );

  async function emitStartedEvent() {
    await flushMicrotasks();
    session.addOnStartedListener.mock.lastCall?.[0]();
  }

  /** Resolves with the URI or the error, once the timeout has elapsed. */
  async function runCapture(emitEvent = emitStartedEvent) {
    const result = camera.capturePhoto().catch(error => error);
    await emitEvent();
    await clock.advanceTimeAsync(CAPTURE_TIMEOUT_MS);
    return result;
  }

  return {
    camera,
    library,
    session,
    output,
    photo,
    image,
    scaledImage,
    orientationManager,
    clock,
    emitStartedEvent,
    runCapture,
  };
}

it('resolves with the URI of the saved JPEG', async () => {
  const { runCapture } = createFixture();
  expect(await runCapture()).toBe('file:///cache/photo.jpg');
});

it('binds only an unmirrored photo output to the front camera', async () => {
  const { session, output, runCapture } = createFixture();
  await runCapture();
  expect(session.configure).toHaveBeenCalledWith([
    expect.objectContaining({
      input: 'front',
      outputs: [{ output, mirrorMode: 'off' }],
    }),
  ]);
});

it('captures with no flash or shutter sound', async () => {
  const { output, runCapture } = createFixture();
  await runCapture();
  expect(output.capturePhoto).toHaveBeenCalledWith(
    { flashMode: 'off', enableShutterSound: false },
    {},
  );
});

it('counts the exposure delay from the started event', async () => {
  const { camera, output, clock, emitStartedEvent } = createFixture();
  camera.capturePhoto();
  await clock.advanceTimeAsync(2000);
  await emitStartedEvent();
  await clock.advanceTimeAsync(EXPOSURE_DELAY_MS - 1);
  expect(output.capturePhoto).not.toHaveBeenCalled();
  await clock.advanceTimeAsync(1);
  expect(output.capturePhoto).toHaveBeenCalled();
});

it('captures with no started event when the camera is already open', async () => {
  const { session, runCapture } = createFixture();
  session.isRunning = true;
  expect(await runCapture(flushMicrotasks)).toBe('file:///cache/photo.jpg');
});

it('applies the physical orientation of the phone to the output', () => {
  const { camera, output, orientationManager } = createFixture();
  camera.capturePhoto();
  orientationManager.startOrientationUpdates.mock.lastCall[0]('left');
  expect(output.outputOrientation).toBe('left');
});

it.each([
  [2448, 3264, 960, 1280],
  [1920, 1080, 1280, 720],
  [480, 640, 480, 640],
])('saves %i x %i px as %i x %i px', async (width, height, ...expectedSize) => {
  const { image, runCapture } = createFixture({ width, height });
  await runCapture();
  expect(image.resizeAsync).toHaveBeenCalledWith(...expectedSize);
});

it('releases every native resource after a capture', async () => {
  const { session, photo, image, scaledImage, orientationManager, runCapture } =
    createFixture();
  await runCapture();
  for (const resource of [session, photo, image, scaledImage]) {
    expect(resource.dispose).toHaveBeenCalledTimes(1);
  }
  expect(orientationManager.stopOrientationUpdates).toHaveBeenCalled();
});

it('rejects when the camera never opens', async () => {
  const { runCapture } = createFixture();
  const error = await runCapture(flushMicrotasks);
  expect(error.message).toContain(`${CAPTURE_TIMEOUT_MS} ms`);
});

it('rejects when the session reports an error', async () => {
  const { camera, session } = createFixture();
  const result = camera.capturePhoto();
  await flushMicrotasks();
  session.addOnErrorListener.mock.lastCall[0](new Error('Camera disabled'));
  await expect(result).rejects.toThrow('Camera disabled');
});

it('closes the session when the capture never settles', async () => {
  const { session, output, runCapture } = createFixture();
  output.capturePhoto.mockImplementation(createUnsettledPromise);
  await runCapture();
  expect(session.dispose).toHaveBeenCalledTimes(1);
});

it('closes the session when configure rejects', async () => {
  const { session, runCapture } = createFixture();
  session.configure.mockRejectedValue(new Error('No front camera'));
  await runCapture();
  expect(session.dispose).toHaveBeenCalledTimes(1);
});

it('rejects without a session when the permission is denied', async () => {
  const { camera, library } = createFixture();
  library.cameraPermissionStatus = 'denied';
  await expect(camera.capturePhoto()).rejects.toThrow('received denied');
  expect(library.createCameraSession).not.toHaveBeenCalled();
});

it('rejects when no activity is resumed', async () => {
  const { camera } = createFixture({ isForeground: false });
  await expect(camera.capturePhoto()).rejects.toThrow('resumed activity');
});
