import type { Query } from '@focus/core/store/command';
import { useEffect, useState } from 'react';
import { store, useStore } from './store';

export interface Loaded<T> {
  /** The last answer, kept while a newer one loads. */
  data: T | undefined;
  failed: boolean;
  retry(): void;
}

/**
 * Runs a query, and again whenever a record changes. Memoise it.
 * Pass null while its screen is not in view, so that a tick elsewhere reads no history.
 */
export function useHistory<T>(query: Query<T> | null): Loaded<T> {
  const catalog = useStore((state) => (query ? state.catalog : null));
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ data?: T; failed: boolean }>({ failed: false });

  useEffect(() => {
    if (!query) return;
    let wanted = true;
    store.query(query).then(
      (data) => wanted && setAnswer({ data, failed: false }),
      () => wanted && setAnswer({ failed: true }),
    );
    return () => void (wanted = false);
  }, [query, catalog, attempt]);

  return { data: answer.data, failed: answer.failed, retry: () => setAttempt(attempt + 1) };
}
