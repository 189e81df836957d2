import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { IntruderPhoto } from '../../store/schemas/events';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { useWindowClass } from '../../theme/useWindowClass';
import { Thumbnail } from '../photos/Thumbnail';

/** For one, two and three columns. */
const CELL_LAYOUTS = [
  { width: '100%', aspectRatio: 4 / 3 },
  { width: '50%', aspectRatio: 1 },
  { width: '33.33%', aspectRatio: 1 },
] as const;

interface PhotoGridProps {
  /** At least one. */
  photos: IntruderPhoto[];
}

export function PhotoGrid({ photos }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useDateFormatter();
  const backgroundColor = usePalette().rowBackground;
  const { isVeryNarrow } = useWindowClass();
  const columnCount = Math.min(photos.length, isVeryNarrow ? 2 : 3);
  const { width, aspectRatio } = CELL_LAYOUTS[columnCount - 1];
  return (
    <View style={styles.grid}>
      {photos.map(
        ({ id: photoId, eventId, filePath, reason, takenAt }, index) => (
          <View key={photoId} style={[styles.cell, { width }]}>
            <Touchable
              aria-label={t('photos.position', {
                position: index + 1,
                total: photos.length,
              })}
              onPress={() =>
                navigation.navigate('PhotoViewer', { eventId, photoId })
              }
              style={[styles.tile, { backgroundColor }]}
            >
              <Thumbnail filePath={filePath} style={{ aspectRatio }} />
              <View style={styles.caption}>
                <AppText variant="badge" isCentered>
                  {t(`photos.reasons.${reason}`)}
                </AppText>
                <AppText variant="caption" color="textSecondary" isCentered>
                  {formatTime(takenAt)}
                </AppText>
              </View>
            </Touchable>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { flexGrow: 1, borderRadius: radii.row, overflow: 'hidden' },
  caption: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
