import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeaderBackButton } from '../../components/HeaderBackButton';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBackPress(): void;
}

export function StepHeader({
  stepIndex,
  stepCount,
  onBackPress,
}: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { accentText, border } = usePalette();
  return (
    <View style={styles.header}>
      {stepIndex > 0 && <HeaderBackButton onPress={onBackPress} />}
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', {
          step: stepIndex + 1,
          total: stepCount,
        })}
        style={styles.segments}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? accentText : border },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  segments: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  segment: { flex: 1, height: 4, borderRadius: radii.pill },
});
