import { v4 as createUuid } from 'uuid';
import type { IntruderPhoto } from '../../store/eventSchema';
import type { EngineContext } from '../EngineContext';

export type PhotoRequest = Pick<IntruderPhoto, 'eventId' | 'reason'>;

function attachToEvent(
  { stores, dispatch }: EngineContext,
  photo: IntruderPhoto,
): boolean {
  if (stores.armState.getState().event?.id !== photo.eventId) {
    return stores.events.addPhoto(photo);
  }
  dispatch({ type: 'photoSaved', photo });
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
