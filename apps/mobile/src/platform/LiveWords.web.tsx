import { type ReactNode, useLayoutEffect, useRef } from 'react';
import type { LiveWordsProps } from './LiveWords';

/** Writes past React into a box of a fixed size, so that a change lays out nothing around it. */
export function LiveWords({ read, subscribe, lineHeight }: LiveWordsProps): ReactNode {
  const box = useRef<HTMLSpanElement>(null);
  useLayoutEffect(() => {
    const words = new Text(read());
    box.current!.replaceChildren(words);
    return subscribe(() => {
      const now = read();
      if (now !== words.data) words.data = now;
    });
  }, [read, subscribe]);
  return (
    <span ref={box} style={{ display: 'block', contain: 'size layout', height: lineHeight }} />
  );
}
