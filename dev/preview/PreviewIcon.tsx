import { FontAwesome6 } from '@react-native-vector-icons/fontawesome6/static';
import { memo } from 'react';
import type { IconName } from '../../src/components/Icon';

interface PreviewIconProps {
  name: IconName;
  size?: number;
}

export const PreviewIcon = memo(({ name, size = 12 }: PreviewIconProps) => (
  <FontAwesome6
    aria-hidden
    iconStyle="solid"
    name={name}
    size={size}
    color="currentColor"
  />
));
