import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SENSITIVITY_LEVELS } from '../../alarm/effectiveSettings';
import { Card } from '../../components/Card';
import { PillSelector } from '../../components/PillSelector';
import { SliderRow } from '../../components/SliderRow';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useOpenPro } from '../../hooks/useOpenPro';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { SENSITIVITY_RANGE } from '../../store/schemas/settings';

const LEVELS = ['low', 'medium', 'high'] as const;

interface SensitivityCardProps {
  /** A button beside the title. */
  action?: ReactNode;
}

export function SensitivityCard({
  action,
}: SensitivityCardProps): ReactElement {
  const { t } = useTranslation();
  const openPro = useOpenPro();
  const { sensitivity } = useEffectiveSettings();
  const entitlement = useRecord('entitlement');
  const saveSettings = useSaveRecord('settings');

  function saveSensitivity(value: number): boolean {
    return saveSettings({ sensitivity: value });
  }

  return (
    <Card
      title={
        entitlement.pro
          ? t('sensitivity.summary', { level: sensitivity })
          : t('sensitivity.title')
      }
      action={action}
    >
      <PillSelector
        label={t('sensitivity.title')}
        options={LEVELS.map(level => ({
          value: SENSITIVITY_LEVELS[level],
          label: t(`sensitivity.levels.${level}`),
        }))}
        value={sensitivity}
        onChange={saveSensitivity}
      />
      <SliderRow
        label={t('sensitivity.slider')}
        minimumValue={SENSITIVITY_RANGE.minimum}
        maximumValue={SENSITIVITY_RANGE.maximum}
        value={sensitivity}
        onChange={saveSensitivity}
        onLockedPress={entitlement.pro ? undefined : openPro}
      />
    </Card>
  );
}
