import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { endsNextDay } from '../../alarm/schedule/occurrences';
import { Card } from '../../components/Card';
import { NoticeBanner } from '../../components/NoticeBanner';
import { SwitchRow } from '../../components/SwitchRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ScheduleRule } from '../../store/schemas/schedule';
import { spacing } from '../../theme/metrics';
import { DayToggles } from './DayToggles';
import { TimeField } from './TimeField';
import { useNextStartNote } from './useNextStartNote';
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

  const nextStartNote = useNextStartNote(rule);
  useAnnouncement(timesError);
  useAnnouncement(daysError);
  return (
    <>
      {!rule.enabled && (
        <NoticeBanner
          icon="pause"
          title={t('schedule.ruleOffTitle')}
          message={t('schedule.ruleOffMessage')}
          onPress={() => onChange({ enabled: true })}
        />
      )}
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
        <DayToggles days={rule.days} onChange={days => onChange({ days })} />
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
});
