import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { Hero } from './Hero';
import type { IconName } from './Icon';
import { PhoneIllustration } from './PhoneIllustration';
import { TitledMessage, type TitledMessageProps } from './TitledMessage';

interface EmptyStateProps extends TitledMessageProps {
  /** The badge of the illustration. */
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
    <Hero>
      <PhoneIllustration icon={icon} tone={tone} />
      <View style={styles.text}>
        <TitledMessage title={title} message={message} />
        {action}
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  text: {
    alignSelf: 'stretch',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
});
