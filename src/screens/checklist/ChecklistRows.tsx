import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChecklistRow } from '../../checklist/checklist';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ExpandableRow } from '../../components/ExpandableRow';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow, type RowContentProps } from '../../components/ListRow';
import { spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { useWindowClass } from '../../theme/useWindowClass';
import { useBrand } from './useBrand';

type RowId = ChecklistRow['id'];

const ROW_ICONS: Record<RowId, IconName> = {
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

function useRowContent(id: RowId): RowContentProps {
  const { t } = useTranslation();
  const brand = useBrand().displayName;
  return {
    icon: ROW_ICONS[id],
    title: t(`checklist.rows.${id}.title`, { brand }),
    subtitle: t(`checklist.rows.${id}.reason`),
  };
}

interface UnmetRowProps {
  id: RowId;
  onFixPress(): void;
}

/** The one fix that has a filled button. */
export function NextFixCard({ id, onFixPress }: UnmetRowProps): ReactElement {
  const { t } = useTranslation();
  const borderColor = usePalette().warningText;
  const content = useRowContent(id);
  return (
    <Card title={t('checklist.nextTitle')} style={{ borderColor }}>
      <ListRow {...content} iconColor="warningText" />
      <Button
        label={t('common.fix')}
        aria-label={t('checklist.fixRow', { title: content.title })}
        onPress={onFixPress}
      />
    </Card>
  );
}

interface RowStatusProps {
  label: string;
  icon: IconName;
}

function RowStatus({ label, icon }: RowStatusProps): ReactElement {
  const { isNarrow, wordWidthScale } = useWindowClass();
  // Large text or a wide script needs the label's width for the row's title.
  const showsLabel = !isNarrow || wordWidthScale <= 1;
  return (
    <View role="img" aria-label={label} style={styles.status}>
      {showsLabel && (
        <AppText variant="label" color="accentText">
          {label}
        </AppText>
      )}
      <Icon name={icon} size={12} color="accentText" />
    </View>
  );
}

export function UnmetRow({ id, onFixPress }: UnmetRowProps): ReactElement {
  const { t } = useTranslation();
  const content = useRowContent(id);
  return (
    <ListRow
      {...content}
      iconColor="warningText"
      aria-label={t('checklist.fixRow', { title: content.title })}
      accessibilityHint={content.subtitle}
      onPress={onFixPress}
      trailing={<RowStatus label={t('common.fix')} icon="chevron-right" />}
    />
  );
}

export function MetRow({ id }: { id: RowId }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const content = useRowContent(id);
  // The guide stays reachable so that the owner can undo a confirmation.
  return id === 'vendorSteps' ? (
    <ListRow
      {...content}
      onPress={() => navigate('VendorGuide')}
      trailing={
        <RowStatus label={t('vendorGuide.done')} icon="chevron-right" />
      }
    />
  ) : (
    <ListRow
      {...content}
      accessible
      trailing={<RowStatus label={t('checklist.rowMet')} icon="check" />}
    />
  );
}

/** One row that unfolds into the rows that are met. */
export function MetRowGroup({ rows }: { rows: ChecklistRow[] }): ReactElement {
  const { t } = useTranslation();
  const metRows = rows.filter(row => row.isMet);
  return (
    <ExpandableRow
      icon="circle-check"
      title={t('checklist.ready')}
      subtitle={t('checklist.readyCount', {
        done: metRows.length,
        total: rows.length,
      })}
    >
      {metRows.map(({ id }) => (
        <MetRow key={id} id={id} />
      ))}
    </ExpandableRow>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
