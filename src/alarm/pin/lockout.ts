import type { Clock } from '../../platform/time';
import type { PinAttempts } from '../../store/schemas/pinAttempts';

const FIRST_LOCKOUT_FAIL_COUNT = 4;
const FIRST_LOCKOUT_DURATION_MS = 30_000;
const MAX_LOCKOUT_DURATION_MS = 15 * 60_000;

export function getLockoutDurationMs(failCount: number): number {
  if (failCount < FIRST_LOCKOUT_FAIL_COUNT) {
    return 0;
  }
  return Math.min(
    FIRST_LOCKOUT_DURATION_MS * 2 ** (failCount - FIRST_LOCKOUT_FAIL_COUNT),
    MAX_LOCKOUT_DURATION_MS,
  );
}

export function getLockoutRemainingMs(
  { lockout }: PinAttempts,
  clock: Clock,
): number {
  return lockout
    ? Math.max(0, lockout.deadlineMs - clock.getMonotonicTimeMs())
    : 0;
}

function createLockout(
  durationMs: number,
  clock: Clock,
): PinAttempts['lockout'] {
  if (durationMs <= 0) {
    return null;
  }
  return {
    lockedUntil: clock.getWallTimeMs() + durationMs,
    deadlineMs: clock.getMonotonicTimeMs() + durationMs,
    bootCount: clock.getBootCount(),
  };
}

export function addFailedAttempt(
  attempts: PinAttempts,
  clock: Clock,
): PinAttempts {
  const failCount = attempts.failCount + 1;
  return {
    failCount,
    lockout: createLockout(getLockoutDurationMs(failCount), clock),
  };
}

/** Converts a lockout from an earlier boot to this boot's monotonic time. */
export function restoreAttempts(
  attempts: PinAttempts,
  clock: Clock,
): PinAttempts {
  const { failCount, lockout } = attempts;
  // A longer remainder means a damaged record, or a phone that does not count its boots.
  const isDeadlineValid =
    lockout?.bootCount === clock.getBootCount() &&
    getLockoutRemainingMs(attempts, clock) <= MAX_LOCKOUT_DURATION_MS;
  if (lockout === null || isDeadlineValid) {
    return attempts;
  }
  const remainingMs = Math.min(
    lockout.lockedUntil - clock.getWallTimeMs(),
    getLockoutDurationMs(failCount),
  );
  return { failCount, lockout: createLockout(remainingMs, clock) };
}
