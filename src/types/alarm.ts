export const ALARM_STATES = [
  'Disarmed',
  'Countdown',
  'Armed',
  'Grace',
  'Ringing',
  'Lockout',
] as const;
export type AlarmStateName = (typeof ALARM_STATES)[number];

export const TRIGGERS = [
  'motion',
  'carry',
  'charger',
  'screen',
  'sim',
  'earphones',
  'airplane',
  'pocket',
] as const;
export type Trigger = (typeof TRIGGERS)[number];

/** What a trigger that is switched on waits for. `noEarphones` is final for the arming. */
export const PENDING_REASONS = [
  'countdown',
  'phoneInUse',
  'phoneMoving',
  'notInPocket',
  'notPluggedIn',
  'noSim',
  'airplaneModeOn',
  'noEarphones',
] as const;

export type PendingReason = (typeof PENDING_REASONS)[number];

/** What weakens or prevents protection, the most serious first. */
export const PROBLEMS = [
  'serviceNotRunning',
  'sirenMuted',
  'motionNotWorking',
  'keypadBlocked',
  'backgroundRestricted',
  'storageFailing',
  'pocketNotDetected',
] as const;

export type Problem = (typeof PROBLEMS)[number];

export type ProtectionStatus =
  'protected' | 'degraded' | 'pending' | 'unprotected';
