import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IntruderPhoto } from '../../store/schemas/events';
import { spacing } from '../../theme/metrics';
import { darkPalette } from '../../theme/palettes';
import { useWindowClass } from '../../theme/useWindowClass';
import { Thumbnail } from '../photos/Thumbnail';

interface ThumbnailStripProps {
  photos: IntruderPhoto[];
}

/** The first photos of an event. The last thumbnail counts those that do not fit. */
export function ThumbnailStrip({ photos }: ThumbnailStripProps): ReactElement {
  const { isNarrow } = useWindowClass();
  const visiblePhotos = photos.slice(0, isNarrow ? 1 : 2);
  const hiddenCount = photos.length - visiblePhotos.length;
  return (
    <View style={styles.strip}>
      {visiblePhotos.map((photo, index) => (
        <Thumbnail key={photo.id} filePath={photo.filePath}>
          {hiddenCount > 0 && index === visiblePhotos.length - 1 && (
            <View style={styles.counter}>
              <AppText
                variant="badge"
                color="textOnFill"
                fontLanguage="en"
                allowFontScaling={false}
                isLeftToRight
              >
                {`+${hiddenCount}`}
              </AppText>
            </View>
          )}
        </Thumbnail>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  counter: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    paddingHorizontal: spacing.xs,
    borderTopStartRadius: spacing.sm,
    backgroundColor: darkPalette.scrim,
  },
});
