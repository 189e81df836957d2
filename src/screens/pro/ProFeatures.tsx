import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { ListRow, type RowContentProps } from '../../components/ListRow';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import { useServices } from '../../services/ServicesContext';
import { usePalette } from '../../theme/PaletteContext';
import { useScheduleSummary } from '../schedule/useScheduleSummary';
import { IntruderPhotoRow } from '../settings/IntruderPhotoRow';
import { PocketModeRow } from '../settings/PocketModeRow';
import { SoundLinkRow } from '../settings/SoundLinkRow';
import { SpokenWarningRow } from '../settings/SpokenWarningRow';
import { ExampleAlarmCard } from './ExampleAlarmCard';
import { NoPocketSensorRow } from './NoPocketSensorRow';

const FEATURE_ICONS = {
  photo: 'camera',
  pocket: TRIGGER_ICONS.pocket,
  speech: 'comment',
  schedule: 'calendar-days',
  sounds: 'volume-high',
  tuning: 'sliders',
} satisfies Record<string, IconName>;

interface FeatureRowProps {
  feature: keyof typeof FEATURE_ICONS;
  /** Replaces the feature's description. */
  subtitle?: string;
  route?: 'Practice' | 'Schedule' | 'Settings' | 'Sound';
}

function FeatureRow({
  feature,
  subtitle,
  route,
}: FeatureRowProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const content: RowContentProps = {
    icon: FEATURE_ICONS[feature],
    iconColor: 'proText',
    title: t(`pro.features.${feature}.title`),
    subtitle: subtitle ?? t(`pro.features.${feature}.description`),
  };
  return route === undefined ? (
    <ListRow {...content} />
  ) : (
    <LinkRow
      {...content}
      onPress={() => navigate(route, undefined, { pop: true })}
    />
  );
}

interface FeatureCardsProps {
  photoRow: ReactNode;
  pocketRow: ReactNode;
  /** The rows after `pocketRow`. */
  children: ReactNode;
}

function FeatureCards({
  photoRow,
  pocketRow,
  children,
}: FeatureCardsProps): ReactElement {
  const borderColor = usePalette().proText;
  const { proximitySensor } = useServices().platform;
  return (
    <>
      <Card style={{ borderColor }}>
        <ExampleAlarmCard />
        {photoRow}
      </Card>
      <Card>
        {proximitySensor.isAvailable() ? pocketRow : <NoPocketSensorRow />}
        {children}
      </Card>
    </>
  );
}

/** The links let the owner look at a feature before paying for it. */
export function OfferedFeatures(): ReactElement {
  return (
    <FeatureCards
      photoRow={<FeatureRow feature="photo" />}
      pocketRow={<FeatureRow feature="pocket" route="Practice" />}
    >
      <FeatureRow feature="schedule" route="Schedule" />
      <FeatureRow feature="sounds" route="Sound" />
      <FeatureRow feature="speech" />
      <FeatureRow feature="tuning" />
    </FeatureCards>
  );
}

export function OwnedFeatures(): ReactElement {
  const scheduleSummary = useScheduleSummary();
  return (
    <FeatureCards
      photoRow={<IntruderPhotoRow />}
      pocketRow={<PocketModeRow iconColor="proText" />}
    >
      <SpokenWarningRow />
      <FeatureRow
        feature="schedule"
        subtitle={scheduleSummary}
        route="Schedule"
      />
      <SoundLinkRow />
      <FeatureRow feature="tuning" route="Settings" />
    </FeatureCards>
  );
}
