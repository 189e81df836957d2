import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChecklistRow } from '../../checklist/checklist';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { useWindowClass } from '../../theme/useWindowClass';
import { useBrand } from './useBrand';

const ROW_ICONS: Record<ChecklistRow['id'], IconName> = {
  notifications: 'bell',
  fullScreenIntent: 'expand',
  overlay: 'clone',
  exactAlarms: 'clock',
  batteryExemption: 'battery-half',
  backgroundUsage: 'arrows-rotate',
  hibernationExemption: 'box-archive',
  audibleAlarms: 'moon',
  screenLock: 'lock',
  camera: 'camera',
  phoneCalls: 'phone',
  vendorSteps: 'mobile-screen',
};

interface StatusRowProps extends ChecklistRow {
  onFixPress(): void;
}

/** One checklist row, with "OK" or a "Fix" button. */
export function StatusRow({
  id,
  isMet,
  onFixPress,
}: StatusRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backgroundColor = usePalette().rowBackground;
  const { isNarrow } = useWindowClass();
  const title = t(`checklist.rows.${id}.title`, {
    brand: useBrand().displayName,
  });
  const content = {
    icon: ROW_ICONS[id],
    title,
    subtitle: t(`checklist.rows.${id}.reason`),
  };
  if (!isMet) {
    const fixButton = (
      <Button
        isCompact
        label={t('common.fix')}
        aria-label={t('checklist.fixRow', { title })}
        onPress={onFixPress}
      />
    );
    return (
      <View style={[styles.unmetRow, { backgroundColor }]}>
        <ListRow
          {...content}
          iconColor="warningText"
          trailing={!isNarrow && fixButton}
        />
        {isNarrow && <View style={styles.stackedButton}>{fixButton}</View>}
      </View>
    );
  }

  // The guide stays reachable so that the owner can undo a confirmation.
  const isOwnerConfirmed = id === 'vendorSteps';
  const status = t(isOwnerConfirmed ? 'vendorGuide.done' : 'checklist.rowMet');
  return (
    <ListRow
      {...content}
      onPress={
        isOwnerConfirmed ? () => navigation.navigate('VendorGuide') : undefined
      }
      trailing={
        <View
          accessible={!isOwnerConfirmed}
          aria-label={status}
          style={styles.status}
        >
          <Icon name="check" size={14} color="accentText" />
          {!isNarrow && (
            <AppText variant="label" color="accentText">
              {status}
            </AppText>
          )}
          {isOwnerConfirmed && (
            <Icon name="chevron-right" size={12} color="textSecondary" />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  unmetRow: { borderRadius: radii.row },
  stackedButton: { padding: spacing.sm, paddingTop: 0 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
