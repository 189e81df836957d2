export interface SharedContent {
  subject: string;
  text: string;
  /** `FileStorage` paths of existing images. */
  imagePaths: string[];
}

export interface ExternalApps {
  /** Opens the system share sheet. Resolves false when the owner dismisses it. */
  shareContent(content: SharedContent): Promise<boolean>;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export interface Dialer {
  /** Calls directly, also on a locked phone. Rejects without the call permission. */
  placeCall(phoneNumber: string): Promise<void>;
  /** Opens the dialer with the number filled in, which needs an unlocked phone. */
  openDialer(phoneNumber: string): Promise<void>;
}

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
