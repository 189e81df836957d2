import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsRightToLeft } from '../i18n/LanguageContext';
import { usePalette } from '../theme/PaletteContext';
import type { ColorToken } from '../theme/palettes';

export type IconName = FontAwesome6SolidIconName;

const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-left',
  'arrow-right',
  'arrow-up-right-from-square',
  'chevron-left',
  'chevron-right',
  'paper-plane',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon: the enclosing control supplies the accessible name. */
export function Icon({
  name,
  size = 18,
  color = 'textPrimary',
}: IconProps): ReactElement {
  const palette = usePalette();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICONS.includes(name);
  return (
    <FontAwesome6
      aria-hidden
      iconStyle="solid"
      name={name}
      size={size}
      color={palette[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
