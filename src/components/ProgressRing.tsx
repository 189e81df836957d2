import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../theme/PaletteContext';
import type { Tone } from '../theme/palettes';

const STROKE_WIDTH = 6;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  size: number;
  /** The filled fraction, from 0 to 1. */
  progress: number;
  /** When set, the ring drains from `progress` to 0 over this duration. */
  drainDurationMs?: number;
  tone?: Tone;
  children: ReactNode;
}

export function ProgressRing({
  size,
  progress,
  drainDurationMs,
  tone = 'accent',
  children,
}: ProgressRingProps): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  const drawnProgress = useSharedValue(progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnProgress.value),
  }));

  useEffect(() => {
    drawnProgress.set(progress);
    if (drainDurationMs !== undefined && !isMotionReduced) {
      drawnProgress.set(
        withTiming(0, { duration: drainDurationMs, easing: Easing.linear }),
      );
    }
  }, [drainDurationMs, drawnProgress, isMotionReduced, progress]);

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={palette.border} />
          {progress > 0 && (
            <AnimatedCircle
              {...ring}
              stroke={palette[`${tone}Text`]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <View style={styles.container}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
