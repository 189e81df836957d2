import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RowContentProps } from '../../components/ListRow';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useServices } from '../../services/ServicesContext';
import { ProSwitchRow } from '../pro/ProSwitchRow';

/** Renders nothing on a phone without a proximity sensor. */
export function PocketModeRow({
  iconColor,
}: Pick<RowContentProps, 'iconColor'>): ReactElement | null {
  const { t } = useTranslation();
  const { proximitySensor } = useServices().platform;
  const isOn = useEffectiveSettings().triggers.pocket;
  const saveTriggers = useSaveRecord('triggers');
  if (!proximitySensor.isAvailable()) {
    return null;
  }
  return (
    <ProSwitchRow
      icon={TRIGGER_ICONS.pocket}
      iconColor={iconColor}
      title={t('triggers.names.pocket')}
      subtitle={t(isOn ? 'home.pocketOn' : 'home.pocketOff')}
      isOn={isOn}
      onChange={pocket => saveTriggers({ pocket })}
    />
  );
}
