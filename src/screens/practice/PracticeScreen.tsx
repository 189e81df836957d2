import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../services/ServicesContext';
import { SensitivityCard } from '../settings/SensitivityCard';
import { PracticePanel } from './PracticePanel';
import { ProximityRow } from './ProximityRow';
import { SirenTestRow } from './SirenTestRow';

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { accelerometer } = useServices().platform;
  return (
    <Screen header={<ScreenHeader title={t('practice.title')} />}>
      {accelerometer.isAvailable() ? (
        <>
          <PracticePanel />
          <SensitivityCard />
        </>
      ) : (
        <EmptyState
          icon="triangle-exclamation"
          tone="warning"
          title={t('practice.noSensor.title')}
          message={t('practice.noSensor.message')}
        />
      )}
      <Card title={t('practice.moreTests')}>
        <SirenTestRow />
        <ProximityRow />
      </Card>
    </Screen>
  );
}
