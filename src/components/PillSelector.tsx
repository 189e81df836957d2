import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { useWindowClass } from '../theme/useWindowClass';
import { Pill } from './Pill';

interface PillSelectorProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: ReadonlyArray<{ value: Value; label: string }>;
  value: Value;
  onChange(value: Value): void;
}

export function PillSelector<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: PillSelectorProps<Value>): ReactElement {
  const { isNarrow } = useWindowClass();
  const narrowStyle =
    options.length === 4 ? styles.halfWidth : styles.contentWidth;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <View
          key={option.value}
          style={isNarrow ? narrowStyle : styles.equalWidth}
        >
          <Pill
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  equalWidth: { flex: 1 },
  // Two pills and their gap fill a line, and a third wraps.
  halfWidth: { flexGrow: 1, minWidth: '45%' },
  contentWidth: { flexGrow: 1, maxWidth: '100%' },
});
