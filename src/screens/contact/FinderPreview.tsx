import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PillSelector } from '../../components/PillSelector';
import type { OwnerContact } from '../../store/schemas/ownerContact';
import { radii, spacing } from '../../theme/metrics';
import { PaletteContext } from '../../theme/PaletteContext';
import { darkPalette, ringingPalette } from '../../theme/palettes';
import { FinderCard } from '../alarm/FinderCard';
import { NotificationPreview } from './NotificationPreview';

const SURFACES = ['alarmScreen', 'lockScreen'] as const;

type Surface = (typeof SURFACES)[number];

interface FinderPreviewProps {
  contact: OwnerContact;
}

export function FinderPreview({ contact }: FinderPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [surface, setSurface] = useState<Surface>('alarmScreen');
  const isAlarmScreen = surface === 'alarmScreen';
  const palette = isAlarmScreen ? ringingPalette : darkPalette;
  return (
    <Card title={t('contact.preview.title')} style={styles.card}>
      <PillSelector<Surface>
        label={t('contact.preview.title')}
        options={SURFACES.map(value => ({
          value,
          label: t(`contact.preview.${value}`),
        }))}
        value={surface}
        onChange={setSurface}
      />
      <PaletteContext value={palette}>
        <View
          style={[
            styles.surface,
            { backgroundColor: palette.screenBackground },
          ]}
        >
          {isAlarmScreen ? (
            <>
              <View style={styles.alarmTitle}>
                <Icon name="bell" size={16} />
                <AppText variant="button" isCentered>
                  {t('alarm.ringingTitle')}
                </AppText>
              </View>
              <FinderCard {...contact} />
            </>
          ) : (
            <NotificationPreview contact={contact} />
          )}
        </View>
      </PaletteContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  surface: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.row,
  },
  alarmTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
