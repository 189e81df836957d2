import { z } from 'zod';

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

const scheduleRuleSchema = z
  .object({
    id: z.string(),
    /** Bitmask of the days on which the rule starts: bit 0 is Sunday, bit 6 is Saturday. */
    days: z.int().min(1).max(0b1111111),
    start: timeOfDaySchema,
    end: timeOfDaySchema,
    chargingOnly: z.boolean(),
    enabled: z.boolean(),
  })
  .refine(rule => rule.start !== rule.end, 'start and end must differ');

export const scheduleSchema = z.object({
  rules: z.array(scheduleRuleSchema).default([]),
  /** Occurrences that must not arm: the owner disarmed, or saved the rule, inside them. */
  skippedOccurrenceIds: z.array(z.string()).default([]),
});

export type ScheduleRule = z.infer<typeof scheduleRuleSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
