import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VendorStep } from '../../checklist/vendorSteps';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceIndicator } from '../../components/ChoiceIndicator';
import { Touchable } from '../../components/Touchable';
import { useSystemActions } from '../../hooks/useSystemActions';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { GuideStep } from './GuideStep';

interface VendorStepCardProps {
  step: VendorStep;
  stepNumber: number;
  onToggle(): void;
}

export function VendorStepCard({
  step: { id, page, isConfirmed },
  stepNumber,
  onToggle,
}: VendorStepCardProps): ReactElement {
  const { t } = useTranslation();
  const { accentTint, rowBackground } = usePalette();
  const { openPage } = useSystemActions();
  const title = t(`vendorGuide.steps.${id}.title`);
  const backgroundColor = isConfirmed ? accentTint : rowBackground;
  return (
    <Card>
      <GuideStep
        stepNumber={stepNumber}
        title={title}
        description={t(`vendorGuide.steps.${id}.description`)}
      />
      <View style={styles.actions}>
        {page !== null && (
          <View style={styles.action}>
            <Button
              isCompact
              variant="secondary"
              label={t('checklist.openSettings')}
              aria-label={t('vendorGuide.openStep', { title })}
              onPress={() => openPage(page)}
            />
          </View>
        )}
        <Touchable
          role="checkbox"
          aria-checked={isConfirmed}
          aria-label={t('vendorGuide.confirmStep', { title })}
          onPress={() => onToggle()}
          style={[styles.action, styles.checkbox, { backgroundColor }]}
        >
          <ChoiceIndicator role="checkbox" isChecked={isConfirmed} />
          <AppText variant="label">{t('vendorGuide.done')}</AppText>
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  checkbox: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
  },
});
