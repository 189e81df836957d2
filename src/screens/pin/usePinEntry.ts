import { useEffect, useState } from 'react';
import { subscribeIsolated } from '../../async/runIsolated';
import type { DeviceState } from '../../platform/device';
import { useServices } from '../../services/ServicesContext';

export const IDLE_TIMEOUT_MS = 5000;
/** Digits that begin this soon after a rejection are probably the end of the rejected attempt. */
export const LEFTOVER_TIMEOUT_MS = 1000;

interface Entry {
  digits: string;
  /** The pause after which `digits` are cleared. */
  timeoutMs: number;
}

const EMPTY_ENTRY: Entry = { digits: '', timeoutMs: IDLE_TIMEOUT_MS };

interface PinEntry {
  digitCount: number;
  rejectionCount: number;
  appendDigit(digit: string): void;
  deleteDigit(): void;
  resetEntry(): void;
}

/**
 * Collects digits and submits them at `pinLength`; `submitPin` returns false to
 * reject them. A stray digit would shift every later attempt, so digits are
 * cleared after a pause and when the screen turns off.
 */
export function usePinEntry(
  pinLength: number,
  submitPin: (pin: string) => boolean,
): PinEntry {
  const { clock, deviceMonitor, errorLog } = useServices().platform;
  const [entry, setEntry] = useState(EMPTY_ENTRY);
  const [rejectionTimesMs, setRejectionTimesMs] = useState<number[]>([]);

  useEffect(() => {
    if (entry.digits !== '') {
      return clock.startTimer(entry.timeoutMs, () => setEntry(EMPTY_ENTRY));
    }
  }, [clock, entry]);

  // Not the activity's pause: Android also pauses it to deliver the alarm's intent.
  useEffect(
    () =>
      subscribeIsolated<DeviceState>(
        errorLog,
        deviceMonitor,
        ({ isScreenOn }) => {
          if (!isScreenOn) {
            setEntry(EMPTY_ENTRY);
          }
        },
      ),
    [deviceMonitor, errorLog],
  );

  function getNewEntryTimeoutMs(): number {
    const lastRejectionMs = rejectionTimesMs.at(-1) ?? -Infinity;
    return clock.getMonotonicTimeMs() - lastRejectionMs < LEFTOVER_TIMEOUT_MS
      ? LEFTOVER_TIMEOUT_MS
      : IDLE_TIMEOUT_MS;
  }

  return {
    digitCount: entry.digits.length,
    rejectionCount: rejectionTimesMs.length,
    appendDigit(digit) {
      const digits = entry.digits + digit;
      if (digits.length < pinLength) {
        const timeoutMs =
          entry.digits === '' ? getNewEntryTimeoutMs() : entry.timeoutMs;
        setEntry({ digits, timeoutMs });
        return;
      }
      setEntry(EMPTY_ENTRY);
      if (!submitPin(digits)) {
        setRejectionTimesMs([...rejectionTimesMs, clock.getMonotonicTimeMs()]);
      }
    },
    deleteDigit: () =>
      setEntry({ ...entry, digits: entry.digits.slice(0, -1) }),
    resetEntry() {
      setEntry(EMPTY_ENTRY);
      setRejectionTimesMs([]);
    },
  };
}
