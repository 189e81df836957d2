import { z } from 'zod';

/** What happened during the latest arming. */
export const armingSummarySchema = z.object({
  /** True from the disarm until the owner dismisses the summary or arms again. */
  isVisible: z.boolean().default(false),
  protectedMs: z.number().nonnegative().default(0),
  /** The most serious alarm that rang or interruption. */
  eventId: z.string().nullable().default(null),
  /** Of that event, or 0 without one. */
  severity: z.int().default(0),
  hasCompletedArming: z.boolean().default(false),
  /** Of the card on Home that suggests the owner contact and the theft kit. */
  isSuggestionDismissed: z.boolean().default(false),
});
