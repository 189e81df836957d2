import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressRing } from '../../components/ProgressRing';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import type { Tone } from '../../theme/palettes';

const ANNOUNCED_FINAL_SECONDS = 3;

interface CountdownRingProps {
  /** The accessible name. TalkBack reads it once, then counts the final seconds. */
  label: string;
  remainingSeconds: number;
  /** Monotonic time at which the ring is empty. */
  deadlineMs: number;
  durationMs: number;
  size: number;
  tone: Tone;
}

export function CountdownRing({
  label,
  remainingSeconds,
  deadlineMs,
  durationMs,
  size,
  tone,
}: CountdownRingProps): ReactElement {
  const { clock } = useServices().platform;
  const remainingMs = Math.max(0, deadlineMs - clock.getMonotonicTimeMs());
  const [initialLabel] = useState(label);
  useAnnouncement(initialLabel);
  useAnnouncement(
    remainingSeconds <= ANNOUNCED_FINAL_SECONDS
      ? String(remainingSeconds)
      : undefined,
  );
  return (
    <View accessible role="timer" aria-label={label}>
      <ProgressRing
        size={size}
        tone={tone}
        progress={remainingMs / durationMs}
        drainDurationMs={remainingMs}
      >
        <AppText
          variant="display"
          fontLanguage="en"
          allowFontScaling={false}
          style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
        >
          {remainingSeconds}
        </AppText>
      </ProgressRing>
    </View>
  );
}
