import { z } from 'zod';

// Only bounded here: `credentials.ts` has the rules, and each has its own error code.
const typed = z.string().max(1024);

export const credentialsSchema = z.object({ displayName: typed, password: typed });
export const recoverySchema = credentialsSchema.extend({ recoveryCode: typed });
export const passwordCheckSchema = z.object({ password: typed });
export const passwordChangeSchema = passwordCheckSchema.extend({ newPassword: typed });

export const accountSchema = z.object({ userId: z.string(), displayName: z.string() });
export const signInSchema = accountSchema.extend({ token: z.string() });
export const recoveryCodeSchema = z.object({ recoveryCode: z.string() });
export const registrationSchema = signInSchema.extend(recoveryCodeSchema.shape);

export type Credentials = z.infer<typeof credentialsSchema>;
export type Recovery = z.infer<typeof recoverySchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type Registration = z.infer<typeof registrationSchema>;
