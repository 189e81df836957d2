import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import type { LoggedEvent } from '../../store/schemas/events';

/** Undefined once the event is deleted, while its screen is still closing. */
export function useEvent(eventId: string): LoggedEvent | undefined {
  const { events } = useServices().stores;
  return useStore(events, () => events.findEvent(eventId));
}

/** Returns a function that runs a deletion, and clears Home's summary if its event was deleted. */
export function useEventDeletion(): (
  deleteEvents: () => Promise<void>,
) => Promise<void> {
  const { events, armingSummary } = useServices().stores;
  return deleteEvents =>
    deleteEvents().finally(() => {
      const { eventId } = armingSummary.getState();
      if (eventId !== null && !events.findEvent(eventId)) {
        armingSummary.saveWithRetry({
          isVisible: false,
          eventId: null,
          severity: 0,
        });
      }
    });
}
