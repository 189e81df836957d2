import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  getEventPhotos,
  hasSirenPlayed,
  isUnseenAlarm,
  type LoggedEvent,
} from '../../store/schemas/events';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { useWindowClass } from '../../theme/useWindowClass';
import { Thumbnail } from '../photos/Thumbnail';
import {
  describeOutcome,
  getEventColor,
  getEventIcon,
  getEventTitle,
  listFailedPhotoLines,
  listWrongPinLines,
} from './eventPresentation';
import { ThumbnailStrip } from './ThumbnailStrip';

interface EventRowProps {
  event: LoggedEvent;
  /** The formatted start time. The list owns the formatter, which is costly to create. */
  time: string;
}

export function EventRow({ event, time }: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const { isNarrow } = useWindowClass();
  const photos = getEventPhotos(event);
  const isNew = isUnseenAlarm(event);
  const title = getEventTitle(event, t);
  const subtitle = [
    `${time} · ${describeOutcome(event, t)}`,
    ...listWrongPinLines(event, t),
    ...listFailedPhotoLines(event, t),
  ].join('\n');
  const accessibleLines = [
    isNew && t('events.new'),
    title,
    subtitle,
    photos.length > 0 && t('photos.count', { count: photos.length }),
  ];
  const backgroundColor =
    palette[hasSirenPlayed(event) ? 'dangerTint' : 'rowBackground'];
  const newBadge = (
    <AppText variant="badge" color="dangerText">
      {t('events.new')}
    </AppText>
  );
  return (
    <Touchable
      aria-label={accessibleLines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={[styles.row, { backgroundColor }]}
    >
      <View style={styles.summary}>
        <View style={styles.icon}>
          <Icon name={getEventIcon(event)} color={getEventColor(event)} />
        </View>
        <View style={styles.text}>
          {isNew && isNarrow && newBadge}
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {photos.length === 1 && <Thumbnail filePath={photos[0].filePath} />}
        {isNew && !isNarrow ? (
          newBadge
        ) : (
          <Icon name="chevron-right" size={12} color="textSecondary" />
        )}
      </View>
      {photos.length > 1 && <ThumbnailStrip photos={photos} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: 24, alignItems: 'center' },
  text: { flex: 1 },
});
