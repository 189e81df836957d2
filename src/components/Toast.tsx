import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { radii, spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import type { Tone } from '../theme/palettes';
import { NoticeBanner } from './NoticeBanner';

/** Keeps the toast below the header's buttons. */
const HEADER_HEIGHT = 64;

interface ToastContent {
  message: string;
  tone: Tone;
}

/** Does nothing while an alarm screen shows, because no `ToastHost` is mounted. */
export function showToast(message: string, tone: Tone): void {
  Toast.show({
    type: 'notice',
    props: { message, tone },
    onShow: () => AccessibilityInfo.announceForAccessibility(message),
  });
}

export function ToastHost(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  function renderNotice({
    isVisible,
    props,
  }: ToastConfigParams<ToastContent>): ReactElement | null {
    if (!isVisible) {
      return null;
    }
    const borderColor = palette[`${props.tone}Text`];
    return (
      <View style={styles.container}>
        <View style={[styles.outline, { borderColor }]}>
          <NoticeBanner {...props} />
        </View>
      </View>
    );
  }

  return (
    <Toast
      type="notice"
      config={{ notice: renderNotice }}
      topOffset={insets.top + HEADER_HEIGHT}
    />
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 480, paddingHorizontal: spacing.lg },
  outline: { borderRadius: radii.row + 1, borderWidth: 1 },
});
