import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsRightToLeft } from '../i18n/LanguageContext';
import {
  leftToRightStyle,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { AppText } from './AppText';
import { ProBadge } from './ProBadge';
import { Touchable } from './Touchable';

interface SliderRowProps {
  /** The accessible name. */
  label: string;
  minimumValue: number;
  maximumValue: number;
  value: number;
  /** Returns false to refuse `value`, which moves the thumb back. */
  onChange(value: number): boolean;
  /** When set, the row shows the Pro badge and acts as one button. */
  onLockedPress?(): void;
}

/** An integer slider between its two limits. */
export function SliderRow({
  label,
  minimumValue,
  maximumValue,
  value,
  onChange,
  onLockedPress,
}: SliderRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isRightToLeft = useIsRightToLeft();
  // The native thumb moves by itself and ignores `value` during a drag, so only a remount resets it.
  const [refusalCount, setRefusalCount] = useState(0);
  const isLocked = onLockedPress !== undefined;
  const rowStyle = [styles.row, { backgroundColor: palette.rowBackground }];

  function submitValue(nextValue: number): void {
    if (!onChange(nextValue)) {
      setRefusalCount(refusalCount + 1);
    }
  }

  const content = (
    <>
      <AppText aria-hidden color="textSecondary">
        {minimumValue}
      </AppText>
      <View
        aria-hidden={isLocked}
        style={[styles.track, leftToRightStyle, isLocked && styles.inert]}
      >
        <Slider
          key={refusalCount}
          // The native slider does not translate aria-label.
          accessibilityLabel={label}
          // TalkBack would otherwise read only a percentage.
          accessibilityValue={{ text: String(value) }}
          // Android mirrors the view for `inverted` and also in a right-to-left layout.
          // The parent's left-to-right direction keeps the two from canceling out.
          inverted={isRightToLeft}
          step={1}
          minimumValue={minimumValue}
          maximumValue={maximumValue}
          value={value}
          onValueChange={isLocked ? undefined : submitValue}
          minimumTrackTintColor={
            isLocked ? palette.controlOff : palette.accentText
          }
          maximumTrackTintColor={palette.controlOff}
          thumbTintColor={isLocked ? palette.textSecondary : palette.accentText}
          style={styles.slider}
        />
      </View>
      <AppText aria-hidden color="textSecondary">
        {maximumValue}
      </AppText>
    </>
  );
  return isLocked ? (
    <Touchable
      aria-label={label}
      accessibilityHint={t('common.proLocked')}
      onPress={() => onLockedPress()}
      style={rowStyle}
    >
      {content}
      <ProBadge />
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
  },
  track: { flex: 1 },
  inert: { pointerEvents: 'none' },
  slider: { height: MIN_TOUCH_TARGET },
});
