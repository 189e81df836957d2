import type { FrontCamera } from '../../src/platform/device';
import type { AppVisibility } from '../../src/platform/system';
import type { Clock } from '../../src/platform/time';
import type { FakeFileStorage } from './FakeFileStorage';
import type { FakeSystemSettings } from './FakeSystemSettings';
import { applyBehavior, type CallBehavior } from './promises';
import { drawIntruderPhoto } from './sampleImages';

/** Opening the camera and adjusting the exposure. */
export const CAPTURE_DURATION_MS = 1000;

export class FakeFrontCamera implements FrontCamera {
  behavior: CallBehavior = 'succeed';
  isOpen = false;
  photoCount = 0;

  constructor(
    private readonly clock: Clock,
    private readonly appVisibility: AppVisibility,
    private readonly systemSettings: FakeSystemSettings,
    private readonly fileStorage: FakeFileStorage,
  ) {}

  async capturePhoto(): Promise<string> {
    if (!this.systemSettings.requirements.camera) {
      throw new Error('capturePhoto requires the CAMERA permission');
    }
    if (!this.appVisibility.isForeground()) {
      throw new Error('capturePhoto requires a resumed activity');
    }
    if (this.isOpen) {
      throw new Error('capturePhoto failed: CAMERA_IN_USE');
    }
    this.isOpen = true;
    await new Promise<void>(resolve => {
      this.clock.startTimer(CAPTURE_DURATION_MS, resolve);
    });
    this.isOpen = false;
    await applyBehavior(this.behavior, 'capturePhoto');
    this.photoCount += 1;
    return this.fileStorage.createTemporaryFile(
      drawIntruderPhoto(this.photoCount),
    );
  }

  releaseProcessResources(): void {
    this.isOpen = false;
  }
}
