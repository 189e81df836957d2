import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useBackButton } from '../../components/useBackButton';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useTrySave } from '../../hooks/useTrySave';
import { useServices } from '../../services/ServicesContext';
import {
  ONBOARDING_STEPS,
  type OnboardingStep,
} from '../../store/schemas/checklist';
import { PinCreation } from '../pin/PinCreation';
import { ChecklistStep } from './ChecklistStep';
import { LanguageStep } from './LanguageStep';
import { StepHeader } from './StepHeader';
import { StopMethodsStep } from './StopMethodsStep';

/** The stored step, unless it needs a PIN that is missing. */
function getCurrentStep(
  storedStep: OnboardingStep | null,
  hasPin: boolean,
): OnboardingStep {
  if (hasPin) {
    return storedStep ?? 'stopMethods';
  }
  return storedStep === null || storedStep === 'language' ? 'language' : 'pin';
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { engine, stores } = useServices();
  const trySave = useTrySave();
  const saveSettings = useSaveRecord('settings');
  const { isOnboarded } = useRecord('settings');
  const { credential } = useRecord('pin');
  // Stored, because Android can end the process while a system page is open.
  const { onboardingStep } = useRecord('checklist');

  const step = getCurrentStep(onboardingStep, credential !== null);
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const moveBySteps = useCallback(
    (offset: number) =>
      stores.checklist.saveWithRetry({
        onboardingStep: ONBOARDING_STEPS[stepIndex + offset],
      }),
    [stepIndex, stores],
  );
  const showPreviousStep = useCallback(() => moveBySteps(-1), [moveBySteps]);
  const showNextStep = (): void => moveBySteps(1);
  const savePin = (pin: string): boolean => trySave(() => engine.savePin(pin));
  const hasPreviousStep = !isOnboarded && stepIndex > 0;
  useBackButton(
    useIsFocused() && hasPreviousStep ? showPreviousStep : undefined,
  );

  if (isOnboarded) {
    return (
      <PinCreation
        header={<NoticeBanner message={t('onboarding.pinUnreadable')} />}
        onCreate={savePin}
      />
    );
  }

  const header = (
    <StepHeader
      stepIndex={stepIndex}
      stepCount={ONBOARDING_STEPS.length}
      onBackPress={showPreviousStep}
    />
  );
  switch (step) {
    case 'language':
      return <LanguageStep header={header} onComplete={showNextStep} />;
    case 'pin':
      return (
        <PinCreation
          header={header}
          onCreate={pin => savePin(pin) && showNextStep()}
        />
      );
    case 'stopMethods':
      return <StopMethodsStep header={header} onComplete={showNextStep} />;
    case 'checklist':
      return (
        <ChecklistStep
          header={header}
          onComplete={() => saveSettings({ isOnboarded: true })}
        />
      );
  }
}
