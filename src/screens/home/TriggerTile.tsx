import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UnavailableReason } from '../../alarm/triggers/triggerDefinitions';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tile } from '../../components/Tile';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import type { ColorToken } from '../../theme/palettes';
import { useWindowClass } from '../../theme/useWindowClass';
import type { Trigger } from '../../types/alarm';

interface TriggerTileProps {
  trigger: Trigger;
  isOn: boolean;
  unavailableReason: UnavailableReason | null;
  onPress(): void;
}

function getStatusColor(
  isOn: boolean,
  unavailableReason: UnavailableReason | null,
): ColorToken {
  if (!isOn || unavailableReason === 'replacedByPocket') {
    return 'textSecondary';
  }
  return unavailableReason ? 'warningText' : 'accentText';
}

export function TriggerTile({
  trigger,
  isOn,
  unavailableReason,
  onPress,
}: TriggerTileProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const isAvailable = unavailableReason === null;
  const nameColor = isAvailable ? 'textPrimary' : 'textSecondary';
  return (
    <Tile
      role="switch"
      isChecked={isOn}
      isInactive={!isAvailable}
      onPress={onPress}
    >
      <View style={[styles.icon, isNarrow && styles.rowIcon]}>
        <Icon
          name={TRIGGER_ICONS[trigger]}
          color={isOn && isAvailable ? 'accentText' : nameColor}
        />
      </View>
      <View style={styles.text}>
        <AppText variant="label" color={nameColor}>
          {t(`triggers.names.${trigger}`)}
        </AppText>
        {/* TalkBack already reads "On" and "Off" from the switch state. */}
        <AppText
          aria-hidden={isAvailable}
          variant="caption"
          color={getStatusColor(isOn, unavailableReason)}
        >
          {isAvailable
            ? t(isOn ? 'common.on' : 'common.off')
            : t(`triggers.unavailable.${unavailableReason}`)}
        </AppText>
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  icon: { width: 22, alignItems: 'center', marginEnd: 6 },
  // In one column, the text lines up with that of a ListRow.
  rowIcon: { width: 26, marginEnd: 11 },
  text: { flex: 1 },
});
