export const API_PREFIX = '/api/v1';

/** `status` is 0 and `code` is `unreachable` when no answer came. */
export class ApiError extends Error {
  override name = 'ApiError';
  constructor(
    readonly status: number,
    readonly code: string,
    /** The whole error body. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(`${code} (${status})`);
  }
}

interface ApiOptions {
  fetch: typeof fetch;
  /** The server's address without a path; empty for the page's own. Null when none is set. */
  origin(): string | null;
  token(): Promise<string | null>;
  /** Sees every answer, with whether the request carried a token. */
  onResponse?(response: Response, signedIn: boolean): void;
  /** The server wanted a token, and did not accept the one that was sent, if any was. */
  onSignedOut?(token: string | null): Promise<void>;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface Api {
  /** Sends and receives JSON, and throws an `ApiError` for anything but success. */
  request<T>(method: Method, path: string, body?: unknown): Promise<T>;
  /** The address and headers of a call, for a transport that streams. */
  prepare(path: string): Promise<{ url: string; headers: Record<string, string> }>;
}

const TIMEOUT_MS = 20_000;

export function createApi(options: ApiOptions): Api {
  const prepare: Api['prepare'] = async (path) => {
    const origin = options.origin();
    if (origin === null) throw new ApiError(0, 'unreachable');
    const token = await options.token();
    const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
    return { url: origin + API_PREFIX + path, headers };
  };

  return {
    prepare,
    async request<T>(method: Method, path: string, body?: unknown) {
      const { url, headers } = await prepare(path);
      if (body !== undefined) headers['content-type'] = 'application/json';
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
      try {
        const init = { method, headers, body: JSON.stringify(body), signal: controller.signal };
        const response = await options.fetch(url, init);
        options.onResponse?.(response, 'authorization' in headers);
        if (response.ok) return (response.status === 204 ? undefined : await response.json()) as T;
        const details = (await response.json().catch(() => ({}))) as Record<string, unknown>;
        const code = typeof details.code === 'string' ? details.code : 'server-error';
        const token = headers.authorization?.slice('Bearer '.length) ?? null;
        if (code === 'signed-out') await options.onSignedOut?.(token);
        throw new ApiError(response.status, code, details);
      } catch (error) {
        throw error instanceof ApiError ? error : new ApiError(0, 'unreachable');
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
