import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { leftToRightStyle, MIN_TOUCH_TARGET, spacing } from '../theme/metrics';
import { useWindowClass } from '../theme/useWindowClass';
import { PinKey, type PinKeyProps } from './PinKey';

const KEY_HEIGHT_RATIO = 0.085;
const MAX_KEY_HEIGHT = 64;
const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface PinKeypadProps {
  onDigitPress(digit: string): void;
  onDeletePress(): void;
  /** Disables every key except `extraKey`. */
  isDisabled?: boolean;
  /** The key before 0. */
  extraKey?: PinKeyProps;
}

export function PinKeypad({
  onDigitPress,
  onDeletePress,
  isDisabled,
  extraKey,
}: PinKeypadProps): ReactElement {
  const { t } = useTranslation();
  const { usableHeight } = useWindowClass();
  const keyHeight = clamp(
    Math.round(usableHeight * KEY_HEIGHT_RATIO),
    MIN_TOUCH_TARGET,
    MAX_KEY_HEIGHT,
  );
  const isMinimumSize = keyHeight === MIN_TOUCH_TARGET;
  const rowStyle = [styles.row, { height: keyHeight }];

  function renderDigitKey(digit: string): ReactElement {
    return (
      <PinKey
        key={digit}
        label={digit}
        isDisabled={isDisabled}
        onPress={() => onDigitPress(digit)}
      />
    );
  }

  return (
    <View
      style={[
        styles.keypad,
        isMinimumSize && styles.minimumKeypad,
        leftToRightStyle,
      ]}
    >
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {extraKey ? <PinKey {...extraKey} /> : <View style={styles.spacer} />}
        {renderDigitKey('0')}
        <PinKey
          icon="delete-left"
          label={t('pin.deleteDigit')}
          isDisabled={isDisabled}
          onPress={onDeletePress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    width: '100%',
    maxWidth: 304,
    alignSelf: 'center',
    gap: spacing.sm,
  },
  minimumKeypad: { maxWidth: 272, gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  spacer: { flex: 1 },
});
