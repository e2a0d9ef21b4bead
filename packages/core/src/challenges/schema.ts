import { z } from 'zod';
import { daySchema, idSchema, instantSchema, stampFields } from '../records/fields';

/** One run of a challenge. Its progress is the linked habit's check-ins. */
export const challengeSchema = z.object({
  ...stampFields,
  kind: z.literal('challenge'),
  days: z.int().min(1).max(366),
  taskId: idSchema,
  startDate: daySchema,
  joinedAt: instantSchema,
  state: z.enum(['active', 'completed', 'failed']),
});

export type Challenge = z.infer<typeof challengeSchema>;
