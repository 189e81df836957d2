import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getUnavailableReason,
  getUsableTriggers,
  readSensorAvailability,
} from '../../alarm/triggerAvailability';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { SwitchRow } from '../../components/SwitchRow';
import { TileGrid } from '../../components/TileGrid';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useRecord } from '../../hooks/useRecord';
import { useTrySave } from '../../hooks/useTrySave';
import { useServices } from '../../services/ServicesContext';
import { useWindowClass } from '../../theme/useWindowClass';
import { TRIGGERS, type Trigger } from '../../types/alarm';
import { TriggerCaveats } from './TriggerCaveats';
import { TriggerTile } from './TriggerTile';

const FREE_TRIGGERS = TRIGGERS.filter(trigger => trigger !== 'pocket');

export function TriggersCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { platform, stores } = useServices();
  const { isNarrow } = useWindowClass();
  const { triggers } = useEffectiveSettings();
  const entitlement = useRecord('entitlement');
  const trySave = useTrySave();
  const [sensors] = useState(() => readSensorAvailability(platform));
  const conditions = { ...sensors, device: useDeviceState() };
  const pocketRow = {
    icon: TRIGGER_ICONS.pocket,
    title: t('triggers.names.pocket'),
    subtitle: t(triggers.pocket ? 'home.pocketOn' : 'home.pocketOff'),
  };

  function toggleTrigger(trigger: Trigger): void {
    trySave(() =>
      stores.triggers.saveChanges({ [trigger]: !triggers[trigger] }),
    );
  }

  return (
    <Card title={t('home.triggersTitle')}>
      <TileGrid
        items={FREE_TRIGGERS}
        columnCount={isNarrow ? 1 : 2}
        renderTile={trigger => (
          <TriggerTile
            trigger={trigger}
            isOn={triggers[trigger]}
            unavailableReason={getUnavailableReason(
              trigger,
              triggers,
              conditions,
            )}
            onPress={() => toggleTrigger(trigger)}
          />
        )}
      />
      <TriggerCaveats triggers={getUsableTriggers(triggers, conditions)} />
      {sensors.hasProximitySensor &&
        (entitlement.pro ? (
          <SwitchRow
            {...pocketRow}
            isOn={triggers.pocket}
            onChange={() => toggleTrigger('pocket')}
          />
        ) : (
          <LinkRow {...pocketRow} isProLocked onPress={() => navigate('Pro')} />
        ))}
    </Card>
  );
}
