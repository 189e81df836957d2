import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findActiveOccurrences } from '../../alarm/schedule/occurrences';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useRecord } from '../../hooks/useRecord';
import { useWallTimeMs } from '../../hooks/useWallTimeMs';
import { preventWrapping } from '../../i18n/preventWrapping';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/metrics';
import { useScheduleStatus } from '../schedule/useScheduleStatus';

const SCHEDULE_NOTICE_RANGE_MS = 12 * millisecondsInHour;

/** Says when the schedule arms the phone. Null unless that is soon. */
function useScheduleNotice(): string | null {
  const { t } = useTranslation();
  const { clock } = useServices().platform;
  const { formatTime, getDayIndex } = useDateFormatter();
  const { rules } = useRecord('schedule');
  const status = useScheduleStatus();
  const wallTimeMs = useWallTimeMs();
  if (status.kind === 'waitingForCharger') {
    return t('home.schedule.waitingForCharger');
  }
  if (
    status.kind === 'off' ||
    status.startMs - wallTimeMs > SCHEDULE_NOTICE_RANGE_MS
  ) {
    return null;
  }
  const day =
    getDayIndex(status.startMs) === getDayIndex(wallTimeMs)
      ? 'today'
      : 'tomorrow';
  const needsCharger = findActiveOccurrences(rules, status.startMs, clock)
    .filter(({ startMs }) => startMs === status.startMs)
    .every(({ rule }) => rule.chargingOnly);
  return t(
    needsCharger ? `home.schedule.${day}IfCharging` : `home.schedule.${day}`,
    {
      time: preventWrapping(formatTime(status.startMs)),
    },
  );
}

export function StatusLine(): ReactElement {
  const { t } = useTranslation();
  const { triggers } = useEffectiveSettings();
  const scheduleNotice = useScheduleNotice();
  const status = t('states.Disarmed');
  useAnnouncement(status);
  return (
    <View accessible style={styles.status}>
      <AppText variant="heading" isCentered>
        {status}
      </AppText>
      <View style={styles.hint}>
        {scheduleNotice !== null && (
          <Icon name="calendar-days" size={12} color="textSecondary" />
        )}
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          style={styles.hintText}
        >
          {scheduleNotice ??
            t(triggers.pocket ? 'home.pocketHint' : 'home.hint')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'stretch' },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hintText: { flexShrink: 1 },
});
