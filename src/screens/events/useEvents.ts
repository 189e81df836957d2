import { useDeferredValue, useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import type { LoggedEvent } from '../../store/schemas/events';

/** The event list, newest first, or null while it loads. */
export function useEvents(): LoggedEvent[] | null {
  const eventStore = useServices().stores.events;
  const { events } = useStore(eventStore);
  // loadEvents blocks the thread, so it waits until the loading state is on screen.
  const isFirstRender = useDeferredValue(false, true);
  useEffect(() => {
    if (events === null && !isFirstRender) {
      eventStore.loadEvents();
    }
  }, [events, eventStore, isFirstRender]);
  return events;
}

/** Undefined once the event is deleted, while its screen is still closing. */
export function useEvent(eventId: string): LoggedEvent | undefined {
  return useEvents()?.find(event => event.id === eventId);
}
