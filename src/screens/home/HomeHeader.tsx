import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/metrics';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { events } = useServices().stores;
  const hasUnseenAlarm = useStore(events, events.hasUnseenAlarm);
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
        dotLabel={hasUnseenAlarm ? t('home.newAlarm') : undefined}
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
