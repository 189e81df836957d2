import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Marks a control that is locked without Pro. */
export function ProBadge(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      role="img"
      aria-label={t('common.proLocked')}
      style={[styles.badge, { borderColor: palette.proText }]}
    >
      <Icon name="lock" size={10} color="proText" />
      <AppText variant="badge" color="proText" fontLanguage="en">
        {t('common.proBadge')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
