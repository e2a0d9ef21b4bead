import { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Routes } from './api';
import { Refused } from './errors';

export interface Limit {
  /** Keeps this limit's counts apart from the others'. */
  name: string;
  max: number | ((request: FastifyRequest) => number);
  windowMs: number;
  /** Who is counted. */
  by(request: FastifyRequest): string;
}

export const byAddress = (request: FastifyRequest): string => normalizeIP(request.ip ?? '');
/** For a hook that runs after `signedIn`. */
export const byAccount = (request: FastifyRequest): string => request.account.id;

export interface Counter {
  /** Counts the request. Returns the refusal that it earns, if it is over the limit. */
  count(request: FastifyRequest): Promise<Refused | null>;
  refund(request: FastifyRequest): Promise<unknown>;
}

export function createCounter(api: Routes, { name, max, windowMs, by }: Limit): Counter {
  const options: RateLimitOptions = {
    max,
    timeWindow: windowMs,
    cache: 50_000,
    keyGenerator: (request) => `${name} ${by(request)}`,
  };
  const apply = api.createRateLimit(options);
  return {
    async count(request) {
      const result = await apply(request);
      if (result.isAllowed || !result.isExceeded) return null;
      return new Refused(429, 'too-many-requests', { retryAfter: result.ttlInSeconds });
    },
    refund: (request) => apply(request, { refund: true }),
  };
}

/** A hook that answers 429 past the limit. On PostgreSQL the count holds across instances. */
export function rateLimit(api: Routes, limit: Limit): (request: FastifyRequest) => Promise<void> {
  const counter = createCounter(api, limit);
  return async (request) => {
    const refusal = await counter.count(request);
    if (refusal) throw refusal;
  };
}
