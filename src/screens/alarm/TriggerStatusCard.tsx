import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getSensitivityLevel,
  SENSITIVITY_LEVELS,
} from '../../alarm/effectiveSettings';
import {
  getProtection,
  hasTriggerFailed,
  isProtecting,
} from '../../alarm/engine/protectionStatus';
import { Card } from '../../components/Card';
import { ListRow, type RowContentProps } from '../../components/ListRow';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import { useRecord } from '../../hooks/useRecord';
import { TRIGGERS, type Trigger } from '../../types/alarm';

const TITLE_KEYS = {
  protected: 'alarm.armed.ringsWhen',
  degraded: 'alarm.armed.ringsWhen',
  pending: 'alarm.armed.willRingWhen',
  unprotected: 'alarm.armed.shouldRingWhen',
} as const;

/** Lists each trigger of the arming as active, pending with its condition, or failed. */
export function TriggerStatusCard(): ReactElement | null {
  const { t } = useTranslation();
  const armState = useRecord('armState');
  const { activeTriggers, pendingTriggers, settings } = armState;

  const wouldRing = isProtecting(armState);
  const triggers = TRIGGERS.filter(
    trigger => activeTriggers.includes(trigger) || trigger in pendingTriggers,
  );

  function getTitle(trigger: Trigger): string {
    return trigger === 'motion' && triggers.includes('carry')
      ? t('alarm.armed.motionAndCarry')
      : t(`alarm.armed.conditions.${trigger}`);
  }

  function getSensitivitySummary(): string {
    const level = getSensitivityLevel(settings.sensitivity);
    const isNamedLevel = SENSITIVITY_LEVELS[level] === settings.sensitivity;
    return t('sensitivity.summary', {
      level: isNamedLevel
        ? t(`sensitivity.levels.${level}`)
        : settings.sensitivity,
    });
  }

  function getDetails(trigger: Trigger): Partial<RowContentProps> {
    if (hasTriggerFailed(trigger, armState)) {
      return {
        subtitle: t('alarm.armed.notWorking'),
        subtitleColor: 'warningText',
        iconColor: 'warningText',
      };
    }
    const pendingReason = pendingTriggers[trigger];
    if (pendingReason) {
      return {
        subtitle: t(`alarm.armed.pendingReasons.${pendingReason}`),
        iconColor: wouldRing ? 'textSecondary' : 'warningText',
      };
    }
    return {
      subtitle: trigger === 'motion' ? getSensitivitySummary() : undefined,
      iconColor: wouldRing ? 'accentText' : 'warningText',
    };
  }

  if (triggers.length === 0) {
    return null;
  }
  return (
    <Card title={t(TITLE_KEYS[getProtection(armState).status])}>
      {/* Carried away starts and fails with Motion, and shares its row. */}
      {triggers
        .filter(trigger => trigger !== 'carry')
        .map(trigger => (
          <ListRow
            key={trigger}
            icon={TRIGGER_ICONS[trigger]}
            title={getTitle(trigger)}
            {...getDetails(trigger)}
          />
        ))}
    </Card>
  );
}
