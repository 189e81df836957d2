import type { Unsubscribe } from '../../src/platform/system';

export class ListenerSet<Value = void> {
  // Each entry is an object, so one function can hold two subscriptions.
  private readonly entries = new Set<{ listener(value: Value): void }>();

  get size(): number {
    return this.entries.size;
  }

  addListener(listener: (value: Value) => void): Unsubscribe {
    const entry = { listener };
    this.entries.add(entry);
    return () => {
      this.entries.delete(entry);
    };
  }

  /** Skips listeners that are added or removed during the emission. */
  emitValue(value: Value): void {
    for (const entry of Array.from(this.entries)) {
      if (this.entries.has(entry)) {
        entry.listener(value);
      }
    }
  }

  getNewestListener(): ((value: Value) => void) | undefined {
    return Array.from(this.entries).at(-1)?.listener;
  }

  removeAllListeners(): void {
    this.entries.clear();
  }
}
