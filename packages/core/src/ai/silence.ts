import { SILENCE_MS } from './limits';

interface Watch {
  /** Aborts on silence, with the signal that the watch follows, and on `end`. */
  signal: AbortSignal;
  heard(): void;
  timedOut(): boolean;
  end(): void;
}

export function watchSilence(follows: AbortSignal): Watch {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let timedOut = false;

  function end(): void {
    clearTimeout(timer);
    follows.removeEventListener('abort', end);
    controller.abort();
  }
  function heard(): void {
    clearTimeout(timer);
    if (controller.signal.aborted) return;
    timer = setTimeout(() => {
      timedOut = true;
      end();
    }, SILENCE_MS);
  }

  follows.addEventListener('abort', end);
  if (follows.aborted) end();
  heard();
  return { signal: controller.signal, heard, timedOut: () => timedOut, end };
}
