import type { State } from './state';

export interface SlotWrite {
  document: string;
  name: string;
  value: unknown;
}

/** A small value that stays on this device and is read at start-up. */
export interface Slot<T> {
  get(state: Pick<State, 'slots'>): T;
  set(value: T): SlotWrite;
}

/** A value too large for start-up. `History.large` reads it. */
export interface LargeSlot<T> {
  document: string;
  initial: T;
  set(value: T): SlotWrite;
}

/** A restore clears the slots of the `profile`, and leaves those of the `device`. */
export function defineSlot<T>(
  name: string,
  initial: T,
  scope: 'profile' | 'device' = 'profile',
): Slot<T> {
  return {
    get: ({ slots }) => (name in slots ? (slots[name] as T) : initial),
    set: (value) => ({ document: scope, name, value }),
  };
}

export function defineLargeSlot<T>(name: string, initial: T): LargeSlot<T> {
  const document = `large/${name}`;
  return { document, initial, set: (value) => ({ document, name: 'value', value }) };
}
