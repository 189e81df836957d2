import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Size {
  width: number;
  height: number;
}

interface FreeSpaceProps {
  /** The height that it keeps when the screen scrolls. */
  minHeight?: number;
  maxHeight: number;
  /** Below this height nothing is drawn. */
  minContentHeight: number;
  children(size: Size): ReactNode;
}

/** Draws a decoration in the height that its siblings leave. */
export function FreeSpace({
  minHeight = 0,
  maxHeight,
  minContentHeight,
  children,
}: FreeSpaceProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      aria-hidden
      testID="free-space"
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.container, { minHeight, maxHeight }]}
    >
      {size.height >= minContentHeight && (
        <View style={styles.content}>{children(size)}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'stretch', pointerEvents: 'none' },
  // Positioned absolutely, so that the content never enlarges its container.
  content: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
