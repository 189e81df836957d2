import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface TileProps extends AccessibilityProps {
  isChecked: boolean;
  /** Removes the tick of a tile that is checked but has no effect at present. */
  isInactive?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A selectable cell of a `TileGrid`. */
export function Tile({
  isChecked,
  isInactive = false,
  children,
  ...touchableProps
}: TileProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = isChecked
    ? palette.accentTint
    : palette.rowBackground;
  const borderColor = isChecked ? palette.accentFill : backgroundColor;
  return (
    <Touchable
      {...touchableProps}
      aria-checked={isChecked}
      style={[styles.tile, { backgroundColor, borderColor }]}
    >
      {children}
      {isChecked && !isInactive && (
        <Icon name="circle-check" size={14} color="accentText" />
      )}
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
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 1,
  },
});
