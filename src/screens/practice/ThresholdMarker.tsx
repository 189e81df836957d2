import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { radii } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { getDialDegrees } from './meterScale';

export const MARKER_SIZE = 26;

/** A line across the ticks, with a bell that stays upright. It fills its square parent. */
export function ThresholdMarker({
  thresholdG,
}: {
  thresholdG: number;
}): ReactElement {
  const backgroundColor = usePalette().textPrimary;
  const targetDegrees = getDialDegrees(thresholdG);
  const degrees = useDerivedValue(() => withTiming(targetDegrees));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.value}deg` }],
  }));
  const bellStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-degrees.value}deg` }],
  }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.marker, markerStyle]}
    >
      <Animated.View style={[styles.bell, { backgroundColor }, bellStyle]}>
        <Icon name="bell" size={13} color="screenBackground" />
      </Animated.View>
      <View style={[styles.line, { backgroundColor }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  bell: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  line: { width: '2%', height: '13%', marginTop: -3, borderRadius: radii.pill },
});
