import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

const BADGE_SIZE = 28;

interface GuideStepProps {
  stepNumber: number;
  title: string;
  description?: string;
  children?: ReactNode;
}

/** A numbered instruction inside a `Card`. */
export function GuideStep({
  stepNumber,
  title,
  description,
  children,
}: GuideStepProps): ReactElement {
  const backgroundColor = usePalette().accentTint;
  const size = BADGE_SIZE * useWindowDimensions().fontScale;
  return (
    <View style={styles.step}>
      <View
        style={[styles.badge, { width: size, height: size, backgroundColor }]}
      >
        <AppText
          aria-hidden
          variant="label"
          color="accentText"
          fontLanguage="en"
        >
          {stepNumber}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {description !== undefined && (
          <AppText color="textSecondary">{description}</AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1, gap: spacing.xs, paddingTop: 2 },
});
