import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { AlarmEvent, IntruderPhoto } from '../../store/schemas/events';
import { radii, spacing } from '../../theme/metrics';
import { Thumbnail } from '../photos/Thumbnail';
import { getPhotoTimeMs } from './eventTimes';
import { PhotoLabel } from './PhotoLabel';

/** The photos of `event`, which has at least one. From three on, the first is large with two beside it. */
export function PhotoGrid({ event }: { event: AlarmEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useDateFormatter();
  const { photos } = event;

  function renderPhoto(
    photo: IntruderPhoto,
    cellStyle: ViewStyle,
  ): ReactElement {
    const time = formatTime(getPhotoTimeMs(event, photo), event.utcOffsetMs);
    return (
      <Touchable
        key={photo.id}
        aria-label={t('photos.position', {
          position: photos.indexOf(photo) + 1,
          total: photos.length,
        })}
        onPress={() =>
          navigation.navigate('PhotoViewer', {
            eventId: event.id,
            photoId: photo.id,
          })
        }
        style={[styles.cell, cellStyle]}
      >
        <Thumbnail filePath={photo.filePath} style={styles.thumbnail}>
          <PhotoLabel
            icon={photo.reason === 'Alarm' ? 'bell' : 'key'}
            text={time}
          />
        </Thumbnail>
      </Touchable>
    );
  }

  if (photos.length < 3) {
    const cellStyle = photos.length === 1 ? styles.fullWidth : styles.halfWidth;
    return (
      <View style={styles.grid}>
        {photos.map(photo => renderPhoto(photo, cellStyle))}
      </View>
    );
  }
  return (
    <View style={styles.grid}>
      {renderPhoto(photos[0], styles.large)}
      <View style={styles.column}>
        {photos.slice(1, 3).map(photo => renderPhoto(photo, styles.stacked))}
      </View>
      {photos.slice(3).map(photo => renderPhoto(photo, styles.small))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  fullWidth: { width: '100%', aspectRatio: 5 / 4 },
  halfWidth: { width: '50%', aspectRatio: 3 / 4 },
  large: { width: '66.66%', aspectRatio: 1 },
  column: { width: '33.33%' },
  stacked: { width: '100%', aspectRatio: 1 },
  small: { width: '33.33%', aspectRatio: 1 },
  thumbnail: { flex: 1, borderRadius: radii.row },
});
