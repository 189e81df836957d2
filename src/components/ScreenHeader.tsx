import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useAnnouncement } from './useAnnouncement';

interface ScreenHeaderProps {
  title?: string;
  /** One `IconButton`, opposite the back button. */
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  action,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_TARGET },
});
