export interface Torch {
  /** Rejects when the phone has no torch or the camera is in use. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
