import type { FastifyInstance } from 'fastify';

export function statusRoutes(api: FastifyInstance, now: () => number): void {
  api.get('/health', () => ({ status: 'ok' }));
  api.get('/time', () => ({ now: now() }));
}
