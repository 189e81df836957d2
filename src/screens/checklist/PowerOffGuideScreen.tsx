import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { POWER_OFF_LOCKS } from '../../checklist/powerOffLock';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useSystemActions } from '../../hooks/useSystemActions';
import { MetRow, UnmetRow } from './ChecklistRows';
import { PowerOffSteps } from './PowerOffSteps';
import { SetupSummary } from './SetupSummary';
import { useBrand } from './useBrand';

export function PowerOffGuideScreen(): ReactElement {
  const { t } = useTranslation();
  const { isDeviceSecure } = useDeviceState();
  const { fixRequirement, openPage } = useSystemActions();
  const { vendor, displayName } = useBrand();
  const powerOffLock = POWER_OFF_LOCKS[vendor];
  return (
    <Screen header={<ScreenHeader title={t('powerOffGuide.title')} />}>
      <SetupSummary
        isComplete={false}
        icon="power-off"
        title={t('powerOffGuide.limitTitle')}
        message={t('powerOffGuide.limitMessage')}
      />
      {powerOffLock ? (
        <PowerOffSteps {...powerOffLock} />
      ) : (
        <Card>
          <ListRow
            icon="circle-info"
            iconColor="textSecondary"
            title={t('powerOffGuide.unavailableTitle', { brand: displayName })}
            subtitle={t('powerOffGuide.unavailableMessage', {
              searchTerm: t('powerOffGuide.searchTerms.powerOff'),
            })}
          />
        </Card>
      )}
      <Card
        title={t('powerOffGuide.keepOn')}
        footnote={t('powerOffGuide.keepOnReason')}
      >
        {isDeviceSecure ? (
          <MetRow id="screenLock" />
        ) : (
          <UnmetRow
            id="screenLock"
            onFixPress={() => fixRequirement('screenLock')}
          />
        )}
        <LinkRow
          icon="location-crosshairs"
          title={t('powerOffGuide.findHub')}
          subtitle={t('powerOffGuide.findHubReason')}
          onPress={() => openPage('security')}
        />
      </Card>
    </Screen>
  );
}
