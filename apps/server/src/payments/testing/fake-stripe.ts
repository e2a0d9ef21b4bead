import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import Stripe from 'stripe';

export interface FakeStripe {
  /** The settings that point a server's SDK at it. */
  env: Record<string, string>;
  /** Every call that the SDK made, with its form fields. */
  calls: { path: string; fields: Record<string, string> }[];
  /** While set, every call is refused with this status. */
  failWith: number | null;
  /** An event's body and headers as Stripe would post them at `at`. */
  sign(type: string, object: object, at: number, secret?: string): [string, Record<string, string>];
  close(): Promise<void>;
}

const SECRET = 'whsec_for_tests';

/** Answers the SDK's two calls on loopback. Written from the SDK's types: it is not Stripe's own word. */
export async function startFakeStripe(now: () => number): Promise<FakeStripe> {
  const server = createServer(async (request, response) => {
    const fields = Object.fromEntries(new URLSearchParams(await text(request)));
    const id = `cs_test_${fake.calls.push({ path: request.url!, fields })}`;
    const session = {
      id,
      object: 'checkout.session',
      url: `${url}/pay/${id}`,
      expires_at: Math.floor(now() / 1000) + 24 * 3600,
    };
    const error = { type: 'invalid_request_error', message: 'Refused by the fake' };
    response.writeHead(fake.failWith ?? 200, { 'content-type': 'application/json' });
    response.end(JSON.stringify(fake.failWith ? { error } : session));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const fake: FakeStripe = {
    env: { STRIPE_SECRET_KEY: 'sk_test_fake', STRIPE_WEBHOOK_SECRET: SECRET, STRIPE_API_URL: url },
    calls: [],
    failWith: null,
    sign(type, object, at, secret = SECRET) {
      const payload = JSON.stringify(
        { id: 'evt_1', object: 'event', type, data: { object } },
        null,
        2,
      );
      const timestamp = Math.floor(at / 1000);
      const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret, timestamp });
      return [payload, { 'stripe-signature': signature }];
    },
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
  return fake;
}
