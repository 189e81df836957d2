import { z } from 'zod';

/** An empty string is a field that the owner has not filled in. */
export const ownerContactSchema = z.object({
  name: z.string().default(''),
  phone: z.e164().or(z.literal('')).default(''),
  message: z.string().default(''),
});

export type OwnerContact = z.infer<typeof ownerContactSchema>;
