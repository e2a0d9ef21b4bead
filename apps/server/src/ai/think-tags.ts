import type { ChatEvent } from '@focus/core/ai/ai-client';

const [OPEN, CLOSE] = ['<think>', '</think>'];

/** How many characters at the end of `text` could be the beginning of `tag`. */
function overlap(text: string, tag: string): number {
  let length = Math.min(text.length, tag.length - 1);
  while (length > 0 && !text.endsWith(tag.slice(0, length))) length--;
  return length;
}

/**
 * Some servers leave the thinking at the start of the answer, between tags that a chunk may
 * split anywhere. This turns it into `thinking` events, and drops the blank lines around it.
 */
export function splitThinkTags(emit: (event: ChatEvent) => void): {
  push(text: string): void;
  flush(): void;
} {
  let place: 'start' | ChatEvent['type'] = 'start';
  let held = '';

  function release(length: number): void {
    const text = held.slice(0, length);
    held = held.slice(length);
    if (text !== '') emit({ type: place === 'thinking' ? 'thinking' : 'answer', text });
  }

  function advance(): void {
    if (place === 'start') {
      held = held.trimStart();
      if (held.startsWith(OPEN)) [place, held] = ['thinking', held.slice(OPEN.length)];
      else if (OPEN.startsWith(held)) return;
      else place = 'answer';
    }
    if (place === 'answer') return release(held.length);
    const end = held.indexOf(CLOSE);
    if (end < 0) return release(held.length - overlap(held, CLOSE));
    release(end);
    [place, held] = ['start', held.slice(CLOSE.length)];
    advance();
  }

  return {
    push(text) {
      held += text;
      advance();
    },
    flush: () => release(held.length),
  };
}
