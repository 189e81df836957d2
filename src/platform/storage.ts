/** Synchronous persistent storage. A write throws when it fails. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  /** Does nothing when `key` does not exist. */
  deleteKey(key: string): void;
  /** In no particular order. */
  listKeys(): string[];
}

/** Files in the app's private storage, which no backup includes. */
export interface FileStorage {
  /**
   * Moves a temporary file from a picker or the camera into app storage and
   * resolves with its path. A failure leaves neither file behind.
   */
  importFile(temporaryUri: string, fileName: string): Promise<string>;
  /** Also resolves when the file does not exist. */
  deleteFile(filePath: string): Promise<void>;
  hasFile(filePath: string): Promise<boolean>;
  /** The URI from which an `Image` loads `filePath`. */
  getImageUri(filePath: string): string;
}
