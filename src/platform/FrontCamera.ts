export interface FrontCamera {
  /**
   * Resolves with the URI of a temporary JPEG of at most 1280 px a side.
   * Rejects, without a prompt, when the permission or the activity is missing.
   */
  capturePhoto(): Promise<string>;
}
