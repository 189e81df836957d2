export interface PickedRingtone {
  uri: string;
  name: string;
}

export interface PickedSoundFile {
  name: string;
  sizeBytes: number;
  /** Copies the file to the cache and resolves with the copy's URI. */
  createTemporaryCopy(): Promise<string>;
}

/** The system pickers. Each method resolves null when the owner cancels. */
export interface MediaPicker {
  /** Resolves with the URI of a temporary image. */
  pickImage(): Promise<string | null>;
  /** As `pickImage`, from the camera app. Rejects without the camera permission. */
  captureImage(): Promise<string | null>;
  pickRingtone(): Promise<PickedRingtone | null>;
  pickSoundFile(): Promise<PickedSoundFile | null>;
}
