import { once } from 'node:events';
import { closeSync, fdatasync, openSync } from 'node:fs';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { Worker } from 'node:worker_threads';

/** The two waits for the disk that SQLite's write-ahead log needs, taken off the event loop. */
export interface Wal {
  /** Makes what has been committed durable. After one failure all fail, since the log has a hole. */
  flush(): Promise<void>;
  /** Waits for the flushes under way. */
  flushed(): Promise<void>;
  /** Starts copying the log into the database, if `total_changes()` has risen enough. */
  checkpoint(changes: number): void;
  close(): Promise<void>;
}

/** About a megabyte of synced records. */
const CHANGES_PER_CHECKPOINT = 2000;

const CHECKPOINTER = `
  const { parentPort, workerData } = require('node:worker_threads');
  const sqlite = require(workerData.library)(workerData.file, { fileMustExist: true });
  sqlite.pragma('synchronous = FULL');
  parentPort.on('close', () => sqlite.close());
  parentPort.on('message', (order) => {
    if (order === 'close') parentPort.close();
    else parentPort.postMessage(sqlite.pragma('wal_checkpoint(passive)'));
  });
`;

const syncToDisk = promisify(fdatasync);

/** Needs an open connection to `file`, which keeps its log from being deleted. */
export function openWal(file: string, onError: (error: Error) => void): Wal {
  const descriptor = openSync(`${file}-wal`, 'r+');
  // A killed process may have left commits that it never flushed.
  let flushed = syncToDisk(descriptor);
  let thread: Worker | undefined;
  let [copying, copiedAt] = [false, 0];

  function startThread(): Worker {
    const library = createRequire(import.meta.url).resolve('better-sqlite3');
    return new Worker(CHECKPOINTER, { eval: true, workerData: { file, library } })
      .on('message', () => (copying = false))
      .on('error', onError)
      .on('exit', () => ([thread, copying] = [undefined, false]));
  }

  return {
    flush: () => (flushed = Promise.all([flushed, syncToDisk(descriptor)]).then(() => undefined)),
    flushed: () => flushed,
    checkpoint(changes) {
      if (copying || changes - copiedAt < CHANGES_PER_CHECKPOINT) return;
      [copying, copiedAt] = [true, changes];
      (thread ??= startThread()).postMessage('checkpoint');
    },
    async close() {
      thread?.postMessage('close');
      await Promise.allSettled([flushed, thread && once(thread, 'exit')]);
      closeSync(descriptor);
    },
  };
}
