import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { ListRow, type RowContentProps } from '../../components/ListRow';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import { useServices } from '../../services/ServicesContext';
import { NoPocketSensorRow } from './NoPocketSensorRow';

/** `previewRoute` lets the owner look at a feature before paying for it. */
const FEATURES = [
  { name: 'photo', icon: 'camera', previewRoute: null },
  { name: 'pocket', icon: TRIGGER_ICONS.pocket, previewRoute: 'Practice' },
  { name: 'schedule', icon: 'calendar-days', previewRoute: 'Schedule' },
  { name: 'sounds', icon: 'volume-high', previewRoute: 'Sound' },
  { name: 'speech', icon: 'comment', previewRoute: null },
  { name: 'tuning', icon: 'sliders', previewRoute: null },
] as const;

export function ProFeatureList({
  isOwned,
}: {
  isOwned: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { proximitySensor } = useServices().platform;

  function renderFeature({
    name,
    icon,
    previewRoute,
  }: (typeof FEATURES)[number]): ReactElement {
    if (name === 'pocket' && !proximitySensor.isAvailable()) {
      return <NoPocketSensorRow key={name} />;
    }
    const content: RowContentProps = {
      icon,
      iconColor: 'proText',
      title: t(`pro.features.${name}.title`),
      subtitle: t(`pro.features.${name}.description`),
    };
    if (!isOwned && previewRoute !== null) {
      return (
        <LinkRow
          key={name}
          {...content}
          onPress={() => navigation.navigate(previewRoute)}
        />
      );
    }
    const checkMark = <Icon name="circle-check" size={16} color="accentText" />;
    return <ListRow key={name} {...content} trailing={isOwned && checkMark} />;
  }

  return <Card>{FEATURES.map(renderFeature)}</Card>;
}
