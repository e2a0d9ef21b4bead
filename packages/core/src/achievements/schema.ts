import { z } from 'zod';
import { instantSchema, stampFields } from '../records/fields';

/** Its id is the achievement's. An unlock is never taken back. */
export const unlockSchema = z.object({
  ...stampFields,
  kind: z.literal('unlock'),
  at: instantSchema,
});

export type Unlock = z.infer<typeof unlockSchema>;
