import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { useIsScreenVisible } from './useIsScreenVisible';

interface QueryResult<Value> {
  /** Null until the first read ends, and after a failed read. */
  value: Value | null;
  hasFailed: boolean;
}

export interface DeviceQuery<Value> extends QueryResult<Value> {
  /** Resolves with the new value, or with null when the read fails. */
  refreshValue(): Promise<Value | null>;
}

/**
 * Calls `readValue`, which must be memoized, each time the screen becomes
 * visible. It serves device facts for which Android sends no change event.
 */
export function useDeviceQuery<Value>(
  operation: string,
  readValue: () => Promise<Value>,
): DeviceQuery<Value> {
  const { errorLog } = useServices().platform;
  const isVisible = useIsScreenVisible();
  const latestRequestId = useRef(0);
  const [result, setResult] = useState<QueryResult<Value>>({
    value: null,
    hasFailed: false,
  });

  const refreshValue = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    const value = await readValue().catch(error => {
      errorLog.logError(operation, error);
      return null;
    });
    if (requestId === latestRequestId.current) {
      setResult({ value, hasFailed: value === null });
    }
    return value;
  }, [errorLog, operation, readValue]);

  useEffect(() => {
    if (isVisible) {
      refreshValue();
    }
  }, [isVisible, refreshValue]);

  return { ...result, refreshValue };
}
