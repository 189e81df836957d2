/** Receives errors that the app survives. Nothing leaves the phone. */
export interface ErrorLog {
  logError(operation: string, error: unknown): void;
}
