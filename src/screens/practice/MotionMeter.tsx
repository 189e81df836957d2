import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { Tone } from '../../theme/palettes';
import { useWindowClass } from '../../theme/useWindowClass';
import { MeterTicks } from './MeterTicks';
import { MARKER_SIZE, ThresholdMarker } from './ThresholdMarker';
import type { MotionReading } from './usePracticeArming';

/** How far the center tilts and its halo grows when the reading reaches the threshold. */
const MAX_TILT_DEGREES = 18;
const MAX_HALO_GROWTH = 0.25;

interface MotionMeterProps extends MotionReading {
  thresholdG: number;
  tone: Tone;
  /** The icon or number at the center. */
  children: ReactNode;
}

/** A dial of how close the movement is to firing a trigger. The text below it serves screen readers. */
export function MotionMeter({
  readingG,
  peakG,
  thresholdG,
  tone,
  children,
}: MotionMeterProps): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const size = useWindowClass().isShort ? 256 : 320;
  const intensity = useDerivedValue(() =>
    isMotionReduced ? 0 : Math.min(1, readingG.value / thresholdG),
  );
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + MAX_HALO_GROWTH * intensity.value }],
  }));
  const tiltStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${(MAX_TILT_DEGREES * intensity.value).toFixed(1)}deg` },
    ],
  }));
  const backgroundColor = palette[`${tone}Tint`];
  const borderColor = palette[`${tone}Text`];

  return (
    <View aria-hidden style={[styles.meter, { width: size, height: size }]}>
      <View style={styles.dial}>
        <MeterTicks readingG={readingG} peakG={peakG} thresholdG={thresholdG} />
        <Animated.View style={[styles.halo, { backgroundColor }, haloStyle]} />
        <Animated.View style={[styles.center, { borderColor }, tiltStyle]}>
          {children}
        </Animated.View>
      </View>
      <ThresholdMarker thresholdG={thresholdG} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    alignSelf: 'center',
    marginTop: spacing.xs,
    padding: MARKER_SIZE + spacing.xs,
    // The dial is open at the bottom, so the text below moves into its square.
    marginBottom: -(MARKER_SIZE + spacing.xl),
    pointerEvents: 'none',
  },
  dial: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: '56%',
    height: '56%',
    borderRadius: radii.pill,
  },
  center: {
    width: '46%',
    height: '46%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
