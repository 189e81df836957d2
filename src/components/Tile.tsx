import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CHECKED_APPEARANCES = {
  accent: { icon: 'circle-check', border: 'accentFill' },
  warning: { icon: 'circle-pause', border: 'warningText' },
} as const;

interface TileProps extends AccessibilityProps {
  isChecked: boolean;
  /** `warning` marks a tile that is checked but has no effect at present. */
  tone?: keyof typeof CHECKED_APPEARANCES;
  onPress(): void;
  children: ReactNode;
}

/** A selectable cell of a `TileGrid`. */
export function Tile({
  isChecked,
  tone = 'accent',
  children,
  ...touchableProps
}: TileProps): ReactElement {
  const palette = usePalette();
  const { icon, border } = CHECKED_APPEARANCES[tone];
  const backgroundColor = isChecked
    ? palette[`${tone}Tint`]
    : palette.rowBackground;
  const borderColor = isChecked ? palette[border] : backgroundColor;
  return (
    <Touchable
      {...touchableProps}
      aria-checked={isChecked}
      style={[styles.tile, { backgroundColor, borderColor }]}
    >
      {children}
      {isChecked && <Icon name={icon} size={14} color={`${tone}Text`} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 1,
  },
});
