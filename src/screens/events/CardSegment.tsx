import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface CardSegmentProps extends PropsWithChildren {
  position: 'top' | 'middle' | 'bottom';
}

/** A horizontal slice of a `Card`, so that a list can virtualize the rows of one card. */
export function CardSegment({
  position,
  children,
}: CardSegmentProps): ReactElement {
  const { cardBackground: backgroundColor, border: borderColor } = usePalette();
  return (
    <View
      style={[
        styles.segment,
        position !== 'middle' && styles[position],
        { backgroundColor, borderColor },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    borderStartWidth: 1,
    borderEndWidth: 1,
  },
  top: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  bottom: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
});
