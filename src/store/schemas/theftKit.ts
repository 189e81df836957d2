import { z } from 'zod';

const imeiSchema = z
  .string()
  .regex(/^\d{15}$/)
  .nullable();

export const theftKitSchema = z.object({
  imei1: imeiSchema.default(null),
  imei2: imeiSchema.default(null),
  billPhotoPath: z.string().nullable().default(null),
  stepsDone: z.array(z.string()).default([]),
  hasUnsentChanges: z.boolean().default(false),
});

export type TheftKit = z.infer<typeof theftKitSchema>;
