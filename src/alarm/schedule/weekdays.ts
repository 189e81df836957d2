/* eslint-disable no-bitwise -- ScheduleRule.days is a bitmask. */

/** `weekday` is 0 for Sunday to 6 for Saturday. */
export function hasWeekday(days: number, weekday: number): boolean {
  return (days & (1 << weekday)) !== 0;
}

export function toggleWeekday(days: number, weekday: number): number {
  return days ^ (1 << weekday);
}
