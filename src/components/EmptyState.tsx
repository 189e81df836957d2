import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { TitledMessage, type TitledMessageProps } from './TitledMessage';

interface EmptyStateProps extends TitledMessageProps {
  icon: IconName;
  tone?: Tone;
  /** The `Button` for the next action. */
  action?: ReactNode;
}

/** Fills the free space of a screen that has no content or failed to load it. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} />
      <TitledMessage title={title} message={message} />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
});
