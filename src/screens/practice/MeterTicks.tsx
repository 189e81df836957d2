import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radii } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { Tone } from '../../theme/palettes';
import { FULL_SCALE_G, getDialDegrees } from './meterScale';
import type { MotionReading } from './usePracticeArming';

/** With these values, each of the nine thresholds falls on a major tick. */
const INTERVAL_COUNT = 40;
const MAJOR_TICK_STEP = 4;
const TICK_INTERVAL_G = FULL_SCALE_G / INTERVAL_COUNT;
const TICK_OPACITIES = { lit: 1, belowPeak: 0.62, unlit: 0.32 };

interface TickProps extends MotionReading {
  index: number;
  tone: Tone;
}

interface MeterTicksProps extends MotionReading {
  thresholdG: number;
}

function Tick({ index, tone, readingG, peakG }: TickProps): ReactElement {
  const palette = usePalette();
  const litColor = palette[`${tone}Text`];
  // Red marks only an alarm, so a tick beyond the threshold is gray until it lights.
  const unlitColor = tone === 'danger' ? palette.textSecondary : litColor;
  const valueG = index * TICK_INTERVAL_G;
  const colorStyle = useAnimatedStyle(() => {
    const { lit, belowPeak, unlit } = TICK_OPACITIES;
    if (readingG.value > valueG) {
      return { backgroundColor: litColor, opacity: lit };
    }
    return {
      backgroundColor: unlitColor,
      opacity: peakG.value > valueG ? belowPeak : unlit,
    };
  });
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { transform: [{ rotate: `${getDialDegrees(valueG)}deg` }] },
      ]}
    >
      <Animated.View
        style={[
          styles.tick,
          index % MAJOR_TICK_STEP === 0 && styles.majorTick,
          colorStyle,
        ]}
      />
    </View>
  );
}

/** Fills its square parent. Ticks light up to `readingG`, and stay half lit up to `peakG`. */
export function MeterTicks({
  thresholdG,
  ...reading
}: MeterTicksProps): ReactElement[] {
  const thresholdIndex = Math.round(thresholdG / TICK_INTERVAL_G);
  return Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => (
    <Tick
      key={index}
      index={index}
      tone={index < thresholdIndex ? 'accent' : 'danger'}
      {...reading}
    />
  ));
}

const styles = StyleSheet.create({
  tick: {
    alignSelf: 'center',
    width: '2.2%',
    height: '7.5%',
    borderRadius: radii.pill,
  },
  majorTick: { height: '11%' },
});
