import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

export function NoPocketSensorRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="person-walking"
      iconColor="textSecondary"
      title={t('triggers.names.pocket')}
      subtitle={t('pro.noPocketSensor')}
      subtitleColor="warningText"
    />
  );
}
