import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { leftToRightStyle, MIN_TOUCH_TARGET, spacing } from '../theme/metrics';
import { useWindowClass } from '../theme/useWindowClass';
import { PinKey, type PinKeyProps } from './PinKey';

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
  const { isShort } = useWindowClass();
  const rowStyle = [styles.row, isShort && styles.shortRow];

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
      style={[styles.keypad, isShort && styles.shortKeypad, leftToRightStyle]}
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
  shortKeypad: { maxWidth: 272, gap: spacing.xs },
  row: { height: 64, flexDirection: 'row', gap: spacing.sm },
  shortRow: { height: MIN_TOUCH_TARGET },
  spacer: { flex: 1 },
});
