import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { HeaderBackButton } from './HeaderBackButton';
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
  const navigation = useNavigation();
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      <HeaderBackButton onPress={navigation.goBack} />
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
