import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

export interface TitledMessageProps {
  title: string;
  message?: string;
}

export function TitledMessage({
  title,
  message,
}: TitledMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
