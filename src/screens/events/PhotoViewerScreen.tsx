import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { getEventPhotos } from '../../store/schemas/events';
import { spacing } from '../../theme/metrics';
import { FullScreenPhoto } from '../photos/FullScreenPhoto';
import {
  appendOtherTimeZone,
  getPhotoTimeMs,
  listPhotoDelayLines,
} from './eventTimes';
import { PhotoPager } from './PhotoPager';
import { useEvent } from './useEvents';

export function PhotoViewerScreen({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>): ReactElement | null {
  const { t } = useTranslation();
  const { stores } = useServices();
  const dateFormatter = useDateFormatter();
  const event = useEvent(route.params.eventId);
  const photos = event ? getEventPhotos(event) : [];
  const [selectedIndex, setSelectedIndex] = useState(() =>
    photos.findIndex(({ id }) => id === route.params.photoId),
  );
  // Deleting the last photo leaves selectedIndex past the end.
  const index = Math.min(selectedIndex, photos.length - 1);
  if (!event || index < 0) {
    return null;
  }
  const photo = photos[index];
  const hasOtherPhotos = photos.length > 1;
  const timeMs = getPhotoTimeMs(event, photo);
  const time = appendOtherTimeZone(
    dateFormatter.formatExactTime(timeMs, event.utcOffsetMs),
    event,
    dateFormatter,
  );
  const detailLines = [
    dateFormatter.formatDate(timeMs, event.utcOffsetMs),
    ...listPhotoDelayLines(event, photo, t),
  ];

  async function deletePhoto(): Promise<void> {
    await stores.events.deletePhoto(photo);
    if (!hasOtherPhotos) {
      navigation.goBack();
    }
  }

  return (
    <FullScreenPhoto
      title={t('photos.position', {
        position: index + 1,
        total: photos.length,
      })}
      filePath={photo.filePath}
      onDelete={deletePhoto}
      footer={
        <>
          <View accessible style={styles.caption}>
            <AppText variant="heading" isCentered>
              {`${t(`photos.reasons.${photo.reason}`)} · ${time}`}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered>
              {detailLines.join('\n')}
            </AppText>
          </View>
          {hasOtherPhotos && (
            <PhotoPager
              photos={photos}
              selectedIndex={index}
              onSelect={setSelectedIndex}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ caption: { paddingVertical: spacing.xs } });
