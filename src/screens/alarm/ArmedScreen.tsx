import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isServiceNotRunning } from '../../alarm/stateMachine/statePredicates';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { Icon } from '../../components/Icon';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRecord } from '../../hooks/useRecord';
import { preventWrapping } from '../../i18n/preventWrapping';
import { useWindowClass } from '../../theme/useWindowClass';
import { ActiveTriggersCard } from './ActiveTriggersCard';
import { OwnerContactCard } from './OwnerContactCard';

interface ArmedScreenProps {
  onDisarmPress(): void;
}

export function ArmedScreen({ onDisarmPress }: ArmedScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const { isShort } = useWindowClass();
  const armState = useRecord('armState');
  const { armedAt, isScheduled, isStartDeferred, problems } = armState;
  const tone = problems.length > 0 ? 'warning' : 'accent';
  const title = t(
    isServiceNotRunning(armState) ? 'arming.notProtected' : 'states.Armed',
  );
  const problemMessages = problems.map(problem => t(`problems.${problem}`));
  useAnnouncement([title, ...problemMessages].join('\n'));

  function getSubtitle(): string | undefined {
    if (isStartDeferred) {
      return t('arming.deferredStart');
    }
    // Below "Not protected", the arming time would read as the start of the gap.
    return armedAt === null || isServiceNotRunning(armState)
      ? undefined
      : t(isScheduled ? 'alarm.armed.scheduledSince' : 'alarm.armed.since', {
          time: preventWrapping(formatTime(armedAt)),
        });
  }

  return (
    <Screen
      footer={
        <Button
          icon="lock-open"
          label={t('alarm.armed.disarm')}
          onPress={onDisarmPress}
        />
      }
    >
      <Hero>
        <ProgressRing
          size={isShort ? 96 : 190}
          tone={tone}
          progress={isStartDeferred ? 0 : 1}
        >
          <Icon
            name="shield-halved"
            size={isShort ? 36 : 64}
            color={`${tone}Text`}
          />
        </ProgressRing>
        <Headline title={title} subtitle={getSubtitle()} />
      </Hero>
      {problemMessages.map(message => (
        <NoticeBanner key={message} message={message} />
      ))}
      <OwnerContactCard variant="compact" />
      <ActiveTriggersCard />
    </Screen>
  );
}
