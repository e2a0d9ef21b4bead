import { type ReactNode, useSyncExternalStore } from 'react';

export interface LiveWordsProps {
  read(): string;
  subscribe(onChange: () => void): () => void;
  lineHeight: number;
}

/** One line that changes every second or so. It goes inside a `Text` that has a width of its own. */
export function LiveWords({ read, subscribe }: LiveWordsProps): ReactNode {
  return useSyncExternalStore(subscribe, read);
}
