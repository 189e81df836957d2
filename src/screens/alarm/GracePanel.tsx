import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import { useRecord } from '../../hooks/useRecord';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { useWindowClass } from '../../theme/useWindowClass';
import { CountdownRing } from './CountdownRing';

export function GracePanel(): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const { event, graceDeadlineMs, settings } = useRecord('armState');
  const remainingSeconds = useRemainingSeconds(graceDeadlineMs);
  const warning = t('alarm.grace.sirenIn', { count: remainingSeconds });
  const trigger = event?.trigger;
  const causes = trigger ? [t(`alarm.grace.causes.${trigger}`)] : [];
  return (
    <Hero>
      <PhoneIllustration
        tone="warning"
        icon={
          trigger && trigger !== 'wrongPin' ? TRIGGER_ICONS[trigger] : 'key'
        }
        isProtecting
        minHeight={0}
      />
      <Headline
        title={t('pin.enterTitle')}
        subtitle={[...causes, warning].join('\n')}
      />
      <CountdownRing
        label={warning}
        remainingSeconds={remainingSeconds}
        deadlineMs={graceDeadlineMs}
        durationMs={settings.graceSeconds * 1000}
        size={isShort ? 72 : 96}
        tone="warning"
      />
    </Hero>
  );
}
