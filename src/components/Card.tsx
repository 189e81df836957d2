import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { AppText } from './AppText';

interface CardProps {
  title?: string;
  /** A compact text `Button` beside the title. */
  action?: ReactNode;
  /** Small print below the rows. */
  footnote?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  action,
  footnote,
  style,
  children,
}: CardProps): ReactElement {
  const { cardBackground, border } = usePalette();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: cardBackground, borderColor: border },
        style,
      ]}
    >
      {title !== undefined && (
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.text}>
            {title}
          </AppText>
          {action ? <View style={styles.action}>{action}</View> : null}
        </View>
      )}
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  // The touch target extends into the card's padding, so the title stays in place.
  action: { margin: -spacing.sm },
});
