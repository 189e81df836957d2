import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { ScheduleRule } from '../../store/schemas/schedule';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { useWindowClass } from '../../theme/useWindowClass';
import { listDayRanges } from './dayRanges';
import { useWeekdays } from './useWeekdays';

const ROW_HEIGHT = 22;
const GRID_TIMES = ['06:00', '12:00', '18:00'];

/** Draws when `rules` arm the phone. Screen readers get the same facts from the rules. */
export function WeekChart({ rules }: { rules: ScheduleRule[] }): ReactElement {
  const { accentText, border, rowBackground } = usePalette();
  const { formatTimeOfDay } = useDateFormatter();
  const { isNarrow } = useWindowClass();
  const weekdays = useWeekdays();
  const rowStyle = [
    styles.row,
    { height: ROW_HEIGHT * useWindowDimensions().fontScale },
  ];
  const axisTimes = GRID_TIMES.filter(time => !isNarrow || time !== '12:00');

  function renderRanges(weekday: number): ReactElement[] {
    return rules
      .flatMap(rule => listDayRanges(rule, weekday))
      .map(({ start, end }, index) => (
        <View
          key={index}
          style={[
            styles.range,
            {
              start: `${100 * start}%`,
              width: `${100 * (end - start)}%`,
              backgroundColor: accentText,
            },
          ]}
        />
      ));
  }

  return (
    <View aria-hidden style={styles.chart}>
      <View>
        {weekdays.map(({ weekday, shortName }) => (
          <View key={weekday} style={rowStyle}>
            <AppText variant="caption" color="textSecondary">
              {shortName}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        {weekdays.map(({ weekday }) => (
          <View key={weekday} style={rowStyle}>
            <View style={[styles.track, { backgroundColor: rowBackground }]}>
              {GRID_TIMES.map(time => (
                <View
                  key={time}
                  style={[styles.gridLine, { backgroundColor: border }]}
                />
              ))}
              {renderRanges(weekday)}
            </View>
          </View>
        ))}
        <View style={styles.axis}>
          {axisTimes.map(time => (
            <AppText
              key={time}
              variant="caption"
              color="textSecondary"
              isCentered
              style={isNarrow ? styles.halfDay : styles.quarterDay}
            >
              {formatTimeOfDay(time)}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  plot: { flex: 1 },
  row: { justifyContent: 'center' },
  track: {
    height: 12,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  gridLine: { width: 1 },
  range: {
    position: 'absolute',
    height: '100%',
    minWidth: 3,
    borderRadius: radii.pill,
  },
  axis: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.xs,
  },
  halfDay: { width: '50%' },
  quarterDay: { width: '25%' },
});
