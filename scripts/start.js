import { ensureBuilt, ensureInstalled } from './setup.js';

ensureInstalled();
ensureBuilt();
// The server grants this only on loopback, and without `PUBLIC_URL`.
process.env.PAYMENT_SANDBOX ||= 'on';
await import('../dist/server/cli.js');
