import { ensureBuilt, ensureInstalled } from './setup.js';

ensureInstalled();
ensureBuilt();
await import('../dist/server/cli.js');
