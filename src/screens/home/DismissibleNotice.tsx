import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DismissButton } from '../../components/DismissButton';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { Tone } from '../../theme/palettes';

interface DismissibleNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  /** Tints the notice. Without it, the notice is an outlined card. */
  tone?: Tone;
  onPress?(): void;
  onDismiss(): void;
}

export function DismissibleNotice({
  icon,
  title,
  message,
  tone,
  onPress,
  onDismiss,
}: DismissibleNoticeProps): ReactElement {
  const palette = usePalette();
  const backgroundColor =
    palette[tone ? (`${tone}Tint` as const) : 'cardBackground'];
  const borderColor = tone ? backgroundColor : palette.border;
  const content = (
    <>
      <Icon name={icon} color={`${tone ?? 'accent'}Text`} />
      <View style={styles.text}>
        <AppText variant="label" color={onPress ? 'accentText' : 'textPrimary'}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
    </>
  );
  return (
    <View style={[styles.notice, { backgroundColor, borderColor }]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      <DismissButton onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', borderRadius: radii.card, borderWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
