import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, radii } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import type { ColorToken } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  color?: ColorToken;
  isDisabled?: boolean;
  /** Shows a dot for something new behind the button. TalkBack reads this text with `label`. */
  dotLabel?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  dotLabel,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={dotLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: palette.rowBackground, borderColor: palette.border },
      ]}
    >
      <Icon name={icon} size={16} color={color} />
      {dotLabel !== undefined && (
        <View
          style={[
            styles.dot,
            {
              backgroundColor: palette.dangerText,
              borderColor: palette.screenBackground,
            },
          ]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  dot: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
