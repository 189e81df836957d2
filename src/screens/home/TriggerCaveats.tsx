import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import { spacing } from '../../theme/metrics';
import type { Trigger } from '../../types/alarm';

/** States the limits of `triggers`: what else fires each one, or what it cannot detect. */
export function TriggerCaveats({
  triggers,
}: {
  triggers: Trigger[];
}): ReactElement[] {
  const { t } = useTranslation();
  return triggers
    .filter(
      trigger =>
        trigger !== 'motion' && trigger !== 'carry' && trigger !== 'pocket',
    )
    .map(trigger => (
      <View key={trigger} style={styles.caveat}>
        <View style={styles.icon}>
          <Icon name={TRIGGER_ICONS[trigger]} size={12} color="textSecondary" />
        </View>
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {t(`home.caveats.${trigger}`)}
        </AppText>
      </View>
    ));
}

const styles = StyleSheet.create({
  caveat: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  icon: { width: 20, alignItems: 'center' },
  text: { flex: 1 },
});
