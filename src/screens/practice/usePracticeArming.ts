import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { MovementOptions } from '../../alarm/triggers/movementDetector';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { useServices } from '../../services/ServicesContext';
import {
  PRACTICE_COUNTDOWN_MS,
  startPracticeArming,
  type PracticeArmingPhase,
} from './practiceArming';

export type PracticePhase = PracticeArmingPhase | 'idle';

/** Shared values, so that a sample causes no React render. */
export interface MotionReading {
  readingG: SharedValue<number>;
  peakG: SharedValue<number>;
}

interface PracticeArming extends MotionReading {
  phase: PracticePhase;
  countdownSeconds: number;
  startPractice(): void;
  stopPractice(): void;
}

/** A started practice arming restarts when an option changes, and stops when the screen is hidden. */
export function usePracticeArming({
  sensitivity,
  detectsCarry,
}: MovementOptions): PracticeArming {
  const { platform } = useServices();
  const isVisible = useIsScreenVisible();
  const readingG = useSharedValue(0);
  const peakG = useSharedValue(0);
  const [attemptCount, setAttemptCount] = useState(0);
  const [phase, setPhase] = useState<PracticePhase>('idle');
  const [countdownDeadlineMs, setCountdownDeadlineMs] = useState(0);
  const remainingSeconds = useRemainingSeconds(countdownDeadlineMs);
  if (!isVisible && attemptCount > 0) {
    setAttemptCount(0);
  }

  useEffect(() => {
    function setReading(nextReadingG: number, nextPeakG: number): void {
      readingG.set(nextReadingG);
      peakG.set(nextPeakG);
    }
    setReading(0, 0);
    if (attemptCount === 0) {
      setPhase('idle');
      return;
    }
    setCountdownDeadlineMs(
      platform.clock.getMonotonicTimeMs() + PRACTICE_COUNTDOWN_MS,
    );
    return startPracticeArming(platform, {
      sensitivity,
      detectsCarry,
      onPhaseChange: setPhase,
      onReading: setReading,
    });
  }, [attemptCount, readingG, peakG, platform, sensitivity, detectsCarry]);

  return {
    phase,
    readingG,
    peakG,
    // The deadline can pass one render before the phase changes.
    countdownSeconds: Math.max(1, remainingSeconds),
    startPractice: () => setAttemptCount(attemptCount + 1),
    stopPractice: () => setAttemptCount(0),
  };
}
