import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRecord } from '../../hooks/useRecord';
import { spacing } from '../../theme/metrics';
import { useWindowClass } from '../../theme/useWindowClass';
import { useScheduleStatus } from './useScheduleStatus';
import { WeekChart } from './WeekChart';

export function NextStartCard(): ReactElement {
  const { t } = useTranslation();
  const { formatUpcomingTime } = useDateFormatter();
  const { isNarrow, isShort } = useWindowClass();
  const { rules } = useRecord('schedule');
  const status = useScheduleStatus();

  function describeStatus(): { icon: IconName; text: string } {
    switch (status.kind) {
      case 'off':
        return { icon: 'pause', text: t('schedule.allRulesOff') };
      case 'waitingForCharger':
        return { icon: 'plug', text: t('schedule.waitingForCharger') };
      case 'upcoming':
        return { icon: 'clock', text: formatUpcomingTime(status.startMs) };
    }
  }
  const { icon, text } = describeStatus();

  return (
    <Card>
      <View accessible style={styles.header}>
        <IconBadge
          icon={icon}
          tone={status.kind === 'upcoming' ? 'accent' : 'warning'}
          size={48}
        />
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {t('schedule.nextStart')}
          </AppText>
          <AppText variant={isNarrow ? 'button' : 'title'}>{text}</AppText>
        </View>
      </View>
      {/* In a short window the chart would push the rules out of view. */}
      {!isShort && <WeekChart rules={rules.filter(rule => rule.enabled)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
  text: { flex: 1 },
});
