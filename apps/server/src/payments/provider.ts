import type { Order, Price } from '@focus/core/membership/schema';
import type { Language } from '@focus/core/settings/settings';
import type { Routes } from '../http/api';

export interface CheckoutRequest extends Price {
  orderId: string;
  language: Language;
  /** This server's address as the buyer reaches it. */
  origin: string;
  /** Where the buyer goes afterwards, paid or not. Arriving there proves nothing. */
  returnUrl: string;
}

export interface Checkout {
  id: string;
  url: string;
  expiresAt: number;
}

export type Reversal = 'refunded' | 'disputed';

/** What a provider learns about a payment. Events may repeat, and come in any order. */
export type PaymentEvent =
  | { type: 'paid'; checkoutId: string; paymentId: string; amount: number; currency: string }
  | {
      type: 'unpaid';
      checkoutId: string;
      status: 'processing' | 'failed' | 'cancelled' | 'expired';
    }
  | { type: 'reversal'; id: string; paymentId: string; kind: Reversal; lifted: boolean };

export interface PaymentProvider {
  name: Order['provider'];
  openCheckout(request: CheckoutRequest): Promise<Checkout>;
  /** Makes an open checkout unpayable. */
  closeCheckout(checkoutId: string): Promise<void>;
  /** Adds the routes on which the provider hears of payments. It reports only what it has verified. */
  listen(api: Routes, report: (event: PaymentEvent) => Promise<void>): void;
}
