import type { ErrorLog } from '../../src/platform/system';

export class FakeErrorLog implements ErrorLog {
  readonly entries: { operation: string; error: unknown }[] = [];

  logError(operation: string, error: unknown): void {
    this.entries.push({ operation, error });
  }
}
