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
