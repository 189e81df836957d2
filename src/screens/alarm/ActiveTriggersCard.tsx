import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getSensitivityLevel,
  SENSITIVITY_LEVELS,
} from '../../alarm/effectiveSettings';
import { Card } from '../../components/Card';
import { ListRow, type RowContentProps } from '../../components/ListRow';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import { useRecord } from '../../hooks/useRecord';

export function ActiveTriggersCard(): ReactElement {
  const { t } = useTranslation();
  const { activeTriggers, problems, settings } = useRecord('armState');

  function getMotionDetails(): Partial<RowContentProps> {
    if (problems.includes('motionNotWorking')) {
      return {
        subtitle: t('alarm.armed.notWorking'),
        subtitleColor: 'warningText',
        iconColor: 'warningText',
      };
    }
    const { sensitivity } = settings;
    const level = getSensitivityLevel(sensitivity);
    const isNamedLevel = SENSITIVITY_LEVELS[level] === sensitivity;
    return {
      subtitle: t('sensitivity.summary', {
        level: isNamedLevel ? t(`sensitivity.levels.${level}`) : sensitivity,
      }),
    };
  }

  return (
    <Card title={t('alarm.armed.ringsWhen')}>
      {activeTriggers.map(trigger => (
        <ListRow
          key={trigger}
          icon={TRIGGER_ICONS[trigger]}
          title={t(`alarm.armed.conditions.${trigger}`)}
          {...(trigger === 'motion' && getMotionDetails())}
        />
      ))}
    </Card>
  );
}
