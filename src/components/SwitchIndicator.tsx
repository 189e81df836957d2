import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useIsRightToLeft } from '../i18n/LanguageContext';
import { radii } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

/** Draws a switch. The enclosing `Touchable` has the role and handles the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const palette = usePalette();
  const endOffset = useIsRightToLeft() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbOffset = isOn ? endOffset : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: 140 }) }],
  }));
  const trackColor = isOn ? palette.accentFill : palette.controlOff;
  return (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: palette.textOnFill },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
