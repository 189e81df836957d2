import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import type { ColorToken } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorToken;
  icon?: IconName;
  iconColor?: ColorToken;
  isDisabled?: boolean;
}

interface ListRowProps extends RowContentProps, AccessibilityProps {
  /** A badge, a value or, in a row without `onPress`, a compact `Button`. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** An inset row of a `Card`, and the base of `LinkRow`, `SwitchRow` and `ChoiceRow`. */
export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  iconColor = 'accentText',
  isDisabled,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const rowStyle = [styles.row, { backgroundColor: palette.rowBackground }];
  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={iconColor} />
        </View>
      )}
      <View accessible={!onPress} style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
  return onPress ? (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
  icon: { width: 24, alignItems: 'center' },
  text: { flex: 1 },
  trailing: { maxWidth: '45%' },
});
