import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { ensureInstalled } from './setup.js';
import { ROOT } from './shell.js';

ensureInstalled();
const { createServer } = await import('vite');

// Vite takes the usual port, and passes API calls to the server on the next one.
const port = Number(process.env.PORT || 4747);
const web = await createServer({
  configFile: path.join(ROOT, 'apps/mobile/vite.config.mjs'),
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    // Written out, the rule keeps the Host header, so that a checkout leads back to Vite's port.
    proxy: { '/api/': { target: `http://127.0.0.1:${port + 1}` } },
  },
});
await web.listen().catch((error) => {
  console.error(error.message);
  process.exit(1);
});

const tsx = createRequire(import.meta.url).resolve('tsx/cli');
const api = spawn(
  process.execPath,
  [tsx, 'watch', '--clear-screen=false', 'apps/server/src/cli.ts'],
  {
    cwd: ROOT,
    stdio: 'inherit',
    env: { PAYMENT_SANDBOX: 'on', ...process.env, HOST: '127.0.0.1', PORT: String(port + 1) },
  },
);
process.on('exit', () => api.kill());
console.log(`The app, with live reload: http://127.0.0.1:${port}`);
