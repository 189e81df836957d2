import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requiresAuthentication } from '../../alarm/stateMachine/statePredicates';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { useBackButton } from '../../components/useBackButton';
import { useRecord } from '../../hooks/useRecord';
import { useWindowClass } from '../../theme/useWindowClass';
import { PinPrompt } from '../pin/PinPrompt';

interface ErrorScreenProps {
  onRetry(): void;
}

export function ErrorScreen({ onRetry }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const armState = useRecord('armState');
  const isDisarmed = armState.state === 'Disarmed';
  useBackButton(isDisarmed ? undefined : onRetry);
  return (
    <Screen footer={requiresAuthentication(armState) && <PinPrompt />}>
      <Hero>
        <IconBadge
          icon="screwdriver-wrench"
          tone="warning"
          size={isShort ? 56 : 88}
        />
        <Headline
          title={t('errorScreen.title')}
          subtitle={t(
            isDisarmed ? 'errorScreen.disarmed' : 'errorScreen.armed',
          )}
        />
        <Button
          variant="secondary"
          isCompact
          icon="rotate-right"
          label={t('common.tryAgain')}
          onPress={onRetry}
        />
      </Hero>
    </Screen>
  );
}
