import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { PromptMessage } from '../engine';

/** One request to the stand-in, which the test answers piece by piece. */
export interface Completion {
  path: string;
  headers: IncomingHttpHeaders;
  body: { model?: string; messages: PromptMessage[] };
  closed: Promise<unknown>;
  delta(delta: Record<string, string>): void;
  raw(data: string): void;
  finish(reason?: string): void;
  /** Ends the response with no finish. */
  cut(): void;
  refuse(status: number, body?: string): void;
}

export interface StandIn {
  /** The settings that point a server at it. */
  env: { AI_BASE_URL: string; AI_MODEL: string };
  received: Completion[];
  /** The oldest request that has not been taken yet. */
  next(): Promise<Completion>;
  close(): Promise<void>;
}

/** A loopback server that speaks OpenAI's streaming chat completions. */
export async function startStandIn(): Promise<StandIn> {
  const received: Completion[] = [];
  let taken = 0;
  const server = createServer(async (request, response) => {
    function raw(data: string): void {
      if (!response.headersSent) response.writeHead(200, { 'content-type': 'text/event-stream' });
      response.write(`data: ${data}\n\n`);
    }
    const choice = (fields: object): void => raw(JSON.stringify({ choices: [fields] }));
    received.push({
      path: request.url!,
      headers: request.headers,
      closed: once(response, 'close'),
      body: (await json(request)) as Completion['body'],
      raw,
      delta: (delta) => choice({ delta, finish_reason: null }),
      finish(reason = 'stop') {
        choice({ delta: {}, finish_reason: reason });
        raw('[DONE]');
        response.end();
      },
      cut: () => void response.end(),
      refuse: (status, body) => void response.writeHead(status).end(body),
    });
    server.emit('completion');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    env: { AI_BASE_URL: `http://127.0.0.1:${port}/v1`, AI_MODEL: 'stand-in' },
    received,
    async next() {
      const index = taken++;
      while (!received[index]) await once(server, 'completion');
      return received[index];
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
