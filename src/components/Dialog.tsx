import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import type { Tone } from '../theme/palettes';
import { useWindowClass } from '../theme/useWindowClass';
import { Button, type ButtonVariant } from './Button';
import { Card } from './Card';
import { GuardedPressable } from './DoubleTapGuard';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { TitledMessage, type TitledMessageProps } from './TitledMessage';
import { useAnnouncement } from './useAnnouncement';
import { useBackButton } from './useBackButton';

interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  onPress(): void;
}

export interface DialogOptions extends TitledMessageProps {
  icon?: IconName;
  tone?: Tone;
  /** Buttons above the dismiss button. Each also closes the dialog. */
  actions?: DialogAction[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
}

interface DialogProps extends DialogOptions {
  onClose(): void;
}

export function Dialog({
  title,
  message,
  icon,
  tone,
  actions = [],
  dismissLabel,
  onClose,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + spacing.lg;
  // Three buttons and the icon would leave no room for the message.
  const isCompact = useWindowClass().isShort && actions.length > 1;
  useAnnouncement(title);
  useBackButton(onClose);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.overlay, { paddingVertical }]}
    >
      <GuardedPressable
        aria-hidden
        testID="dialog-scrim"
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      />
      <Card style={styles.card}>
        <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
          {icon && !isCompact && (
            <IconBadge icon={icon} tone={tone} size={56} />
          )}
          <TitledMessage title={title} message={message} />
        </ScrollView>
        {actions.map(action => (
          <Button
            key={action.label}
            label={action.label}
            variant={action.variant}
            isCompact={isCompact}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
        <Button
          variant="secondary"
          isCompact={isCompact}
          label={dismissLabel ?? t('common.cancel')}
          onPress={onClose}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  card: { width: '100%', maxWidth: 380, flexShrink: 1, padding: spacing.lg },
  content: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
