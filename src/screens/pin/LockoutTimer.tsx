import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme/metrics';

function formatMinutesAndSeconds(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

interface LockoutTimerProps {
  remainingSeconds: number;
}

export function LockoutTimer({
  remainingSeconds,
}: LockoutTimerProps): ReactElement {
  const { t } = useTranslation();
  const [initialSeconds] = useState(remainingSeconds);
  useAnnouncement(t('pin.lockoutAnnouncement', { count: initialSeconds }));
  return (
    <View accessible role="timer" style={styles.timer}>
      <Icon name="hourglass-half" size={16} />
      <AppText variant="heading" isCentered style={styles.text}>
        {t('pin.lockout', { time: formatMinutesAndSeconds(remainingSeconds) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
