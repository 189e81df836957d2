import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import type { IconName } from '../../components/Icon';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { useWindowClass } from '../../theme/useWindowClass';
import { StepLink } from './StepLink';
import type { TheftSection, TheftStep } from './theftSteps';

const STEP_ICONS: Record<TheftStep['id'], IconName> = {
  enableRemoteLock: 'toggle-on',
  lockPhone: 'lock',
  findPhone: 'location-dot',
  blockSim: 'ban',
  reportToPolice: 'building-shield',
  replaceSim: 'sim-card',
  blockImei: 'tower-cell',
  reportFraud: 'indian-rupee-sign',
};

interface TheftStepsCardProps {
  section: TheftSection;
}

export function TheftStepsCard({ section }: TheftStepsCardProps): ReactElement {
  const { t } = useTranslation();
  const { stepsDone } = useRecord('theftKit');
  const backgroundColor = usePalette().rowBackground;
  const hasIcons = !useWindowClass().isNarrow;
  const saveKit = useSaveRecord('theftKit');

  function toggleStep(stepId: TheftStep['id']): void {
    const nextStepsDone = stepsDone.includes(stepId)
      ? stepsDone.filter(id => id !== stepId)
      : [...stepsDone, stepId];
    saveKit({ stepsDone: nextStepsDone, hasUnsentChanges: true });
  }

  return (
    <Card title={t(`theftKit.sections.${section.id}`)}>
      {section.steps.map(({ id, url }) => (
        <View key={id} style={[styles.step, { backgroundColor }]}>
          <ChoiceRow
            role="checkbox"
            icon={hasIcons ? STEP_ICONS[id] : undefined}
            title={t(`theftKit.steps.${id}.title`)}
            subtitle={t(`theftKit.steps.${id}.detail`)}
            isChecked={stepsDone.includes(id)}
            onPress={() => toggleStep(id)}
          />
          {url !== null && (
            <View style={[styles.link, hasIcons && styles.indentedLink]}>
              <StepLink url={url} />
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { borderRadius: radii.row },
  link: { paddingStart: spacing.md, paddingEnd: spacing.md },
  // Aligns with the text of a ListRow that has an icon.
  indentedLink: { paddingStart: 48 },
});
