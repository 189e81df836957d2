import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { usePalette } from '../../theme/PaletteContext';
import { StoredPhoto } from './StoredPhoto';

interface ThumbnailProps extends PropsWithChildren {
  filePath: string;
  /** Overrides the size of a list thumbnail. */
  style?: StyleProp<ViewStyle>;
}

/** A cropped photo, with `children` on top. The enclosing control supplies the accessible name. */
export function Thumbnail({
  filePath,
  style,
  children,
}: ThumbnailProps): ReactElement {
  const backgroundColor = usePalette().border;
  return (
    <View style={[styles.frame, style ?? styles.listSize, { backgroundColor }]}>
      <StoredPhoto
        filePath={filePath}
        resizeMode="cover"
        fallback={<Icon name="file-circle-question" color="textSecondary" />}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  listSize: { width: 44, height: 44, borderRadius: 12 },
});
