import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { Icon } from './Icon';
import { ListRow, type RowContentProps } from './ListRow';

/** A row that shows or hides `children` at each press. */
export function ExpandableRow({
  children,
  ...rowProps
}: PropsWithChildren<RowContentProps>): ReactElement {
  const backgroundColor = usePalette().rowBackground;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={[styles.container, { backgroundColor }]}>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={12}
            color="textSecondary"
          />
        }
      />
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { borderRadius: radii.row } });
