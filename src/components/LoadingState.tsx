import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { AppText } from './AppText';

/** Fills the free space of a screen whose content is being read. */
export function LoadingState({ label }: { label: string }): ReactElement {
  const { accentText } = usePalette();
  return (
    <View accessible aria-label={label} style={styles.container}>
      <ActivityIndicator size="large" color={accentText} />
      <AppText color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
