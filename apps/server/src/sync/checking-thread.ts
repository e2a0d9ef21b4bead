import { parentPort } from 'node:worker_threads';
import { free } from '../http/free';
import { checkPush } from './checking';

parentPort!.on('message', (bytes: Uint8Array) => {
  const push = checkPush(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  parentPort!.postMessage(push);
  free(bytes);
  if (push) free(push.bodies);
});
