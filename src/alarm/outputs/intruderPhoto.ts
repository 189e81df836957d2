import { v4 as createUuid } from 'uuid';
import { runIsolatedAsync } from '../../async/runIsolated';
import type { IntruderPhoto, OpenEvent } from '../../store/schemas/events';
import type { Effect, EngineContext } from '../engine/EngineContext';

export type PhotoRequest = Pick<IntruderPhoto, 'eventId' | 'reason'>;

function attachToEvent(
  { stores, dispatch }: EngineContext,
  photo: IntruderPhoto,
): boolean {
  const { event } = stores.armState.getState();
  if (event?.id !== photo.eventId) {
    return stores.events.addPhoto(photo);
  }
  dispatch({
    type: 'openEventChanged',
    eventId: event.id,
    changes: { photos: [...event.photos, photo] },
  });
  return true;
}

/** Captures a photo and attaches it to its event, open or ended. It keeps no unattached file. */
export async function takeIntruderPhoto(
  context: EngineContext,
  request: PhotoRequest,
): Promise<void> {
  const { frontCamera, fileStorage, clock } = context.platform;
  const temporaryUri = await frontCamera.capturePhoto();
  const id = createUuid();
  const takenAt = clock.getWallTimeMs();
  const filePath = await fileStorage.importFile(
    temporaryUri,
    `intruder-${id}.jpg`,
  );
  let isAttached = false;
  try {
    isAttached = attachToEvent(context, { ...request, id, takenAt, filePath });
  } finally {
    if (!isAttached) {
      await fileStorage.deleteFile(filePath);
    }
  }
}

export const PHOTO_REQUEST_TIMEOUT_MS = 10_000;

/** Takes intruder photos one at a time, and only while the alarm screen is visible. */
export interface PhotoQueue extends Effect {
  isCapturing(): boolean;
}

function getDueReason(
  previous: OpenEvent | null,
  event: OpenEvent,
): PhotoRequest['reason'] | null {
  if (previous?.id === event.id) {
    return event.wrongPins > previous.wrongPins ? 'WrongPin' : null;
  }
  // An event restored after a process death may have its first photo already.
  if (event.photos.length > 0) {
    return null;
  }
  return event.trigger === 'wrongPin' ? 'WrongPin' : 'Alarm';
}

export function createPhotoQueue(context: EngineContext): PhotoQueue {
  const { appVisibility, clock, errorLog } = context.platform;
  let requests: PhotoRequest[] = [];
  let activeRequest: PhotoRequest | undefined;
  let previousEvent: OpenEvent | null = null;

  function startNextCapture(): void {
    if (activeRequest || !appVisibility.isForeground()) {
      return;
    }
    const request = requests.shift();
    if (!request) {
      return;
    }
    function finishCapture(): void {
      cancelTimeout();
      if (activeRequest === request) {
        activeRequest = undefined;
        startNextCapture();
      }
    }
    activeRequest = request;
    const cancelTimeout = clock.startTimer(
      PHOTO_REQUEST_TIMEOUT_MS,
      finishCapture,
    );
    runIsolatedAsync(errorLog, 'take intruder photo', () =>
      takeIntruderPhoto(context, request),
    ).then(finishCapture);
  }

  return {
    name: 'photo queue',
    isNeeded: ({ event, settings }) => event !== null && settings.intruderPhoto,
    startEffect() {
      // Requests remain when an earlier alarm ended before its screen was visible.
      requests = [];
      previousEvent = null;
      return appVisibility.subscribe(startNextCapture);
    },
    updateEffect({ event }) {
      const reason = event && getDueReason(previousEvent, event);
      previousEvent = event;
      if (event && reason) {
        requests.push({ eventId: event.id, reason });
        startNextCapture();
      }
    },
    isCapturing: () => activeRequest !== undefined,
  };
}
