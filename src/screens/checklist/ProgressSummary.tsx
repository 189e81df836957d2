import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { spacing } from '../../theme/metrics';

const RING_SIZE = 88;
const MIN_TEXT_WIDTH = 160;

interface ProgressSummaryProps {
  doneCount: number;
  totalCount: number;
  title: string;
  message: string;
}

export function ProgressSummary({
  doneCount,
  totalCount,
  title,
  message,
}: ProgressSummaryProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isComplete = doneCount === totalCount;
  return (
    <View style={styles.summary}>
      <ProgressRing
        size={RING_SIZE}
        progress={doneCount / totalCount}
        tone={isComplete ? 'accent' : 'warning'}
      >
        {isComplete ? (
          <Icon name="check" size={28} color="accentText" />
        ) : (
          <AppText
            aria-hidden
            variant="title"
            fontLanguage="en"
            allowFontScaling={false}
            isLeftToRight
          >
            {doneCount}/{totalCount}
          </AppText>
        )}
      </ProgressRing>
      <View
        aria-live="polite"
        style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  // With flexShrink, Yoga would ignore flexBasis and never wrap.
  text: { flexGrow: 1, maxWidth: '100%' },
});
