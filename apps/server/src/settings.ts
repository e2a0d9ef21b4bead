import { z } from 'zod';

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4747),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A fault that the operator can fix. It is printed as one line, with no stack. */
export class StartupError extends Error {}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  const { path, message } = error.issues[0]!;
  throw new StartupError(`The setting ${path.join('.')} is not valid: ${message}.`);
}
