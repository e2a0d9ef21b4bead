import { z } from 'zod';
import { daySchema, stampFields } from '../records/fields';

/** A week of trying one piece of the coach's advice. */
export const trialSchema = z.object({
  ...stampFields,
  kind: z.literal('trial'),
  startDate: daySchema,
});

export type Trial = z.infer<typeof trialSchema>;
