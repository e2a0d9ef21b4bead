import { signedIn } from '../accounts/tokens';
import type { Context } from '../context';
import type { Routes } from '../http/api';
import { isMember } from './members';

export async function membershipRoutes(api: Routes, context: Context): Promise<void> {
  api.get('/membership', { onRequest: signedIn(context) }, async ({ account }) => ({
    isMember: await isMember(context, account.id),
  }));
}
