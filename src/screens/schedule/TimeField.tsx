import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../services/ServicesContext';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { useWindowClass } from '../../theme/useWindowClass';

interface TimeFieldProps {
  label: string;
  icon: IconName;
  /** "HH:mm" */
  time: string;
  onChange(time: string): void;
}

/** Shows a time of day, and opens the platform's picker to change it. */
export function TimeField({
  label,
  icon,
  time,
  onChange,
}: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices().platform;
  const { colorScheme, rowBackground } = usePalette();
  const { isNarrow } = useWindowClass();
  const { formatTimeOfDay, languageTag } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.field}>
      <Touchable
        onPress={() => setIsPickerOpen(true)}
        style={[styles.button, { backgroundColor: rowBackground }]}
      >
        <View style={styles.labelRow}>
          <Icon name={icon} size={12} color="accentText" />
          <AppText color="textSecondary" style={styles.label}>
            {label}
          </AppText>
        </View>
        <AppText variant={isNarrow ? 'title' : 'digit'}>
          {formatTimeOfDay(time)}
        </AppText>
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          title={label}
          confirmLabel={t('common.ok')}
          cancelLabel={t('common.cancel')}
          time={time}
          languageTag={languageTag}
          colorScheme={colorScheme}
          onConfirm={pickedTime => {
            setIsPickerOpen(false);
            onChange(pickedTime);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  button: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
