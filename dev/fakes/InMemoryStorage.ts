import type { KeyValueStorage } from '../../src/platform/storage';

export class InMemoryStorage implements KeyValueStorage {
  failsWrites = false;
  writeCount = 0;
  values: Record<string, string> = {};

  getString(key: string): string | undefined {
    return this.values[key];
  }

  setString(key: string, value: string): void {
    if (this.failsWrites) {
      throw new Error(`Cannot write key ${key}: ENOSPC`);
    }
    this.writeCount += 1;
    this.values[key] = value;
  }
}
