import { z } from 'zod';
import { daySchema, idSchema, instantSchema, stampFields } from '../records/fields';
import { DAY_START_MAX } from '../settings/settings';
import { CHALLENGE_LENGTHS } from './lengths';

const utcOffsetSchema = z.int().min(-720).max(840);

/** What the backend fixed when a run was joined, under its signature. */
export const ticketSchema = z.object({
  id: idSchema,
  days: z.literal(CHALLENGE_LENGTHS),
  startDate: daySchema,
  joinedAt: instantSchema,
  /** When the last day begins in the place where the run was joined. */
  lastDayAt: instantSchema,
  signature: z.string().regex(/^[\w-]{1,100}$/),
});

/** One run of a challenge. Its progress is the linked habit's check-ins. */
export const challengeSchema = z.object({
  ...stampFields,
  ...ticketSchema.pick({ days: true, startDate: true, joinedAt: true }).shape,
  kind: z.literal('challenge'),
  taskId: idSchema,
  /** The rest of the ticket. A run without it earns nothing. */
  seal: ticketSchema.pick({ lastDayAt: true, signature: true }).optional(),
  /** The zone of the latest check-in, and the days that were lost in flight. */
  travel: z.object({ utcOffset: utcOffsetSchema, skipped: z.array(daySchema).max(66) }).optional(),
  /** A missed day is not stored, since a wrong clock or a late sync can feign one. `failed` is the user's own word. */
  state: z.enum(['active', 'completed', 'failed']),
  endedAt: instantSchema.optional(),
  /** The days that were done when it ended. */
  progressDays: z.int().min(0).max(66).optional(),
});

export const joinSchema = z.object({
  days: ticketSchema.shape.days,
  /** Minutes ahead of UTC. */
  utcOffset: utcOffsetSchema,
  /** How far daylight saving will have moved that by the last day. */
  offsetChange: z.int().min(-60).max(60).default(0),
  dayStart: z.int().min(0).max(DAY_START_MAX).default(0),
});

export const claimSchema = z.object({ ticket: ticketSchema, earnedAt: instantSchema });

export type Challenge = z.infer<typeof challengeSchema>;
export type Join = z.infer<typeof joinSchema>;
