import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { hasSirenPlayed, type LoggedEvent } from '../../store/schemas/events';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorToken } from '../../theme/palettes';
import {
  describeOutcome,
  describeSiren,
  getEventColor,
  getEventIcon,
  listWrongPinLines,
} from './eventPresentation';
import { formatEventOffset, getEventDurationMs } from './eventTimes';
import { formatDuration } from './formatDuration';

interface TimelineStep {
  icon: IconName;
  title: string;
  detail?: string;
  /** Defaults to the color of the event. */
  color?: ColorToken;
}

/** `formatTimeAfter` takes the time since the start of `event`. */
function listSteps(
  event: LoggedEvent,
  t: TFunction,
  formatTimeAfter: (elapsedMs: number) => string,
): TimelineStep[] {
  const start = { icon: getEventIcon(event), detail: formatTimeAfter(0) };
  const outcome = describeOutcome(event, t);
  if (event.kind === 'interruption') {
    return [
      { ...start, title: t('events.timeline.interrupted') },
      { icon: 'hourglass-half', title: outcome },
    ];
  }
  const durationMs = getEventDurationMs(event);
  const siren: TimelineStep = {
    icon: 'bell',
    title: describeSiren(event, t),
    detail:
      durationMs === null || event.sirenDurationMs === null
        ? undefined
        : formatTimeAfter(durationMs - event.sirenDurationMs),
  };
  return [
    { ...start, title: t('events.timeline.triggered') },
    ...(hasSirenPlayed(event) ? [siren] : []),
    ...listWrongPinLines(event, t).map((title): TimelineStep => ({
      icon: 'key',
      title,
    })),
    {
      icon: 'bell-slash',
      color: 'textSecondary',
      title: outcome,
      detail:
        durationMs === null
          ? t('events.timeline.unknownDuration')
          : `${formatTimeAfter(durationMs)} · ${t('events.timeline.lasted', { duration: formatDuration(durationMs, t) })}`,
    },
  ];
}

export function EventTimeline({ event }: { event: LoggedEvent }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const dateFormatter = useDateFormatter();
  const { startedAt, utcOffsetMs } = event;
  const steps = listSteps(event, t, elapsedMs =>
    dateFormatter.formatExactTime(startedAt + elapsedMs, utcOffsetMs),
  );
  const lineStyle = [styles.line, { backgroundColor: palette.controlOff }];
  return (
    <Card
      title={t('events.timeline.title')}
      footnote={
        dateFormatter.isOtherTimeZone(startedAt, utcOffsetMs)
          ? t('events.otherTimeZone', {
              offset: formatEventOffset(event, dateFormatter),
            })
          : undefined
      }
    >
      <View style={[styles.steps, { backgroundColor: palette.rowBackground }]}>
        {steps.map(({ icon, title, detail, color }, index) => (
          <View key={title} accessible style={styles.step}>
            <View style={styles.track}>
              <View style={[lineStyle, index === 0 && styles.hidden]} />
              <Icon name={icon} color={color ?? getEventColor(event)} />
              <View
                style={[lineStyle, index === steps.length - 1 && styles.hidden]}
              />
            </View>
            <View style={styles.text}>
              <AppText variant="label">{title}</AppText>
              {detail !== undefined && (
                <AppText variant="caption" color="textSecondary">
                  {detail}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: spacing.md, borderRadius: radii.row },
  step: { minHeight: 56, flexDirection: 'row', gap: spacing.md },
  track: { width: 24, alignItems: 'center', gap: 6 },
  line: { flex: 1, width: 1 },
  hidden: { opacity: 0 },
  text: { flex: 1, justifyContent: 'center', paddingVertical: spacing.md },
});
