import type { ReactElement } from 'react';
import { StyleSheet, Vibration, type TextStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { AppText } from './AppText';
import { GuardedPressable } from './DoubleTapGuard';
import { Icon, type IconName } from './Icon';

const HAPTIC_DURATION_MS = 10;

export interface PinKeyProps {
  /** The digit, or the accessible name of a key with an icon. */
  label: string;
  icon?: IconName;
  /** One word below the icon. */
  caption?: string;
  isDisabled?: boolean;
  onPress(): void;
}

interface KeypadProps {
  /** Replaces the system font scale, so that the content always fits the key. */
  contentScale: number;
  tapGroupId?: string;
}

export function PinKey({
  label,
  icon,
  caption,
  isDisabled = false,
  onPress,
  contentScale,
  tapGroupId,
}: PinKeyProps & KeypadProps): ReactElement {
  const palette = usePalette();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.35 * pressProgress.value,
    transform: [{ scale: 1 - 0.08 * pressProgress.value }],
  }));
  const getTextSize = (fontSize: number): TextStyle => ({
    fontSize: fontSize * contentScale,
    lineHeight: fontSize * contentScale * 1.5,
  });
  return (
    <GuardedPressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      tapGroupId={tapGroupId}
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
          <Icon name={icon} size={24 * contentScale} />
        ) : (
          <AppText
            variant="digit"
            fontLanguage="en"
            allowFontScaling={false}
            style={getTextSize(28)}
          >
            {label}
          </AppText>
        )}
        {caption !== undefined && (
          <AppText
            variant="label"
            allowFontScaling={false}
            isCentered
            style={getTextSize(11)}
          >
            {caption}
          </AppText>
        )}
      </Animated.View>
    </GuardedPressable>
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
