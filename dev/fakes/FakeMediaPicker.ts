import type {
  MediaPicker,
  PickedRingtone,
  PickedSoundFile,
} from '../../src/platform/externalApps';
import type { FakeAppVisibility } from './FakeAppVisibility';
import type { FakeFileStorage } from './FakeFileStorage';
import { PLAYABLE_SOUND_CONTENT } from './FakeSoundPlayer';
import type { FakeSystemSettings } from './FakeSystemSettings';
import { applyBehavior, type CallBehavior } from './promises';
import { drawBillPhoto } from './sampleImages';

type PickerBehavior = CallBehavior | 'cancel';

const SOUND_FILES = {
  valid: {
    name: 'Guard dog.mp3',
    sizeBytes: 480_000,
    content: PLAYABLE_SOUND_CONTENT,
  },
  oversized: {
    name: 'Concert recording.wav',
    sizeBytes: 64_000_000,
    content: PLAYABLE_SOUND_CONTENT,
  },
  corrupt: { name: 'Incomplete download.mp3', sizeBytes: 2048, content: '' },
};

export class FakeMediaPicker implements MediaPicker {
  behavior: PickerBehavior = 'succeed';
  /** What the owner chooses in the sound file picker. */
  soundFile: keyof typeof SOUND_FILES = 'valid';
  /** What the owner chooses in the ringtone picker. */
  ringtone: PickedRingtone = {
    uri: 'content://media/internal/audio/media/42',
    name: 'Morning Bells',
  };

  constructor(
    private readonly systemSettings: FakeSystemSettings,
    private readonly fileStorage: FakeFileStorage,
    private readonly appVisibility: FakeAppVisibility,
  ) {}

  pickImage(): Promise<string | null> {
    return this.showPicker(() =>
      this.fileStorage.createTemporaryFile(drawBillPhoto()),
    );
  }

  async captureImage(): Promise<string | null> {
    if (!this.systemSettings.requirements.camera) {
      throw new Error('captureImage requires the CAMERA permission');
    }
    return this.pickImage();
  }

  pickRingtone(): Promise<PickedRingtone | null> {
    return this.showPicker(() => this.ringtone);
  }

  pickSoundFile(): Promise<PickedSoundFile | null> {
    const { name, sizeBytes, content } = SOUND_FILES[this.soundFile];
    return this.showPicker(() => ({
      name,
      sizeBytes,
      createTemporaryCopy: async () =>
        this.fileStorage.createTemporaryFile(content),
    }));
  }

  private async showPicker<Result>(
    getResult: () => Result,
  ): Promise<Result | null> {
    await this.appVisibility.showSystemActivity();
    if (this.behavior === 'cancel') {
      return null;
    }
    await applyBehavior(this.behavior, 'showPicker');
    return getResult();
  }
}
