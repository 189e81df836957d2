/** How an asynchronous device call ends. With `hang` it never settles. */
export type CallBehavior = 'succeed' | 'fail' | 'hang';

/** Exceeds the longest chain of promise callbacks that one device event starts. */
const MICROTASK_FLUSH_COUNT = 60;

export function createUnsettledPromise(): Promise<never> {
  return new Promise(() => {});
}

/** Lets pending promise callbacks run, without a timer of the host. */
export async function flushMicrotasks(): Promise<void> {
  for (let index = 0; index < MICROTASK_FLUSH_COUNT; index += 1) {
    await Promise.resolve();
  }
}

/** Resolves, rejects or stays unsettled, as `behavior` says. */
export async function applyBehavior(
  behavior: CallBehavior,
  methodName: string,
): Promise<void> {
  if (behavior === 'fail') {
    throw new Error(`${methodName} failed because behavior is "fail"`);
  }
  if (behavior === 'hang') {
    await createUnsettledPromise();
  }
}
