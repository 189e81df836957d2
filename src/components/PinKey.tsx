import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Vibration } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const HAPTIC_DURATION_MS = 10;

export interface PinKeyProps {
  /** The digit, or the accessible name of a key with an icon. */
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

export function PinKey({
  label,
  icon,
  isDisabled = false,
  onPress,
}: PinKeyProps): ReactElement {
  const palette = usePalette();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.35 * pressProgress.value,
    transform: [{ scale: 1 - 0.08 * pressProgress.value }],
  }));
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPressIn={() => pressProgress.set(1)}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 160 }))}
      onPress={() => {
        Vibration.vibrate(HAPTIC_DURATION_MS);
        onPress();
      }}
      style={[styles.key, isDisabled && styles.disabled]}
    >
      <Animated.View
        style={[
          styles.face,
          !icon && { backgroundColor: palette.rowBackground },
          pressStyle,
        ]}
      >
        {icon ? (
          <Icon name={icon} size={26} />
        ) : (
          // Keys have a fixed height, so that the whole keypad is always visible.
          <AppText variant="digit" fontLanguage="en" allowFontScaling={false}>
            {label}
          </AppText>
        )}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1 },
  disabled: { opacity: 0.35 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
