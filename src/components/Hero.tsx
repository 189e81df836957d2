import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { useWindowClass } from '../theme/useWindowClass';

/** Centers an illustration and a `Headline` in the free space of a screen. */
export function Hero({ children }: PropsWithChildren): ReactElement {
  const { isShort } = useWindowClass();
  return (
    <View style={[styles.hero, !isShort && styles.spacious]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  spacious: { gap: spacing.lg, paddingVertical: spacing.sm },
});
