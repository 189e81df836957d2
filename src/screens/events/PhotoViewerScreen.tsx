import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { getEventPhotos } from '../../store/schemas/events';
import { spacing } from '../../theme/metrics';
import { FullScreenPhoto } from '../photos/FullScreenPhoto';
import { useEvent } from './useEvents';

export function PhotoViewerScreen({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>): ReactElement | null {
  const { t } = useTranslation();
  const { stores } = useServices();
  const { formatDate, formatTime } = useDateFormatter();
  const event = useEvent(route.params.eventId);
  const photos = event ? getEventPhotos(event) : [];
  const [selectedIndex, setSelectedIndex] = useState(() =>
    photos.findIndex(({ id }) => id === route.params.photoId),
  );
  const lastIndex = photos.length - 1;
  // Deleting the last photo leaves selectedIndex past the end.
  const index = Math.min(selectedIndex, lastIndex);
  if (index < 0) {
    return null;
  }
  const photo = photos[index];
  const hasOtherPhotos = photos.length > 1;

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
        <View style={styles.footer}>
          {hasOtherPhotos && (
            <IconButton
              icon="chevron-left"
              label={t('photos.previous')}
              isDisabled={index === 0}
              onPress={() => setSelectedIndex(index - 1)}
            />
          )}
          <View accessible style={styles.caption}>
            <AppText variant="label" isCentered>
              {`${t(`photos.reasons.${photo.reason}`)} · ${formatTime(photo.takenAt)}`}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered>
              {formatDate(photo.takenAt)}
            </AppText>
          </View>
          {hasOtherPhotos && (
            <IconButton
              icon="chevron-right"
              label={t('photos.next')}
              isDisabled={index === lastIndex}
              onPress={() => setSelectedIndex(index + 1)}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
});
