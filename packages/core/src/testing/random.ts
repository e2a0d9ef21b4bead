import { v7 } from 'uuid';

export interface Random {
  /** From 0 up to, but not including, 1. */
  next(): number;
  /** Both ends are included. */
  between(low: number, high: number): number;
  pick<T>(items: readonly T[]): T;
  idAt(at: number): string;
}

/** The Lehmer generator, with the multiplier of C++'s `minstd_rand`. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let value = ((Math.abs(seed) * 7919 + 104_729) % (modulus - 1)) + 1;
  const next = (): number => ((value = (value * 48_271) % modulus) - 1) / (modulus - 1);
  const between = (low: number, high: number): number =>
    low + Math.floor(next() * (high - low + 1));
  return {
    next,
    between,
    pick: (items) => items[between(0, items.length - 1)]!,
    idAt: (at) => v7({ msecs: at, random: Uint8Array.from({ length: 16 }, () => between(0, 255)) }),
  };
}
