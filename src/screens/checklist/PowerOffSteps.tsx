import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PowerOffLock } from '../../checklist/powerOffLock';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useSystemActions } from '../../hooks/useSystemActions';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { GuideStep } from './GuideStep';

export function PowerOffSteps({
  searchTermId,
  pathId,
}: PowerOffLock): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().rowBackground;
  const { openPage } = useSystemActions();
  return (
    <Card>
      <GuideStep stepNumber={1} title={t('powerOffGuide.search')}>
        <View style={[styles.searchTerm, { backgroundColor }]}>
          <Icon name="magnifying-glass" size={14} color="textSecondary" />
          <AppText selectable variant="heading" style={styles.searchText}>
            {t(`powerOffGuide.searchTerms.${searchTermId}`)}
          </AppText>
        </View>
      </GuideStep>
      <GuideStep
        stepNumber={2}
        title={t('powerOffGuide.turnOn')}
        description={t('powerOffGuide.pathHint')}
      >
        <AppText>{t(`powerOffGuide.paths.${pathId}`)}</AppText>
      </GuideStep>
      <Button
        label={t('checklist.openSettings')}
        onPress={() => openPage('security')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  searchTerm: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  searchText: { flexShrink: 1 },
});
