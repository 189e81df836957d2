import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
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
  const causes =
    event && event.trigger !== 'wrongPin'
      ? [t(`alarm.grace.causes.${event.trigger}`)]
      : [];
  return (
    <Hero>
      <CountdownRing
        label={warning}
        remainingSeconds={remainingSeconds}
        deadlineMs={graceDeadlineMs}
        durationMs={settings.graceSeconds * 1000}
        size={isShort ? 100 : 136}
        tone="warning"
      />
      <Headline
        title={t('states.Grace')}
        subtitle={[...causes, warning].join('\n')}
      />
    </Hero>
  );
}
