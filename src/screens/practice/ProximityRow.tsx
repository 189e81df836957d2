import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../services/ServicesContext';
import { MIN_TOUCH_TARGET } from '../../theme/metrics';
import { NoPocketSensorRow } from '../pro/NoPocketSensorRow';

interface ProximityState {
  reading: 'unknown' | 'near' | 'far';
  /** A virtual or faulty sensor reports only one of the two readings. */
  hasChanged: boolean;
}

export function ProximityRow(): ReactElement {
  const { t } = useTranslation();
  const { proximitySensor } = useServices().platform;
  const isVisible = useIsScreenVisible();
  const hasSensor = proximitySensor.isAvailable();
  const [{ reading, hasChanged }, setState] = useState<ProximityState>({
    reading: 'unknown',
    hasChanged: false,
  });

  useEffect(() => {
    if (hasSensor && isVisible) {
      return proximitySensor.subscribe(isNear =>
        setState(previous => ({
          reading: isNear ? 'near' : 'far',
          hasChanged:
            previous.hasChanged ||
            previous.reading === (isNear ? 'far' : 'near'),
        })),
      );
    }
  }, [hasSensor, isVisible, proximitySensor]);

  if (!hasSensor) {
    return <NoPocketSensorRow />;
  }
  return (
    <ListRow
      aria-live="polite"
      icon={TRIGGER_ICONS.pocket}
      title={t(`practice.proximity.${reading}`)}
      subtitle={t(
        hasChanged ? 'practice.proximity.works' : 'practice.proximity.hint',
      )}
      subtitleColor={hasChanged ? 'accentText' : 'textSecondary'}
      trailing={
        <View style={styles.indicator}>
          <Icon
            name="circle"
            size={16}
            color={reading === 'near' ? 'accentText' : 'controlOff'}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { width: MIN_TOUCH_TARGET, alignItems: 'center' },
});
