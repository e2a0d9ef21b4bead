import { ensureBrowser } from './browser.js';
import { ensureBuilt, ensureInstalled } from './setup.js';
import { run } from './shell.js';

ensureInstalled();
ensureBrowser();
ensureBuilt();
for (const step of ['lint', 'types', 'test:unit', 'test:native', 'bundle', 'test:e2e']) {
  run('npm', ['run', step]);
}
