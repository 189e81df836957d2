import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { endsNextDay } from '../../alarm/schedule/occurrences';
import { hasWeekday, toggleWeekday } from '../../alarm/schedule/weekdays';
import { Card } from '../../components/Card';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Pill } from '../../components/Pill';
import { SwitchRow } from '../../components/SwitchRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ScheduleRule } from '../../store/schemas/schedule';
import { spacing } from '../../theme/metrics';
import { TimeField } from './TimeField';
import { useNextStartNote } from './useNextStartNote';
import { useWeekdays } from './useWeekdays';
import { WeekChart } from './WeekChart';

interface RuleFormProps {
  rule: ScheduleRule;
  timesError?: string;
  daysError?: string;
  onChange(changes: Partial<ScheduleRule>): void;
}

export function RuleForm({
  rule,
  timesError,
  daysError,
  onChange,
}: RuleFormProps): ReactElement {
  const { t } = useTranslation();
  const weekdays = useWeekdays();
  const nextStartNote = useNextStartNote(rule);
  useAnnouncement(timesError);
  useAnnouncement(daysError);
  return (
    <>
      <Card
        footnote={endsNextDay(rule) ? t('schedule.endsNextDay') : undefined}
      >
        <View style={styles.fields}>
          <TimeField
            label={t('schedule.startTime')}
            icon="shield-halved"
            time={rule.start}
            onChange={start => onChange({ start })}
          />
          <TimeField
            label={t('schedule.endTime')}
            icon="lock-open"
            time={rule.end}
            onChange={end => onChange({ end })}
          />
        </View>
        {timesError !== undefined && (
          <NoticeBanner tone="danger" message={timesError} />
        )}
        {nextStartNote !== null && (
          <NoticeBanner icon="clock" message={nextStartNote} />
        )}
      </Card>
      <Card title={t('schedule.days')}>
        <View style={styles.fields}>
          {weekdays.map(({ weekday, shortName, longName }) => (
            <View key={weekday} style={styles.day}>
              <Pill
                role="checkbox"
                label={shortName}
                aria-label={longName}
                isChecked={hasWeekday(rule.days, weekday)}
                onPress={() =>
                  onChange({ days: toggleWeekday(rule.days, weekday) })
                }
              />
            </View>
          ))}
        </View>
        {daysError !== undefined && (
          <NoticeBanner tone="danger" message={daysError} />
        )}
        <SwitchRow
          icon="plug"
          title={t('schedule.chargingOnly')}
          subtitle={t('schedule.chargingOnlyHint')}
          isOn={rule.chargingOnly}
          onChange={chargingOnly => onChange({ chargingOnly })}
        />
      </Card>
      <Card title={t('schedule.chartTitle')}>
        <WeekChart rules={[rule]} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  day: { flexGrow: 1, minWidth: '22%' },
});
