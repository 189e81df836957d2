import { createDebouncer } from '../async/timers';
import type { PlatformServices } from '../platform/PlatformServices';

export const BILLING_TIMEOUT_MS = 15_000;

/**
 * Settles as `request` does, or rejects after `BILLING_TIMEOUT_MS` in the foreground.
 * Play's purchase sheet pauses the activity, so the time spent paying does not count.
 */
export function applyBillingTimeout<Result>(
  request: Promise<Result>,
  { appVisibility, clock }: Pick<PlatformServices, 'appVisibility' | 'clock'>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const debouncer = createDebouncer(clock, BILLING_TIMEOUT_MS, () => {
      cancelTimeout();
      reject(new Error(`Play did not respond within ${BILLING_TIMEOUT_MS} ms`));
    });
    const unsubscribe = appVisibility.subscribe(debouncer.setCondition);
    function cancelTimeout(): void {
      unsubscribe();
      debouncer.setCondition(false);
    }
    debouncer.setCondition(appVisibility.isForeground());
    request.finally(cancelTimeout).then(resolve, reject);
  });
}
