import { z } from 'zod';

export const ONBOARDING_STEPS = [
  'language',
  'pin',
  'stopMethods',
  'checklist',
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** How far the owner has come in setting the phone up. */
export const checklistSchema = z.object({
  /** Vendor steps that no API reads and that the owner has confirmed. */
  confirmedStepIds: z.array(z.string()).default([]),
  /** Null until the owner leaves a step. */
  onboardingStep: z.enum(ONBOARDING_STEPS).nullable().default(null),
  /** The switches of the `stopMethods` step, which become settings on Continue. */
  isFingerprintSelected: z.boolean().default(true),
  isUnlockSelected: z.boolean().default(true),
});
