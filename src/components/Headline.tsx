import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import type { ColorToken } from '../theme/palettes';
import { useWindowClass } from '../theme/useWindowClass';
import { AppText } from './AppText';

interface HeadlineProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorToken;
  isCentered?: boolean;
}

/** A screen's main message. It takes a smaller size where words would not fit. */
export function Headline({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  isCentered = true,
}: HeadlineProps): ReactElement {
  const { isNarrow } = useWindowClass();
  return (
    <View style={styles.container}>
      <AppText
        role="heading"
        variant={isNarrow ? 'title' : 'headline'}
        isCentered={isCentered}
      >
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText
          color={subtitleColor}
          isCentered={isCentered}
          style={isCentered && !isNarrow && styles.insetSubtitle}
        >
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.xs },
  insetSubtitle: { paddingHorizontal: spacing.xl },
});
