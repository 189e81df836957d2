import { v4 as createUuid } from 'uuid';
import { runIsolatedAsync } from '../../async/runIsolated';
import { rejectAfterTimeout } from '../../async/timers';
import type { IntruderPhoto, OpenEvent } from '../../store/schemas/events';
import type { Effect, EngineContext } from '../engine/EngineContext';

export const PHOTO_REQUEST_TIMEOUT_MS = 10_000;
/** Face unlock, for one, holds the front camera for a moment after the screen turns on. */
export const PHOTO_RETRY_DELAY_MS = 1000;
const MAX_RETRY_COUNT = 2;
const MAX_PHOTO_COUNT = 20;

interface PhotoRequest extends Pick<IntruderPhoto, 'eventId' | 'reason'> {
  eventStartMs: OpenEvent['startMs'];
  retryCount: number;
}

type PhotoFields = Pick<OpenEvent, 'photos' | 'failedPhotoCount'>;

/** Returns the alarm, open or ended, or undefined when it has been deleted. */
function findAlarm(
  { stores }: EngineContext,
  eventId: string,
): PhotoFields | undefined {
  const { event: openEvent } = stores.armState.getState();
  if (openEvent?.id === eventId) {
    return openEvent;
  }
  const event = stores.events.findEvent(eventId);
  return event?.kind === 'alarm' ? event : undefined;
}

function updateAlarm(
  { stores, dispatch }: EngineContext,
  eventId: string,
  changes: Partial<PhotoFields>,
): void {
  if (stores.armState.getState().event?.id === eventId) {
    dispatch({ type: 'openEventChanged', eventId, changes });
  } else {
    stores.events.updateAlarm(eventId, changes);
  }
}

/** Returns the photos that the event does not keep. A full event keeps its first ones and the latest. */
function attachPhoto(
  context: EngineContext,
  photo: IntruderPhoto,
): IntruderPhoto[] {
  const photos = findAlarm(context, photo.eventId)?.photos;
  if (!photos) {
    return [photo];
  }
  updateAlarm(context, photo.eventId, {
    photos: [...photos.slice(0, MAX_PHOTO_COUNT - 1), photo],
  });
  return photos.slice(MAX_PHOTO_COUNT - 1);
}

async function takePhoto(
  context: EngineContext,
  { eventId, reason, eventStartMs }: PhotoRequest,
): Promise<void> {
  const { frontCamera, fileStorage, clock, errorLog } = context.platform;
  const temporaryUri = await frontCamera.capturePhoto();
  const id = createUuid();
  const discardedPhotos = attachPhoto(context, {
    id,
    eventId,
    reason,
    takenAt: clock.getWallTimeMs(),
    delayMs:
      eventStartMs === null
        ? null
        : Math.max(0, clock.getMonotonicTimeMs() - eventStartMs),
    filePath: await fileStorage.importFile(temporaryUri, `intruder-${id}.jpg`),
  });
  for (const { filePath } of discardedPhotos) {
    runIsolatedAsync(errorLog, 'delete discarded photo', () =>
      fileStorage.deleteFile(filePath),
    );
  }
}

/** A denied camera permission skips the photo silently, so it is not counted. */
function countFailure(context: EngineContext, { eventId }: PhotoRequest): void {
  const { systemSettings, errorLog } = context.platform;
  runIsolatedAsync(errorLog, 'count failed photo', async () => {
    const status = await systemSettings.getStatus();
    const alarm = findAlarm(context, eventId);
    if (alarm && status.camera) {
      updateAlarm(context, eventId, {
        failedPhotoCount: alarm.failedPhotoCount + 1,
      });
    }
  });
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

/** Takes intruder photos one at a time, and only while the app is visible. */
export interface PhotoQueue extends Effect {
  isCapturing(): boolean;
}

export function createPhotoQueue(context: EngineContext): PhotoQueue {
  const { appVisibility, clock, errorLog } = context.platform;
  let requests: PhotoRequest[] = [];
  let isCapturing = false;
  let openEvent: OpenEvent | null = null;

  function addRequest(request: PhotoRequest): void {
    requests.push(request);
    startNextCapture();
  }

  function handleFailure(request: PhotoRequest, error: unknown): void {
    errorLog.logError('take intruder photo', error);
    if (request.retryCount === MAX_RETRY_COUNT) {
      countFailure(context, request);
      return;
    }
    clock.startTimer(PHOTO_RETRY_DELAY_MS, () =>
      addRequest({ ...request, retryCount: request.retryCount + 1 }),
    );
  }

  /** Only an open alarm waits for its screen. After its end, the next person to open the app is the owner. */
  function dropEndedRequests(): void {
    const isOpen = ({ eventId }: PhotoRequest): boolean =>
      eventId === openEvent?.id;
    requests
      .filter(request => !isOpen(request))
      .forEach(request => countFailure(context, request));
    requests = requests.filter(isOpen);
  }

  function startNextCapture(): void {
    if (!appVisibility.isForeground()) {
      dropEndedRequests();
      return;
    }
    const request = isCapturing ? undefined : requests.shift();
    if (!request) {
      return;
    }
    isCapturing = true;
    // A capture that finishes after the timeout still attaches its photo.
    rejectAfterTimeout(
      takePhoto(context, request),
      PHOTO_REQUEST_TIMEOUT_MS,
      clock,
    )
      .catch(error => handleFailure(request, error))
      .finally(() => {
        isCapturing = false;
        startNextCapture();
      });
  }

  return {
    name: 'photo queue',
    isNeeded: ({ event, settings }) => event !== null && settings.intruderPhoto,
    startEffect() {
      const unsubscribe = appVisibility.subscribe(startNextCapture);
      return () => {
        unsubscribe();
        openEvent = null;
        startNextCapture();
      };
    },
    updateEffect({ event }) {
      const reason = event && getDueReason(openEvent, event);
      openEvent = event;
      if (event && reason) {
        addRequest({
          eventId: event.id,
          eventStartMs: event.startMs,
          reason,
          retryCount: 0,
        });
      }
    },
    isCapturing: () => isCapturing,
  };
}
