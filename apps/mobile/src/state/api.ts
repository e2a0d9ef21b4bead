import { createApi } from '@focus/core/api/client';
import { DEFAULT_SERVER } from '../platform/server-address';
import { readToken } from '../platform/token';

type Listener = (response: Response, signedIn: boolean) => void;
const listeners = new Set<Listener>();

export function onApiResponse(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const api = createApi({
  fetch: (input, init) => fetch(input as string, init),
  origin: () => DEFAULT_SERVER,
  token: readToken,
  onResponse: (response, signedIn) => listeners.forEach((listener) => listener(response, signedIn)),
});
