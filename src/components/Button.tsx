import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import type { ColorToken } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'dangerOutline' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorToken; fill?: ColorToken; border?: ColorToken }
> = {
  primary: { text: 'textOnFill', fill: 'accentFill' },
  secondary: { text: 'textPrimary', border: 'border' },
  danger: { text: 'textOnFill', fill: 'dangerFill' },
  dangerOutline: { text: 'dangerText', border: 'border' },
  text: { text: 'accentText' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** The size for a button inside a row, a banner or a card header. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** The accessible name, where `label` alone is ambiguous. */
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { text, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: palette[fill] },
        border && [styles.outlined, { borderColor: palette[border] }],
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[text]} />}
      {icon && !isLoading && <Icon name={icon} size={16} color={text} />}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: 28,
  },
  compact: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: 64,
    paddingVertical: spacing.xs,
  },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
