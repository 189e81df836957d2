import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IntruderPhoto } from '../../store/schemas/events';
import { spacing } from '../../theme/metrics';
import { Thumbnail } from '../photos/Thumbnail';
import { PhotoLabel } from './PhotoLabel';

const MAX_THUMBNAIL_COUNT = 3;

/** The first photos of an event. The last thumbnail counts those that do not fit. */
export function ThumbnailStrip({
  photos,
}: {
  photos: IntruderPhoto[];
}): ReactElement {
  const hiddenCount = photos.length - MAX_THUMBNAIL_COUNT;
  return (
    <View style={styles.strip}>
      {photos.slice(0, MAX_THUMBNAIL_COUNT).map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <Thumbnail filePath={photo.filePath} style={styles.thumbnail}>
            {hiddenCount > 0 && index === MAX_THUMBNAIL_COUNT - 1 && (
              <PhotoLabel icon="plus" text={String(hiddenCount)} />
            )}
          </Thumbnail>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  cell: {
    width: `${100 / MAX_THUMBNAIL_COUNT}%`,
    paddingHorizontal: spacing.xs,
  },
  thumbnail: { aspectRatio: 1, borderRadius: 12 },
});
