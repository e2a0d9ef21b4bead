import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import type { Commits } from '../database/shared-commits';
import type { Routes } from '../http/api';

export function statusRoutes(api: Routes, { db, now }: Context, { durable }: Commits): void {
  const health = z.object({ status: z.literal('ok') });
  api.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server reaches its database, and no write to it has been lost',
        response: { 200: health },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      await durable();
      return { status: 'ok' as const };
    },
  );
  api.get(
    '/time',
    { schema: { summary: 'The network time', response: { 200: z.object({ now: z.number() }) } } },
    async () => ({ now: now() }),
  );
  api.get('/openapi.json', { schema: { summary: 'This document' } }, async () => api.swagger());
}
