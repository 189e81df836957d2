import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { TRIGGER_ICONS } from '../../components/triggerIcons';

export function NoPocketSensorRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={TRIGGER_ICONS.pocket}
      iconColor="textSecondary"
      title={t('triggers.names.pocket')}
      subtitle={t('pro.noPocketSensor')}
      subtitleColor="warningText"
    />
  );
}
