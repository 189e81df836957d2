import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import type { Tone } from '../theme/palettes';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted disc. */
export function IconBadge({
  icon,
  tone = 'accent',
  size = 88,
}: IconBadgeProps): ReactElement {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.42)} color={`${tone}Text`} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
