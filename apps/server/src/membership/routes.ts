import { membershipSchema } from '@focus/core/membership/schema';
import { signedIn } from '../accounts/tokens';
import { challengeRoutes } from '../challenges/routes';
import type { Context } from '../context';
import type { Routes } from '../http/api';
import { paymentRoutes } from '../payments/routes';
import { membershipOf } from './members';

/** The member state, and the two ways to change it. */
export async function membershipRoutes(api: Routes, context: Context): Promise<void> {
  api.get(
    '/membership',
    {
      onRequest: signedIn(context),
      schema: { summary: 'The member state', response: { 200: membershipSchema } },
    },
    ({ account }) => membershipOf(context, account.id),
  );
  await paymentRoutes(api, context);
  await challengeRoutes(api, context);
}
