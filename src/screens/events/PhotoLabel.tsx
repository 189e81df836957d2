import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { radii, spacing } from '../../theme/metrics';
import { darkPalette } from '../../theme/palettes';

/** A pill in the corner of a `Thumbnail`. Like the photo, it is the same in both themes and at every font scale. */
export function PhotoLabel({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.label}>
      <Icon name={icon} size={10} color="textOnFill" />
      <AppText
        variant="badge"
        color="textOnFill"
        allowFontScaling={false}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    start: spacing.xs,
    bottom: spacing.xs,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.row,
    backgroundColor: darkPalette.scrim,
  },
  text: { flexShrink: 1 },
});
