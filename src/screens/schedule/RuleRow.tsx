import { useNavigation } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasWeekday } from '../../alarm/schedule/weekdays';
import { LinkRow } from '../../components/LinkRow';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { showToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useOpenPro } from '../../hooks/useOpenPro';
import { useRecord } from '../../hooks/useRecord';
import { preventWrapping } from '../../i18n/preventWrapping';
import type { ScheduleRule } from '../../store/schemas/schedule';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { useWindowClass } from '../../theme/useWindowClass';
import { useNextStartNote } from './useNextStartNote';
import { useRuleActions } from './useRuleActions';
import { useWeekdays } from './useWeekdays';

/** The no-break space keeps the dot from starting a line. */
const DAY_SEPARATOR = '\u00a0· ';

/** A link to the rule's editor, and a separate switch that enables the rule. */
export function RuleRow({ rule }: { rule: ScheduleRule }): ReactElement {
  const { t } = useTranslation();
  const openPro = useOpenPro();
  const navigation = useNavigation();
  const { border, rowBackground } = usePalette();
  const { isNarrow } = useWindowClass();
  const { formatTimeOfDay } = useDateFormatter();
  const { pro } = useRecord('entitlement');
  const { saveRule } = useRuleActions();
  const toggledRule = { ...rule, enabled: !rule.enabled };
  const nextStartNote = useNextStartNote(toggledRule);
  const dayNames = useWeekdays()
    .filter(({ weekday }) => hasWeekday(rule.days, weekday))
    .map(({ shortName }) => shortName);
  const days =
    dayNames.length === daysInWeek
      ? t('schedule.everyDay')
      : dayNames.join(DAY_SEPARATOR);
  const icon = rule.chargingOnly ? 'plug' : 'clock';
  const timeRange = t('schedule.timeRange', {
    start: preventWrapping(formatTimeOfDay(rule.start)),
    end: preventWrapping(formatTimeOfDay(rule.end)),
  });

  function toggleRule(): void {
    if (saveRule(toggledRule) && nextStartNote !== null) {
      showToast(nextStartNote, 'warning');
    }
  }

  return (
    <View style={[styles.row, { backgroundColor: rowBackground }]}>
      <View style={styles.link}>
        <LinkRow
          title={timeRange}
          subtitle={
            rule.chargingOnly ? `${days}\n${t('schedule.chargingOnly')}` : days
          }
          icon={isNarrow ? undefined : icon}
          iconColor={pro && rule.enabled ? 'accentText' : 'textSecondary'}
          isProLocked={!pro}
          onPress={() =>
            pro
              ? navigation.navigate('ScheduleRule', { ruleId: rule.id })
              : openPro()
          }
        />
      </View>
      {pro && (
        <Touchable
          role="switch"
          aria-label={`${timeRange}\n${days}`}
          aria-checked={rule.enabled}
          onPress={toggleRule}
          style={styles.toggle}
        >
          <View style={[styles.divider, { backgroundColor: border }]} />
          <SwitchIndicator isOn={rule.enabled} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: radii.row },
  link: { flex: 1 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingEnd: spacing.md,
  },
  divider: { width: 1, height: spacing.xxl },
});
