import { closeSync, fdatasync, openSync } from 'node:fs';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { Worker } from 'node:worker_threads';
import { createThread } from '../thread';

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

/** About three megabytes of synced records. */
const CHANGES_PER_CHECKPOINT = 6000;

const CHECKPOINTER = `
  const { parentPort, workerData } = require('node:worker_threads');
  const sqlite = require(workerData.library)(workerData.file, { fileMustExist: true });
  sqlite.pragma('synchronous = FULL');
  parentPort.on('message', () => parentPort.postMessage(sqlite.pragma('wal_checkpoint(passive)')));
`;

const syncToDisk = promisify(fdatasync);

/** Needs an open connection to `file`, which keeps its log from being deleted. */
export function openWal(file: string, onError: (error: Error) => void): Wal {
  const descriptor = openSync(`${file}-wal`, 'r+');
  // A killed process may have left commits that it never flushed.
  let flushed = syncToDisk(descriptor);
  const checkpointer = createThread<null, unknown>(() => {
    const library = createRequire(import.meta.url).resolve('better-sqlite3');
    return new Worker(CHECKPOINTER, { eval: true, workerData: { file, library } });
  });
  /** Never closed: closing any descriptor of a file drops the locks that SQLite holds on it. */
  let database: number | undefined;
  let [copying, copiedAt] = [false, 0];

  return {
    flush: () => (flushed = Promise.all([flushed, syncToDisk(descriptor)]).then(() => undefined)),
    flushed: () => flushed,
    checkpoint(changes) {
      if (copying || changes - copiedAt < CHANGES_PER_CHECKPOINT) return;
      [copying, copiedAt] = [true, changes];
      void checkpointer
        .ask(null)
        // SQLite leaves that to the checkpoint that ends the log, which holds up the event loop.
        .then(() => syncToDisk((database ??= openSync(file, 'r+'))))
        .catch(onError)
        .finally(() => (copying = false));
    },
    async close() {
      await Promise.allSettled([flushed, checkpointer.close()]);
      closeSync(descriptor);
    },
  };
}
