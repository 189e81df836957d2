import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useTrySave } from '../../hooks/useTrySave';
import { useServices } from '../../services/ServicesContext';
import { ProSwitchRow } from '../pro/ProSwitchRow';

/** Renders nothing on a phone without a proximity sensor. */
export function PocketModeRow(): ReactElement | null {
  const { t } = useTranslation();
  const { platform, stores } = useServices();
  const isOn = useEffectiveSettings().triggers.pocket;
  const trySave = useTrySave();
  if (!platform.proximitySensor.isAvailable()) {
    return null;
  }
  return (
    <ProSwitchRow
      icon={TRIGGER_ICONS.pocket}
      title={t('triggers.names.pocket')}
      subtitle={t(isOn ? 'home.pocketOn' : 'home.pocketOff')}
      isOn={isOn}
      onChange={pocket =>
        trySave(() => stores.triggers.saveChanges({ pocket }))
      }
    />
  );
}
