import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useBackButton } from '../../components/useBackButton';
import { useIsFingerprintAvailable } from '../../hooks/useIsFingerprintAvailable';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useTrySave } from '../../hooks/useTrySave';
import { useServices } from '../../services/ServicesContext';
import { PinCreation } from '../pin/PinCreation';
import { ChecklistStep } from './ChecklistStep';
import { FingerprintStep } from './FingerprintStep';
import { LanguageStep } from './LanguageStep';
import { StepHeader } from './StepHeader';

const STEPS = ['language', 'pin', 'fingerprint', 'checklist'] as const;
type Step = (typeof STEPS)[number];

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { engine } = useServices();
  const trySave = useTrySave();
  const saveSettings = useSaveRecord('settings');
  const { isOnboarded } = useRecord('settings');
  const { credential } = useRecord('pin');
  const isFingerprintAvailable = useIsFingerprintAvailable();
  // Android can end the process while the checklist has a system page open.
  const [step, setStep] = useState<Step>(credential ? 'checklist' : 'language');

  const steps = STEPS.filter(
    name => name !== 'fingerprint' || isFingerprintAvailable || name === step,
  );
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const showPreviousStep = useCallback(
    () => setStep(previousStep),
    [previousStep],
  );
  const showNextStep = (): void => setStep(steps[stepIndex + 1]);
  const savePin = (pin: string): boolean => trySave(() => engine.savePin(pin));
  useBackButton(useIsFocused() && stepIndex > 0 ? showPreviousStep : undefined);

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
      stepCount={steps.length}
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
    case 'fingerprint':
      return <FingerprintStep header={header} onComplete={showNextStep} />;
    case 'checklist':
      return (
        <ChecklistStep
          header={header}
          onComplete={() => saveSettings({ isOnboarded: true })}
        />
      );
  }
}
