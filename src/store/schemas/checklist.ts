import { z } from 'zod';

export const checklistSchema = z.object({
  /** Vendor steps that no API reads and that the owner has confirmed. */
  confirmedStepIds: z.array(z.string()).default([]),
});

export type ChecklistRecord = z.infer<typeof checklistSchema>;
