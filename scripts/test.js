import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ensureBrowser } from './browser.js';
import { ensureBuilt, ensureInstalled } from './setup.js';
import { ROOT, run } from './shell.js';

/** Starts a shell command. The function returned waits for it, and only then prints its output. */
function inBackground(command) {
  const child = spawn(command, { cwd: ROOT, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => output.push(text));
  const closed = once(child, 'close');
  return async () => {
    const [status] = await closed;
    process.stdout.write(Buffer.concat(output));
    return status;
  };
}

async function inForeground(command) {
  const [status] = await once(
    spawn(command, { cwd: ROOT, shell: true, stdio: 'inherit' }),
    'close',
  );
  return status;
}

ensureInstalled();
ensureBrowser();
ensureBuilt();

// On two cores each of these tools uses only one, so they run in two lanes of about equal length.
const finishChecks = inBackground('npm run lint && npm run types && npm run bundle');
const statuses = [
  await inForeground('npm run test:unit && npm run test:native'),
  await finishChecks(),
];
if (statuses.every((status) => status === 0)) run('npm', ['run', 'test:e2e']);
else process.exitCode = 1;
