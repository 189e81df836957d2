import type { Image } from 'react-native-nitro-image';
import type {
  CameraFactory,
  CameraPhotoOutput,
  CameraSession,
} from 'react-native-vision-camera';
import { rejectAfterTimeout } from '../../async/timers';
import type { FrontCamera } from '../device';
import type { AppVisibility } from '../system';
import type { Clock } from '../time';

/** Auto-exposure needs running frames: an immediate capture is too dark. */
export const EXPOSURE_DELAY_MS = 1000;
export const CAPTURE_TIMEOUT_MS = 8000;
const MAX_SIDE_PX = 1280;
const JPEG_QUALITY_PERCENT = 85;

/** `session.start()` resolves before the camera has opened. */
function openCamera(session: CameraSession): Promise<void> {
  return new Promise((resolve, reject) => {
    // The listeners end with the session. Removing one here would modify a
    // list that the library may be iterating on the UI thread.
    session.addOnStartedListener(resolve);
    session.addOnErrorListener(reject);
    session
      .start()
      .then(() => {
        // A camera still open from the previous photo emits no started event.
        if (session.isRunning) {
          resolve();
        }
      })
      .catch(reject);
  });
}

async function captureImage(
  session: CameraSession,
  output: CameraPhotoOutput,
  clock: Clock,
): Promise<Image> {
  await session.configure([
    {
      input: 'front',
      outputs: [{ output, mirrorMode: 'off' }],
      constraints: [],
    },
  ]);
  await openCamera(session);
  await new Promise<void>(resolve =>
    clock.startTimer(EXPOSURE_DELAY_MS, resolve),
  );
  const photo = await output.capturePhoto(
    { flashMode: 'off', enableShutterSound: false },
    {},
  );
  // toImageAsync rotates the pixels, so the file needs no EXIF orientation.
  return photo.toImageAsync().finally(() => photo.dispose());
}

async function runCaptureSession(
  camera: CameraFactory,
  clock: Clock,
): Promise<Image> {
  const output = camera.createPhotoOutput({
    targetResolution: { width: MAX_SIDE_PX * 0.75, height: MAX_SIDE_PX },
    containerFormat: 'jpeg',
    quality: 1,
    qualityPrioritization: 'balanced',
  });
  const orientationManager = camera.createOrientationManager('device');
  const pendingSession = camera.createCameraSession(false);
  try {
    orientationManager.startOrientationUpdates(orientation => {
      output.outputOrientation = orientation;
    });
    return await rejectAfterTimeout(
      pendingSession.then(session => captureImage(session, output, clock)),
      CAPTURE_TIMEOUT_MS,
      clock,
    );
  } finally {
    // Not awaited: after a timeout, the session may not exist yet.
    pendingSession.then(
      session => session.dispose(),
      () => {},
    );
    orientationManager.stopOrientationUpdates();
  }
}

/** The camera picks the nearest size it supports, which can exceed the target. */
async function saveScaledImage(image: Image): Promise<string> {
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
  const scaledImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  const filePath = await scaledImage
    .saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT)
    .finally(() => scaledImage.dispose());
  return `file://${filePath}`;
}

export function createAndroidFrontCamera(
  loadCamera: () => CameraFactory,
  appVisibility: Pick<AppVisibility, 'isForeground'>,
  clock: Clock,
): FrontCamera {
  return {
    async capturePhoto() {
      if (!appVisibility.isForeground()) {
        throw new Error('capturePhoto requires a resumed activity');
      }
      const camera = loadCamera();
      const permissionStatus = camera.cameraPermissionStatus;
      if (permissionStatus !== 'authorized') {
        throw new Error(
          `cameraPermissionStatus must be authorized, received ${permissionStatus}`,
        );
      }
      const image = await runCaptureSession(camera, clock);
      return saveScaledImage(image).finally(() => image.dispose());
    },
  };
}
