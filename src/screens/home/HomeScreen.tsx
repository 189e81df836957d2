import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { useChecklist } from '../checklist/useChecklist';
import { SensitivityCard } from '../settings/SensitivityCard';
import { ArmButton } from './ArmButton';
import { ChecklistWarning } from './ChecklistWarning';
import { HomeHeader } from './HomeHeader';
import { LinksCard } from './LinksCard';
import { TriggersCard } from './TriggersCard';
import { useArmAction } from './useArmAction';
import { useArmingFailureDialog } from './useArmingFailureDialog';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { triggers } = useEffectiveSettings();
  const checklist = useChecklist();
  const armPhone = useArmAction();
  const status = t('states.Disarmed');
  useArmingFailureDialog();
  useAnnouncement(status);
  return (
    <Screen header={<HomeHeader />}>
      <View style={styles.armSection}>
        <ArmButton onPress={armPhone} />
        <View accessible style={styles.status}>
          <AppText variant="heading" isCentered>
            {status}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {t(triggers.pocket ? 'home.pocketHint' : 'home.hint')}
          </AppText>
        </View>
      </View>
      <ChecklistWarning checklist={checklist} />
      <TriggersCard />
      <SensitivityCard
        action={
          <Button
            variant="text"
            isCompact
            label={t('practice.title')}
            onPress={() => navigation.navigate('Practice')}
          />
        }
      />
      <LinksCard checklist={checklist} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  armSection: { alignItems: 'center', gap: spacing.md },
  status: { alignSelf: 'stretch' },
});
