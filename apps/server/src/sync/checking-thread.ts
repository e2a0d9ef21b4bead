import { parentPort } from 'node:worker_threads';
import { checkPush } from './checking';

parentPort!.on('message', (text: string) => parentPort!.postMessage(checkPush(text)));
