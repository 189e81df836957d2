import type { FakePhone } from '../fakes/FakePhone';

/** Makes every screen that formats a time throw. Returns a function that removes the fault. */
export function injectRenderError({ deviceInfo }: FakePhone): () => void {
  const { uses24HourClock } = deviceInfo;
  deviceInfo.uses24HourClock = () => {
    throw new Error('Injected render error');
  };
  return () => {
    deviceInfo.uses24HourClock = uses24HourClock;
  };
}
