import { type ReactNode, useEffect } from 'react';
import { store } from '../state/store';

/** What works in the background while the app is open. It loads after the first screen. */
export function Services(): ReactNode {
  // A failure here loses nothing, and the next command reports it.
  useEffect(() => void store.tidy().catch(() => undefined), []);
  return null;
}
