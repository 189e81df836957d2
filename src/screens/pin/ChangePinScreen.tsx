import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useTrySave } from '../../hooks/useTrySave';
import { useServices } from '../../services/ServicesContext';
import { useWindowClass } from '../../theme/useWindowClass';
import { PinCreation } from './PinCreation';
import { PinPrompt } from './PinPrompt';

export function ChangePinScreen(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { engine } = useServices();
  const { isShort } = useWindowClass();
  const isForeground = useIsForeground();
  const trySave = useTrySave();
  const [isVerified, setIsVerified] = useState(false);
  const header = <ScreenHeader title={t('changePin.title')} />;

  useEffect(() => {
    // Whoever opens the app next may not be the owner.
    if (!isForeground) {
      setIsVerified(false);
    }
  }, [isForeground]);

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
        {!isShort && <IconBadge icon="lock" size={72} />}
        <Headline
          title={t('changePin.currentTitle')}
          subtitle={t('changePin.currentHint')}
        />
      </Hero>
    </Screen>
  );
}
