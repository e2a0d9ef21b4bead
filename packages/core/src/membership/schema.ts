import { z } from 'zod';
import { idSchema, instantSchema } from '../records/fields';
import { LANGUAGES } from '../settings/settings';
import { PLAN_IDS } from './plans';
import { CURRENCIES } from './prices';

export const membershipSchema = z.object({
  isMember: z.boolean(),
  memberUntil: z.int().nullable(),
  memberSource: z.enum(['purchase', 'challenge']).nullable(),
  /** The challenge runs whose rewards are counted in this. */
  rewardedRuns: z.array(idSchema),
});

const priceFields = {
  plan: z.enum(PLAN_IDS),
  days: z.int(),
  /** In the currency's smallest unit. */
  amount: z.int(),
  currency: z.enum(CURRENCIES),
};

const providerSchema = z.enum(['stripe', 'sandbox']);

export const offerSchema = z.object({
  /** Null when this server takes no payments. */
  provider: providerSchema.nullable(),
  plans: z.array(z.object(priceFields)),
});

export const newOrderSchema = z.object({
  plan: z.enum(PLAN_IDS),
  /** Where the checkout leads back to: this server's web app, or the phone app. */
  returnTo: z.enum(['web', 'app']).default('web'),
  language: z.enum(LANGUAGES).default('en'),
});

export const orderSchema = z.object({
  ...priceFields,
  id: idSchema,
  provider: providerSchema,
  status: z.enum([
    'pending',
    'processing',
    'paid',
    'failed',
    'cancelled',
    'expired',
    'refunded',
    'disputed',
  ]),
  createdAt: instantSchema,
  /** Set while the order can still be paid. */
  checkoutUrl: z.string().nullable(),
});

export type Membership = z.infer<typeof membershipSchema>;
export type Offer = z.infer<typeof offerSchema>;
export type Price = Offer['plans'][number];
export type NewOrder = z.infer<typeof newOrderSchema>;
export type Order = z.infer<typeof orderSchema>;
export type OrderStatus = Order['status'];
