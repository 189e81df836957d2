import type { Clock } from '../../platform/time';
import type {
  PersistentDeadline,
  PinAttempts,
} from '../../store/schemas/pinAttempts';

const FIRST_LOCKOUT_FAIL_COUNT = 4;
const FIRST_LOCKOUT_DURATION_MS = 30_000;
const MAX_LOCKOUT_DURATION_MS = 15 * 60_000;
const FAIL_COUNT_LIFETIME_MS = 60 * 60_000;
/** The two clocks are read separately, and the network corrects wall time slightly. */
const CLOCK_TOLERANCE_MS = 500;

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

function createDeadline(
  durationMs: number,
  clock: Clock,
): PersistentDeadline | null {
  if (durationMs <= 0) {
    return null;
  }
  return {
    lockedUntil: clock.getWallTimeMs() + durationMs,
    deadlineMs: clock.getMonotonicTimeMs() + durationMs,
    bootCount: clock.getBootCount(),
  };
}

/** Returns `deadline` with both of its times true after a reboot or a clock change, or null once it has passed. */
function updateDeadline(
  deadline: PersistentDeadline | null,
  maxDurationMs: number,
  clock: Clock,
): PersistentDeadline | null {
  if (deadline === null) {
    return null;
  }
  const monotonicRemainingMs = deadline.deadlineMs - clock.getMonotonicTimeMs();
  const wallRemainingMs = deadline.lockedUntil - clock.getWallTimeMs();
  // A longer remainder means a damaged record, or a phone that does not count its boots.
  if (
    deadline.bootCount !== clock.getBootCount() ||
    monotonicRemainingMs > maxDurationMs
  ) {
    return createDeadline(Math.min(wallRemainingMs, maxDurationMs), clock);
  }
  const hasClockChanged =
    Math.abs(wallRemainingMs - monotonicRemainingMs) > CLOCK_TOLERANCE_MS;
  return monotonicRemainingMs > 0 && !hasClockChanged
    ? deadline
    : createDeadline(monotonicRemainingMs, clock);
}

export function addFailedAttempt(
  attempts: PinAttempts,
  clock: Clock,
): PinAttempts {
  const failCount = attempts.failCount + 1;
  return {
    failCount,
    lockout: createDeadline(getLockoutDurationMs(failCount), clock),
    failCountExpiry: null,
  };
}

/** Ends an expired lockout, and resets `failCount` after an hour in Disarmed with no attempt. */
export function updateAttempts(
  { failCount, lockout, failCountExpiry }: PinAttempts,
  isDisarmed: boolean,
  clock: Clock,
): PinAttempts {
  const currentLockout = updateDeadline(
    lockout,
    getLockoutDurationMs(failCount),
    clock,
  );
  if (!isDisarmed || failCount === 0) {
    return { failCount, lockout: currentLockout, failCountExpiry: null };
  }
  const expiry = updateDeadline(
    failCountExpiry ?? createDeadline(FAIL_COUNT_LIFETIME_MS, clock),
    FAIL_COUNT_LIFETIME_MS,
    clock,
  );
  return {
    failCount: expiry ? failCount : 0,
    lockout: currentLockout,
    failCountExpiry: expiry,
  };
}
