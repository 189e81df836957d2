import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DismissButtonProps {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The cross that closes a card. */
export function DismissButton({
  style,
  onPress,
}: DismissButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.dismiss')}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name="xmark" size={14} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
