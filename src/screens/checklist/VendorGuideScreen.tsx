import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVendorSteps, type VendorStep } from '../../checklist/vendorSteps';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { SetupSummary } from './SetupSummary';
import { useBrand } from './useBrand';
import { VendorStepCard } from './VendorStepCard';

export function VendorGuideScreen(): ReactElement {
  const { t } = useTranslation();
  const { confirmedStepIds } = useRecord('checklist');
  const { vendor, displayName } = useBrand();
  const saveChecklist = useSaveRecord('checklist');
  const steps = getVendorSteps(vendor, confirmedStepIds);
  const remainingCount = steps.filter(step => !step.isConfirmed).length;
  const isComplete = remainingCount === 0;
  const title = t('checklist.rows.vendorSteps.title', { brand: displayName });

  function toggleStep(step: VendorStep): void {
    const nextStepIds = step.isConfirmed
      ? confirmedStepIds.filter(stepId => stepId !== step.id)
      : [...confirmedStepIds, step.id];
    saveChecklist({ confirmedStepIds: nextStepIds });
  }

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <SetupSummary
        icon="gear"
        isComplete={isComplete}
        title={
          isComplete
            ? t('checklist.allSet')
            : t('vendorGuide.remainingCount', { count: remainingCount })
        }
        message={t(
          isComplete ? 'vendorGuide.completeMessage' : 'vendorGuide.message',
        )}
      />
      {steps.map((step, stepIndex) => (
        <VendorStepCard
          key={step.id}
          step={step}
          stepNumber={stepIndex + 1}
          onToggle={() => toggleStep(step)}
        />
      ))}
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('vendorGuide.namesVary')}
      </AppText>
    </Screen>
  );
}
