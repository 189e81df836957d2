import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useTrySave } from '../../hooks/useTrySave';
import { useServices } from '../../services/ServicesContext';
import { ForgotPinButton } from './ForgotPinButton';
import { PinCreation } from './PinCreation';
import { PinPrompt } from './PinPrompt';

export function ChangePinScreen(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { engine, platform } = useServices();
  const trySave = useTrySave();
  const [isVerified, setIsVerified] = useState(false);
  const header = <ScreenHeader title={t('changePin.title')} />;

  // Whoever opens the app next may not be the owner. Only the change to the background
  // counts, because the screen lock's result arrives before the activity resumes.
  useEffect(
    () =>
      platform.appVisibility.subscribe(isForeground => {
        if (!isForeground) {
          setIsVerified(false);
        }
      }),
    [platform],
  );

  function savePin(pin: string): void {
    if (trySave(() => engine.savePin(pin))) {
      showToast(t('changePin.changed'), 'accent');
      goBack();
    }
  }

  if (isVerified) {
    return <PinCreation header={header} onCreate={savePin} />;
  }
  return (
    <Screen
      header={header}
      footer={<PinPrompt onAccept={() => setIsVerified(true)} />}
    >
      <Hero>
        <PhoneIllustration icon="key" isProtecting minHeight={0} />
        <Headline
          title={t('changePin.currentTitle')}
          subtitle={t('changePin.currentHint')}
        />
        <ForgotPinButton onConfirm={() => setIsVerified(true)} />
      </Hero>
    </Screen>
  );
}
