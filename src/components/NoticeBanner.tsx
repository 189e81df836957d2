import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, radii, spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import type { Tone } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'circle-check',
  warning: 'triangle-exclamation',
  danger: 'circle-exclamation',
  pro: 'crown',
};

interface NoticeBannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button with a chevron. */
  onPress?(): void;
}

export function NoticeBanner({
  message,
  title,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  onPress,
}: NoticeBannerProps): ReactElement {
  const backgroundColor = usePalette()[`${tone}Tint`];
  const bannerStyle = [styles.banner, { backgroundColor }];
  const toneColor = `${tone}Text` as const;
  const content = (
    <>
      <Icon name={icon} color={toneColor} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="label" color={toneColor}>
            {title}
          </AppText>
        )}
        <AppText variant={title ? 'caption' : 'body'}>{message}</AppText>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={bannerStyle}>
      {content}
      <Icon name="chevron-right" size={12} color={toneColor} />
    </Touchable>
  ) : (
    <View accessible role="alert" style={bannerStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  text: { flex: 1 },
});
