import { isRanked } from '@focus/core/leaderboard/minutes';
import { compileIsSound, type Position, pushSchema } from '@focus/core/sync/schema';
import { safeParse } from 'secure-json-parse';
import { MAX_NESTING, nestsDeeperThan } from '../http/nesting';

/** A sound record, ready to store. A list crosses between threads faster than an object does. */
export type Arrival = [
  key: string,
  updatedAt: number,
  deviceId: string,
  deleted: 0 | 1,
  /** The start of a session that can count on the leaderboard, or else 0. */
  rankedAt: number,
  size: number,
  body: string,
];

export interface CheckedPush extends Position {
  /** Null stands for a record that is not sound. */
  records: (Arrival | null)[];
}

const isSound = compileIsSound();

function arrivalOf(record: unknown): Arrival | null {
  if (!isSound(record)) return null;
  const body = JSON.stringify(record);
  return [
    `${record.kind} ${record.id}`,
    record.updatedAt,
    record.deviceId,
    record.deleted ? 1 : 0,
    record.kind === 'session' && isRanked(record) ? record.startedAt : 0,
    Buffer.byteLength(body),
    body,
  ];
}

/** All the work of a push that needs no database. Null if the request is to be refused whole. */
export function checkPush(text: string): CheckedPush | null {
  const sent: unknown = safeParse(text);
  const push = nestsDeeperThan(sent, MAX_NESTING) ? undefined : pushSchema.safeParse(sent).data;
  return push ? { ...push, records: push.records.map(arrivalOf) } : null;
}
