import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme/metrics';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <View style={styles.header}>
      <Icon name="shield-halved" size={22} color="accentText" />
      <AppText
        role="heading"
        variant="title"
        fontLanguage="en"
        style={styles.name}
      >
        {t('common.appName')}
      </AppText>
      <IconButton
        icon="clock-rotate-left"
        label={t('events.title')}
        onPress={() => navigate('Events')}
      />
      <IconButton
        icon="gear"
        label={t('settings.title')}
        onPress={() => navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
