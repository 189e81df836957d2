/** Synchronous persistent storage. A write throws when it fails. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
}
