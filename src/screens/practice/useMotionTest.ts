import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { useServices } from '../../services/ServicesContext';
import {
  PRACTICE_COUNTDOWN_MS,
  startMotionTest,
  type MotionTestPhase,
} from './motionTest';

export type PracticePhase = MotionTestPhase | 'idle';

/** Shared values, so that a sample causes no React render. */
export interface MotionReading {
  deviationG: SharedValue<number>;
  peakG: SharedValue<number>;
}

interface MotionTest extends MotionReading {
  phase: PracticePhase;
  countdownSeconds: number;
  startTest(): void;
  stopTest(): void;
}

/** A started test restarts when `sensitivity` changes, and stops when the screen is hidden. */
export function useMotionTest(sensitivity: number): MotionTest {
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
    return startMotionTest(platform, {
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
    startTest: () => setAttemptCount(attemptCount + 1),
    stopTest: () => setAttemptCount(0),
  };
}
