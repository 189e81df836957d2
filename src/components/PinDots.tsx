import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { leftToRightStyle, radii, spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';

const DOT_SIZE = 14;
const MAX_DOT_SIZE = 20;
const SHAKE_OFFSETS = [-12, 10, -7, 4, 0];
const SHAKE_STEP = { duration: 60 };

interface PinDotsProps {
  dotCount: number;
  filledCount: number;
  /** The dots shake each time this count increases. */
  rejectionCount: number;
}

export function PinDots({
  dotCount,
  filledCount,
  rejectionCount,
}: PinDotsProps): ReactElement {
  const { t } = useTranslation();
  const { textPrimary, textSecondary } = usePalette();
  const { fontScale } = useWindowDimensions();
  const size = Math.min(DOT_SIZE * fontScale, MAX_DOT_SIZE);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shakeOffset.value }],
  }));

  useEffect(() => {
    if (rejectionCount > 0) {
      const steps = SHAKE_OFFSETS.map(offset => withTiming(offset, SHAKE_STEP));
      shakeOffset.set(withSequence(...steps));
    }
  }, [rejectionCount, shakeOffset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('pin.enteredDigits', { count: filledCount })}
      style={[styles.dots, leftToRightStyle, shakeStyle]}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { width: size, height: size },
            index < filledCount
              ? { backgroundColor: textPrimary, borderColor: textPrimary }
              : { borderColor: textSecondary },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  dot: { borderRadius: radii.pill, borderWidth: 2 },
});
