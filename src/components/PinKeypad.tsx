import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { leftToRightStyle, MIN_TOUCH_TARGET, spacing } from '../theme/metrics';
import { useWindowClass } from '../theme/useWindowClass';
import { useTapGroupId } from './DoubleTapGuard';
import { PinKey, type PinKeyProps } from './PinKey';

/** The height of a key as a fraction of the window's. */
const KEY_HEIGHT_RATIO = 0.085;
/** The largest key and keypad at the default font scale. */
const MAX_KEY_HEIGHT = 64;
const MAX_KEYPAD_WIDTH = 304;
const MAX_CONTENT_SCALE = 1.5;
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

/** Its size depends only on the window and the font scale, so it is the same on every screen. */
export function PinKeypad({
  onDigitPress,
  onDeletePress,
  isDisabled,
  extraKey,
}: PinKeypadProps): ReactElement {
  const { t } = useTranslation();
  const { usableHeight } = useWindowClass();
  const textScale = clamp(
    useWindowDimensions().fontScale,
    1,
    MAX_CONTENT_SCALE,
  );
  const keyHeight = clamp(
    Math.round(usableHeight * KEY_HEIGHT_RATIO),
    MIN_TOUCH_TARGET,
    MAX_KEY_HEIGHT * textScale,
  );
  const contentScale = Math.min(textScale, keyHeight / MIN_TOUCH_TARGET);
  const keyProps = { isDisabled, contentScale, tapGroupId: useTapGroupId() };
  const rowStyle = [styles.row, { height: keyHeight }];
  const sizeStyle = {
    maxWidth: MAX_KEYPAD_WIDTH * textScale,
    gap: keyHeight === MIN_TOUCH_TARGET ? spacing.xs : spacing.sm,
  };

  function renderDigitKey(digit: string): ReactElement {
    return (
      <PinKey
        key={digit}
        {...keyProps}
        label={digit}
        onPress={() => onDigitPress(digit)}
      />
    );
  }

  return (
    <View style={[styles.keypad, sizeStyle, leftToRightStyle]}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {extraKey ? (
          <PinKey {...extraKey} contentScale={contentScale} />
        ) : (
          <View style={styles.spacer} />
        )}
        {renderDigitKey('0')}
        <PinKey
          {...keyProps}
          icon="delete-left"
          label={t('pin.deleteDigit')}
          onPress={onDeletePress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { width: '100%', alignSelf: 'center' },
  row: { flexDirection: 'row', gap: spacing.sm },
  spacer: { flex: 1 },
});
