import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getArmedNotificationText } from '../../alarm/outputs/snapshot';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { formatPhoneNumber } from '../../contact/finderContact';
import { preventWrapping } from '../../i18n/preventWrapping';
import type { OwnerContact } from '../../store/schemas/ownerContact';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface NotificationPreviewProps {
  contact: OwnerContact;
}

/** Draws the lock-screen notification with the text that the engine posts while Armed. */
export function NotificationPreview({
  contact,
}: NotificationPreviewProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().rowBackground;
  const notification = getArmedNotificationText(
    contact,
    {
      label: t('protection.labels.protected'),
      detail: t('protection.warning'),
    },
    t,
  );
  const title = notification.title.replace(
    formatPhoneNumber(contact.phone),
    preventWrapping,
  );
  return (
    <View style={styles.lockScreen}>
      <Icon name="lock" color="textSecondary" />
      <View accessible style={[styles.notification, { backgroundColor }]}>
        <View style={styles.appRow}>
          <IconBadge icon="shield-halved" size={28} />
          <AppText variant="caption" color="textSecondary">
            {t('common.appName')}
          </AppText>
        </View>
        <AppText variant="label">{title}</AppText>
        {/* The owner's lines and the app's can differ in writing direction. */}
        {notification.body.split('\n').map((line, index) => (
          <AppText key={index} color="textSecondary" style={styles.line}>
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lockScreen: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  notification: {
    alignSelf: 'stretch',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  line: { alignSelf: 'flex-start' },
  appRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
