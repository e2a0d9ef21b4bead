interface StreamCall {
  url: string;
  headers: Record<string, string>;
  /** Sent as JSON. */
  body: unknown;
  signal: AbortSignal;
}

/**
 * Posts once, and passes on each server-sent event. Resolves with the HTTP status when the
 * response has ended; rejects if the connection fails or the call is aborted.
 */
export type EventStream = (
  call: StreamCall,
  onEvent: (name: string, data: string) => void,
) => Promise<number>;
