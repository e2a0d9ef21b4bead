import type { Worker } from 'node:worker_threads';

export interface Thread<Question, Answer> {
  ask(question: Question): Promise<Answer>;
  /** Lets it answer what it was asked, then ends it. */
  close(): Promise<void>;
}

/** A thread holds 10 to 20 MB, and most servers need one only during someone's first sync. */
const IDLE_MS = 10_000;

/** A worker that answers each message in turn. It starts when asked, and ends when left idle. */
export function createThread<Question, Answer>(start: () => Worker): Thread<Question, Answer> {
  const waiting: { resolve(answer: Answer): void; reject(error: Error): void }[] = [];
  let worker: Worker | undefined;
  let latest: Promise<unknown> = Promise.resolve();
  const idle = setTimeout(() => waiting.length === 0 && end(), IDLE_MS).unref();

  async function end(): Promise<void> {
    const ending = worker?.terminate();
    worker = undefined;
    await ending;
  }

  function onAnswer(answer: Answer): void {
    waiting.shift()!.resolve(answer);
    idle.refresh();
  }

  function onError(error: Error): void {
    worker?.off('message', onAnswer);
    worker = undefined;
    for (const { reject } of waiting.splice(0)) reject(error);
  }

  function begin(): Worker {
    const own = start().on('message', onAnswer).on('error', onError);
    return own.on(
      'exit',
      (code) => own === worker && onError(new Error(`A thread ended with code ${code}`)),
    );
  }

  return {
    ask(question) {
      worker ??= begin();
      worker.postMessage(question);
      return (latest = new Promise<Answer>((resolve, reject) => waiting.push({ resolve, reject })));
    },
    close: () => latest.then(end, end),
  };
}
