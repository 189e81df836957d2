import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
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
  deviationG: SharedValue<number>;
  peakG: SharedValue<number>;
}

interface PracticeArming extends MotionReading {
  phase: PracticePhase;
  countdownSeconds: number;
  startPractice(): void;
  stopPractice(): void;
}

/** A started test restarts when `sensitivity` changes, and stops when the screen is hidden. */
export function usePracticeArming(sensitivity: number): PracticeArming {
  const { platform } = useServices();
  const isVisible = useIsScreenVisible();
  const deviationG = useSharedValue(0);
  const peakG = useSharedValue(0);
  const [attemptCount, setAttemptCount] = useState(0);
  const [phase, setPhase] = useState<PracticePhase>('idle');
  const [countdownDeadlineMs, setCountdownDeadlineMs] = useState(0);
  const remainingSeconds = useRemainingSeconds(countdownDeadlineMs);
  if (!isVisible && attemptCount > 0) {
    setAttemptCount(0);
  }

  useEffect(() => {
    function setReading(nextDeviationG: number, nextPeakG: number): void {
      deviationG.set(nextDeviationG);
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
      onPhaseChange: setPhase,
      onReading: setReading,
    });
  }, [attemptCount, deviationG, peakG, platform, sensitivity]);

  return {
    phase,
    deviationG,
    peakG,
    // The countdown ends with the baseline, which a slow sensor completes after the deadline.
    countdownSeconds: Math.max(1, remainingSeconds),
    startPractice: () => setAttemptCount(attemptCount + 1),
    stopPractice: () => setAttemptCount(0),
  };
}
