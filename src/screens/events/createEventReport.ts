import type { TFunction } from 'i18next';
import type { DateFormatter } from '../../i18n/dateFormatter';
import type { SharedContent } from '../../platform/externalApps';
import { getEventPhotos, type LoggedEvent } from '../../store/schemas/events';
import { joinParagraphs } from '../theftKit/sharedText';
import { getEventTitle, listFailedPhotoLines } from './eventPresentation';
import {
  formatEventOffset,
  getEventDurationMs,
  getPhotoTimeMs,
  listPhotoDelayLines,
} from './eventTimes';
import { formatDuration } from './formatDuration';

function listFacts(
  event: LoggedEvent,
  t: TFunction,
): [label: string, value: string][] {
  const durationMs = getEventDurationMs(event);
  const duration =
    durationMs === null
      ? t('events.details.unknown')
      : formatDuration(durationMs, t);
  if (event.kind === 'interruption') {
    return [[t('events.details.unprotected'), duration]];
  }
  const facts: [string, string][] = [[t('events.details.duration'), duration]];
  if (event.sirenDurationMs !== null) {
    facts.push([
      t('events.details.sirenDuration'),
      formatDuration(event.sirenDurationMs, t),
    ]);
  }
  return [
    ...facts,
    [t('events.details.outcome'), t(`events.outcomes.${event.outcome}`)],
    [t('events.details.wrongPins'), String(event.wrongPins)],
  ];
}

/** Each time states its date and UTC offset, because the reader may be in another time zone. */
export function createEventReport(
  event: LoggedEvent,
  identityLines: string[],
  t: TFunction,
  dateFormatter: DateFormatter,
): SharedContent {
  const subject = t('events.reportSubject', { cause: getEventTitle(event, t) });
  const photos = getEventPhotos(event);

  function formatLine(label: string, value: string): string {
    return t('sharing.labeledValue', { label, value });
  }

  function formatTimestamp(wallTimeMs: number): string {
    const date = dateFormatter.formatDate(wallTimeMs, event.utcOffsetMs);
    const time = dateFormatter.formatExactTime(wallTimeMs, event.utcOffsetMs);
    return `${date} · ${time} ${formatEventOffset(event, dateFormatter)}`;
  }

  return {
    subject,
    // Messaging apps drop the subject, so the text repeats it.
    text: joinParagraphs([
      [subject],
      [
        formatLine(
          t('events.details.started'),
          formatTimestamp(event.startedAt),
        ),
        ...listFacts(event, t).map(fact => formatLine(...fact)),
        ...listFailedPhotoLines(event, t),
      ],
      ...photos.map((photo, index) => [
        formatLine(
          t('photos.position', { position: index + 1, total: photos.length }),
          t(`photos.reasons.${photo.reason}`),
        ),
        formatTimestamp(getPhotoTimeMs(event, photo)),
        ...listPhotoDelayLines(event, photo, t),
        // The receiving app can reorder the attachments.
        ...photo.filePath.split('/').slice(-1),
      ]),
      identityLines,
    ]),
    imagePaths: photos.map(photo => photo.filePath),
  };
}
