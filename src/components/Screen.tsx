import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import type { ColorToken } from '../theme/palettes';

interface ScreenProps {
  /** Fixed above the content; usually a `ScreenHeader`. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false for a virtualized list or an image, which then gets no padding. */
  isScrollable?: boolean;
  /** A dark fill behind the status bar, for content that starts with a band of that color. */
  statusBarFill?: ColorToken;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  statusBarFill,
  children,
}: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isDark = palette.colorScheme === 'dark' || statusBarFill !== undefined;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: palette.screenBackground,
          borderTopWidth: insets.top,
          borderTopColor: palette[statusBarFill ?? 'screenBackground'],
          paddingBottom: insets.bottom,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
      ]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {/* Android does not resize an edge-to-edge window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenContentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: 600, alignSelf: 'center' },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});

/** The padding and gap of a screen's content, for a list that scrolls by itself. */
export const screenContentStyle = styles.content;
