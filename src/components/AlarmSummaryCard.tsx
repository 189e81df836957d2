import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { useWindowClass } from '../theme/useWindowClass';
import { AppText } from './AppText';
import { DismissButton } from './DismissButton';
import { Touchable } from './Touchable';

const THUMBNAIL_SIZE = 56;

interface AlarmSummaryCardProps {
  caption: string;
  title: string;
  detailLines: string[];
  /** `outlined` stands on a screen, and `inset` is a row of a `Card`. */
  variant?: 'outlined' | 'inset';
  /** `danger` is reserved for an alarm that rang. */
  tone?: 'danger' | 'warning';
  /** Fills a square frame beside the text. */
  thumbnail?: ReactNode;
  onPress?(): void;
  onDismiss?(): void;
}

export function AlarmSummaryCard({
  caption,
  title,
  detailLines,
  variant = 'outlined',
  tone = 'danger',
  thumbnail,
  onPress,
  onDismiss,
}: AlarmSummaryCardProps): ReactElement {
  const palette = usePalette();
  const { isVeryNarrow } = useWindowClass();
  const cardStyle = [
    styles.card,
    styles[variant],
    {
      backgroundColor: palette[`${tone}Tint`],
      borderColor: palette[`${tone}Text`],
    },
  ];
  const content = (
    <>
      <AppText
        variant="caption"
        color="textSecondary"
        style={onDismiss && styles.dismissibleCaption}
      >
        {caption}
      </AppText>
      <View style={[styles.body, !isVeryNarrow && styles.row]}>
        <View style={!isVeryNarrow && styles.text}>
          <AppText variant="heading" color={`${tone}Text`}>
            {title}
          </AppText>
          {detailLines.map(line => (
            <AppText key={line} variant="caption" color="textSecondary">
              {line}
            </AppText>
          ))}
        </View>
        {thumbnail ? <View style={styles.thumbnail}>{thumbnail}</View> : null}
      </View>
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={cardStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={cardStyle}>
          {content}
        </View>
      )}
      {/* A sibling of the card, so that TalkBack focuses each separately. */}
      {onDismiss && (
        <DismissButton style={styles.dismissButton} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  outlined: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  inset: { paddingHorizontal: spacing.md, borderRadius: radii.row },
  dismissibleCaption: { marginEnd: spacing.xxl, marginVertical: spacing.xs },
  body: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: 12,
    overflow: 'hidden',
  },
  dismissButton: { position: 'absolute', top: 0, end: 0 },
});
