import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { radii } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { Tone } from '../../theme/palettes';
import { FULL_SCALE_G, getDialDegrees } from './meterScale';

/** With these values, each of the nine thresholds falls on a major tick. */
const INTERVAL_COUNT = 40;
const MAJOR_TICK_STEP = 4;
const TICK_INTERVAL_G = FULL_SCALE_G / INTERVAL_COUNT;
/** The fraction of the threshold from which ticks are amber. */
const WARNING_FRACTION = 0.7;
const TICK_OPACITIES = { lit: 1, belowPeak: 0.55, unlit: 0.24 };

interface TickLevels {
  levelG: DerivedValue<number>;
  peakG: DerivedValue<number>;
}

interface TickProps extends TickLevels {
  index: number;
  tone: Tone;
}

interface MeterTicksProps extends TickLevels {
  thresholdG: number;
}

function getTickTone(index: number, thresholdIndex: number): Tone {
  if (index >= thresholdIndex) {
    return 'danger';
  }
  return index >= WARNING_FRACTION * thresholdIndex ? 'warning' : 'accent';
}

function Tick({ index, tone, levelG, peakG }: TickProps): ReactElement {
  const backgroundColor = usePalette()[`${tone}Text`];
  const valueG = index * TICK_INTERVAL_G;
  const levelStyle = useAnimatedStyle(() => {
    const { lit, belowPeak, unlit } = TICK_OPACITIES;
    if (levelG.value > valueG) {
      return { opacity: lit };
    }
    return { opacity: peakG.value > valueG ? belowPeak : unlit };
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
          { backgroundColor },
          levelStyle,
        ]}
      />
    </View>
  );
}

/** Fills its square parent. Ticks light up to `levelG`, and stay half lit up to `peakG`. */
export function MeterTicks({
  thresholdG,
  ...levels
}: MeterTicksProps): ReactElement[] {
  const thresholdIndex = Math.round(thresholdG / TICK_INTERVAL_G);
  return Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => (
    <Tick
      key={index}
      index={index}
      tone={getTickTone(index, thresholdIndex)}
      {...levels}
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
