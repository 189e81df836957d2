import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { Icon } from './Icon';

export interface ChoiceIndicatorProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

/** Draws a radio button or a checkbox. The enclosing `Touchable` handles the press. */
export function ChoiceIndicator({
  role,
  isChecked,
}: ChoiceIndicatorProps): ReactElement {
  const { accentFill, controlOff } = usePalette();
  const colorStyle = isChecked
    ? { backgroundColor: accentFill, borderColor: accentFill }
    : { borderColor: controlOff };
  return (
    <View style={[styles.outline, styles[role], colorStyle]}>
      {isChecked && <Icon name="check" size={12} color="textOnFill" />}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: 6 },
});
