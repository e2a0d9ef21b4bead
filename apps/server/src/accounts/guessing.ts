import { nameKey } from '@focus/core/accounts/credentials';
import { MINUTE } from '@focus/core/calendar/day';
import type { FastifyRequest } from 'fastify';
import type { Routes } from '../http/api';
import { byAddress, createCounter, type Limit } from '../http/rate-limits';
import { digest } from './secrets';

/** Runs a check of a secret. One that throws counts as a wrong guess. */
export type Attempt = <T>(request: FastifyRequest, check: () => Promise<T>) => Promise<T>;

const byName = (request: FastifyRequest): string =>
  digest(nameKey((request.account ?? request.body).displayName));
const byNameAndAddress = (request: FastifyRequest): string =>
  `${byName(request)} ${byAddress(request)}`;

/**
 * Wrong guesses are limited by address. When many addresses guess at one name, each gets fewer
 * tries but never none, so a stranger cannot lock the owner out.
 */
export function throttleGuessing(api: Routes): Attempt {
  const counter = (name: string, max: number, by: Limit['by']) =>
    createCounter(api, { name: `guess-${name}`, max, by, windowMs: 15 * MINUTE });
  const counters = [
    counter('address', 100, byAddress),
    counter('pair', 10, byNameAndAddress),
    counter('name', 50, byName),
    counter('pair-under-attack', 2, byNameAndAddress),
  ];

  return async (request, check) => {
    // Counted before the check, so that guesses sent side by side cannot slip through.
    const [address, pair, name, few] = await Promise.all(counters.map((c) => c.count(request)));
    const refusal = address ?? pair ?? (name && few);
    if (refusal) throw refusal;
    const result = await check();
    await Promise.all(counters.map((each) => each.refund(request)));
    return result;
  };
}
