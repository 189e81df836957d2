import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getUnavailableReason,
  getUsableTriggers,
  readSensorAvailability,
} from '../../alarm/triggers/triggerDefinitions';
import { Card } from '../../components/Card';
import { TileGrid } from '../../components/TileGrid';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useServices } from '../../services/ServicesContext';
import { useWindowClass } from '../../theme/useWindowClass';
import { TRIGGERS } from '../../types/alarm';
import { PocketModeRow } from '../settings/PocketModeRow';
import { TriggerCaveats } from './TriggerCaveats';
import { TriggerTile } from './TriggerTile';

const FREE_TRIGGERS = TRIGGERS.filter(
  trigger => trigger !== 'carry' && trigger !== 'pocket',
);

export function TriggersCard(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices();
  const { isNarrow } = useWindowClass();
  const { triggers } = useEffectiveSettings();
  const saveTriggers = useSaveRecord('triggers');
  const [sensors] = useState(() => readSensorAvailability(platform));
  const conditions = { ...sensors, device: useDeviceState() };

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
            onPress={() => saveTriggers({ [trigger]: !triggers[trigger] })}
          />
        )}
      />
      <TriggerCaveats triggers={getUsableTriggers(triggers, conditions)} />
      <PocketModeRow />
    </Card>
  );
}
