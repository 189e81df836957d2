import type { FakePhone } from '../fakes/FakePhone';

export const INJECTED_ERROR_MESSAGE = 'Injected render error';

/** Makes every screen that formats a time throw. Returns a function that removes the fault. */
export function injectRenderError({ deviceInfo }: FakePhone): () => void {
  const { uses24HourClock } = deviceInfo;
  deviceInfo.uses24HourClock = () => {
    throw new Error(INJECTED_ERROR_MESSAGE);
  };
  return () => {
    deviceInfo.uses24HourClock = uses24HourClock;
  };
}
