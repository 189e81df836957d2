import type { Stores } from '../../src/store/createStores';

/** Fills the event list, so that the next event is stored at index `eventCount`. */
export function addInterruptions({ events }: Stores, eventCount: number): void {
  for (let index = 0; index < eventCount; index += 1) {
    events.saveEvent({
      kind: 'interruption',
      id: `earlier-${index}`,
      cause: 'appStopped',
      startedAt: index,
      utcOffsetMs: 0,
      durationMs: 0,
      alarmId: null,
    });
  }
}
