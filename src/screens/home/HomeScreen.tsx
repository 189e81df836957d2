import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/metrics';
import { useChecklist } from '../checklist/useChecklist';
import { SensitivityCard } from '../settings/SensitivityCard';
import { ArmButton } from './ArmButton';
import { ArmingSummaryCard } from './ArmingSummaryCard';
import { ChecklistWarning } from './ChecklistWarning';
import { HomeHeader } from './HomeHeader';
import { LinksCard } from './LinksCard';
import { StatusLine } from './StatusLine';
import { SuggestionCard } from './SuggestionCard';
import { TriggersCard } from './TriggersCard';
import { useArmAction } from './useArmAction';
import { useArmingFailureDialog } from './useArmingFailureDialog';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { events } = useServices().stores;
  const checklist = useChecklist();
  const armPhone = useArmAction();
  useArmingFailureDialog();

  // Here and not at process start, where it would delay a restored alarm.
  useEffect(() => {
    events.deleteObsoleteFiles();
  }, [events]);

  return (
    <Screen header={<HomeHeader />}>
      <View style={styles.armSection}>
        <ArmButton onPress={armPhone} />
        <StatusLine />
      </View>
      <ArmingSummaryCard />
      <ChecklistWarning checklist={checklist} />
      <SuggestionCard />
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
});
