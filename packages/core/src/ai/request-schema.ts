import { z } from 'zod';
import { ENERGIES, MOODS } from '../coach/check-in';
import { findingSchema, tallySchema, topicSchema } from '../coach/schema';
import { VERDICTS } from '../coach/tally';
import { STAGES } from '../pet/growth';
import { SPECIES } from '../pet/species';
import { countSchema, textSchema } from '../records/fields';
import { PET_NAME_MAX } from '../records/text';
import { LANGUAGES } from '../settings/settings';
import { EARLIER_TURNS, MESSAGE_MAX } from './limits';

/** Numbers and fixed words only, so that nothing the user wrote can be in it. */
export const summarySchema = z.object({
  hour: z.int().min(0).max(23),
  todayMinutes: countSchema,
  weekMinutes: countSchema,
  lastWeekMinutes: countSchema,
  streakDays: countSchema,
  /** Timer sessions finished, in the weeks that the coach reads. */
  sessions: tallySchema,
  checkIn: z.object({ energy: z.enum(ENERGIES), mood: z.enum(MOODS) }).nullable(),
  findings: z.array(findingSchema).max(5),
  trial: z
    .object({
      topic: topicSchema,
      verdict: z.enum(VERDICTS),
      before: tallySchema,
      during: tallySchema,
    })
    .nullable(),
});

export const chatRequestSchema = z.object({
  language: z.enum(LANGUAGES),
  pet: z.object({
    name: textSchema(1, PET_NAME_MAX),
    species: z.enum(SPECIES),
    stage: z.enum(STAGES),
  }),
  summary: summarySchema,
  earlier: z
    .array(z.object({ role: z.enum(['user', 'pet']), text: textSchema(1, EARLIER_TURNS.length) }))
    .max(EARLIER_TURNS.count),
  message: textSchema(1, MESSAGE_MAX),
});

export const modelStatusSchema = z.object({
  state: z.enum(['off', 'downloading', 'loading', 'ready', 'failed']),
  /** Of the download. */
  percent: z.int().min(0).max(100).optional(),
});

export type Summary = z.infer<typeof summarySchema>;
export type ChatRequest = z.infer<typeof chatRequestSchema>;
export type ModelStatus = z.infer<typeof modelStatusSchema>;
