import { signedIn } from '../accounts/tokens';
import type { Context } from '../context';
import type { Routes } from '../http/api';
import { Refused } from '../http/errors';

export async function aiRoutes(api: Routes, context: Context): Promise<void> {
  api.post('/ai/chat', { onRequest: signedIn(context) }, () => {
    throw new Refused(503, 'no-model');
  });
}
