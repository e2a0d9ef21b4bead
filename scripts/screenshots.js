import { ensureBrowser } from './browser.js';
import { ensureBuilt, ensureInstalled } from './setup.js';
import { run } from './shell.js';

ensureInstalled();
ensureBrowser();
ensureBuilt();
run('npx', ['playwright', 'test', '--project=screenshots', ...process.argv.slice(2)]);
console.log('The pictures are in screenshots/.');
