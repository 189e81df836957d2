import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, radii, spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PillProps {
  role: 'radio' | 'checkbox';
  label: string;
  isChecked: boolean;
  onPress(): void;
  /** The accessible name, where `label` is an abbreviation. */
  'aria-label'?: string;
}

export function Pill({
  label,
  isChecked,
  ...touchableProps
}: PillProps): ReactElement {
  const { accentFill, border } = usePalette();
  const colorStyle = isChecked
    ? { backgroundColor: accentFill, borderColor: accentFill }
    : { borderColor: border };
  return (
    <Touchable
      {...touchableProps}
      aria-checked={isChecked}
      style={[styles.pill, colorStyle]}
    >
      <AppText
        variant="label"
        color={isChecked ? 'textOnFill' : 'textPrimary'}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
