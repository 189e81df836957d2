import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UnavailableReason } from '../../alarm/triggers/triggerDefinitions';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tile } from '../../components/Tile';
import { TRIGGER_ICONS } from '../../components/triggerIcons';
import { useWindowClass } from '../../theme/useWindowClass';
import type { Trigger } from '../../types/alarm';

interface TriggerTileProps {
  trigger: Trigger;
  isOn: boolean;
  unavailableReason: UnavailableReason | null;
  onPress(): void;
}

/** Returns when the trigger starts or why it cannot, or null when "On" or "Off" says it all. */
function getNote(
  isOn: boolean,
  reason: UnavailableReason | null,
  t: TFunction,
): string | null {
  switch (reason) {
    case null:
      return null;
    case 'notPluggedIn':
    case 'noSim':
    case 'airplaneModeOn':
      return isOn ? t(`home.laterStarts.${reason}`) : null;
    default:
      return t(`triggers.unavailable.${reason}`);
  }
}

export function TriggerTile({
  trigger,
  isOn,
  unavailableReason,
  onPress,
}: TriggerTileProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const note = getNote(isOn, unavailableReason, t);
  const color = isOn ? 'accentText' : 'textSecondary';
  return (
    <Tile
      role="switch"
      isChecked={isOn}
      isInactive={note !== null}
      onPress={onPress}
    >
      <View style={[styles.icon, isNarrow && styles.rowIcon]}>
        <Icon name={TRIGGER_ICONS[trigger]} color={color} />
      </View>
      <View style={styles.text}>
        <AppText variant="label">{t(`triggers.names.${trigger}`)}</AppText>
        {/* TalkBack already reads "On" and "Off" from the switch state. */}
        <AppText
          aria-hidden={note === null}
          variant="caption"
          color={note === null ? color : 'textSecondary'}
        >
          {note ?? t(isOn ? 'common.on' : 'common.off')}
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
