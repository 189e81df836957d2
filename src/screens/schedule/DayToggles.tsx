import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { hasWeekday, toggleWeekday } from '../../alarm/schedule/weekdays';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { MIN_TOUCH_TARGET, radii } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { useWeekdays } from './useWeekdays';

/** Seven toggles of 44 dp fit in a card from this window width. */
const MIN_SINGLE_ROW_WIDTH = 358;

/** Four short day names fit in a row from this width, divided by the font scale. */
const MIN_FOUR_COLUMN_WIDTH = 300;

function getColumnCount(scaledWidth: number): number {
  if (scaledWidth >= MIN_SINGLE_ROW_WIDTH) {
    return daysInWeek;
  }
  return scaledWidth >= MIN_FOUR_COLUMN_WIDTH ? 4 : 3;
}

interface DayTogglesProps {
  /** The bitmask of `ScheduleRule.days`. */
  days: number;
  onChange(days: number): void;
}

/** Seven equal toggles: in one row where they fit. */
export function DayToggles({ days, onChange }: DayTogglesProps): ReactElement {
  const { accentFill, border } = usePalette();
  const { formatWeekday } = useDateFormatter();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = getColumnCount(width / fontScale);
  const isSingleRow = columnCount === daysInWeek;
  return (
    <View style={styles.toggles}>
      {useWeekdays().map(({ weekday, shortName, longName }) => {
        const isChecked = hasWeekday(days, weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={longName}
            aria-checked={isChecked}
            onPress={() => onChange(toggleWeekday(days, weekday))}
            style={[
              styles.cell,
              { width: `${Math.floor(1000 / columnCount) / 10}%` },
            ]}
          >
            <View
              style={[
                styles.toggle,
                isChecked
                  ? { backgroundColor: accentFill, borderColor: accentFill }
                  : { borderColor: border },
              ]}
            >
              <AppText
                variant="label"
                color={isChecked ? 'textOnFill' : 'textPrimary'}
                isCentered
              >
                {isSingleRow ? formatWeekday(weekday, 'narrow') : shortName}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: 2 },

  toggle: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
