import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../app';

export interface TestServer {
  app: FastifyInstance;
  url: string;
  /** The server's clock runs on from this instant. */
  setTime(at: number): void;
  close(): Promise<void>;
}

/** The real server on a free loopback port, on a clock that the test can move. */
export async function startTestServer(): Promise<TestServer> {
  let ahead = 0;
  const webRoot = fileURLToPath(new URL('../../../../dist/web', import.meta.url));
  const app = await buildApp({ now: () => Date.now() + ahead, webRoot });
  return {
    app,
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    setTime: (at) => void (ahead = at - Date.now()),
    close: () => app.close(),
  };
}
