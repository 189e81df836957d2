import type { KeyValueStorage } from '../../src/platform/storage';

export class InMemoryStorage implements KeyValueStorage {
  failsWrites = false;
  writeCount = 0;
  values: Record<string, string> = {};

  getString(key: string): string | undefined {
    return this.values[key];
  }

  setString(key: string, value: string): void {
    this.countWrite(key);
    this.values[key] = value;
  }

  /** MMKV appends a deletion to its file, so it fails as a write does. */
  deleteKey(key: string): void {
    if (key in this.values) {
      this.countWrite(key);
      delete this.values[key];
    }
  }

  /** MMKV keeps no order, so this does not return the order of insertion. */
  listKeys(): string[] {
    return Object.keys(this.values).sort();
  }

  private countWrite(key: string): void {
    if (this.failsWrites) {
      throw new Error(`Cannot write key ${key}: ENOSPC`);
    }
    this.writeCount += 1;
  }
}
