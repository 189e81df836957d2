import type { TFunction } from 'i18next';
import type { DateFormatter } from '../../i18n/dateFormatter';
import type { SharedContent } from '../../platform/externalApps';
import { getEventPhotos, type LoggedEvent } from '../../store/schemas/events';
import type { TheftKit } from '../../store/schemas/theftKit';
import { joinParagraphs, listImeiLines } from '../theftKit/sharedText';
import { getEventTitle, listEventDetails } from './eventPresentation';

export function createEventReport(
  event: LoggedEvent,
  theftKit: TheftKit,
  t: TFunction,
  dateFormatter: DateFormatter,
): SharedContent {
  const subject = t('events.reportSubject', { cause: getEventTitle(event, t) });
  const detailLines = listEventDetails(event, t, dateFormatter).map(
    ({ label, value }) => t('sharing.labeledValue', { label, value }),
  );
  return {
    subject,
    // Messaging apps drop the subject, so the text repeats it.
    text: joinParagraphs([
      [subject, dateFormatter.formatDate(event.startedAt)],
      detailLines,
      listImeiLines(theftKit, t),
    ]),
    imagePaths: getEventPhotos(event).map(photo => photo.filePath),
  };
}
