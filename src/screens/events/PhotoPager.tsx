import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import type { IntruderPhoto } from '../../store/schemas/events';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Thumbnail } from '../photos/Thumbnail';

/** As many as fit between the two buttons on the narrowest phone. */
const THUMBNAIL_COUNT = 3;

interface PhotoPagerProps {
  photos: IntruderPhoto[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** The selected photo and its neighbors, between a previous and a next button. */
export function PhotoPager({
  photos,
  selectedIndex,
  onSelect,
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const { accentText } = usePalette();
  const firstIndex = Math.max(
    0,
    Math.min(selectedIndex - 1, photos.length - THUMBNAIL_COUNT),
  );
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t('photos.previous')}
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <View role="tablist" style={styles.thumbnails}>
        {photos
          .slice(firstIndex, firstIndex + THUMBNAIL_COUNT)
          .map(({ id, filePath }, offset) => {
            const index = firstIndex + offset;
            const isSelected = index === selectedIndex;
            return (
              <Touchable
                key={id}
                role="tab"
                aria-label={t('photos.position', {
                  position: index + 1,
                  total: photos.length,
                })}
                aria-selected={isSelected}
                onPress={() => onSelect(index)}
                style={[
                  styles.frame,
                  isSelected && { borderColor: accentText },
                ]}
              >
                <Thumbnail filePath={filePath} style={styles.thumbnail} />
              </Touchable>
            );
          })}
      </View>
      <IconButton
        icon="chevron-right"
        label={t('photos.next')}
        isDisabled={selectedIndex === photos.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  thumbnails: { flexDirection: 'row', gap: spacing.xs },
  frame: {
    padding: 2,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  thumbnail: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: 12,
  },
});
