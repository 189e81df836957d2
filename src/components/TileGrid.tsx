import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { spacing } from '../theme/metrics';

interface TileGridProps<Item> extends AccessibilityProps {
  items: readonly Item[];
  columnCount: number;
  renderTile(item: Item): ReactNode;
}

export function TileGrid<Item extends string>({
  items,
  columnCount,
  renderTile,
  ...accessibilityProps
}: TileGridProps<Item>): ReactElement {
  return (
    <View {...accessibilityProps} style={styles.grid}>
      {items.map(item => (
        <View
          key={item}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
        >
          {renderTile(item)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
