import type { AnyRecord } from './schema';

export type Kind = AnyRecord['kind'];
export type RecordOf<K extends Kind> = Extract<AnyRecord, { kind: K }>;

/** A record as a command states it. The store adds the stamp. */
export type Draft<R = AnyRecord> = R extends unknown ? Omit<R, 'updatedAt' | 'deviceId'> : never;

/** A record on the device. It is `dirty` until the account is known to hold this version. */
export type Stored<R = AnyRecord> = R & { dirty?: true };

export interface Stamp {
  updatedAt: number;
  deviceId: string;
}

export const isLater = (a: Stamp, b: Stamp): boolean =>
  a.updatedAt === b.updatedAt ? a.deviceId > b.deviceId : a.updatedAt > b.updatedAt;

export const isLive = (record: { deleted?: true }): boolean => !record.deleted;

/**
 * `{ ...record, ...fields }` for long lists. V8 gives each copy that a spread adds fields to
 * a shape of its own, which makes the copying and all later work on it several times slower.
 */
export const withFields = <R extends object, const F extends object>(record: R, fields: F): R & F =>
  Object.assign({}, record, fields);

/** A tombstone keeps its fields, because they say which page it belongs to. */
export const tombstone = <R extends Draft>(record: R): R => withFields(record, { deleted: true });
