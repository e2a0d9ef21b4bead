import { randomUUID } from 'node:crypto';
import type { Lineage } from '@focus/core/sync/schema';
import type { Database } from '../database/database';
import { Refused } from '../http/errors';
import type { SyncTables } from './migration';

export type Head = SyncTables['sync_heads'];

export const EMPTY = { seq: 0, bytes: 0, latest_stamp: 0 };

/** Makes the head when the account first syncs. */
export async function readHead(db: Database, account_id: string): Promise<Head> {
  const query = db.selectFrom('sync_heads').selectAll().where('account_id', '=', account_id);
  const head = await query.executeTakeFirst();
  if (head) return head;
  await db
    .insertInto('sync_heads')
    .values({ account_id, epoch: 0, log_id: randomUUID(), tally_at: null, ...EMPTY })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return query.executeTakeFirstOrThrow();
}

/** Holds the account's other writers until the transaction ends, so its changes commit in order. */
export const lockHead = (trx: Database, accountId: string): Promise<Head | undefined> =>
  trx
    .updateTable('sync_heads')
    .set((eb) => ({ epoch: eb.ref('epoch') }))
    .where('account_id', '=', accountId)
    .returningAll()
    .executeTakeFirst();

/** Like `lockHead`, for a device that must be following the account's present history. */
export async function lockLineage(trx: Database, accountId: string, given: Lineage): Promise<Head> {
  const head = await lockHead(trx, accountId);
  if (head?.epoch !== given.epoch || head.log_id !== given.logId)
    throw new Refused(409, 'stale-epoch');
  return head;
}

export async function saveHead(trx: Database, { account_id, ...head }: Head): Promise<void> {
  await trx.updateTable('sync_heads').set(head).where('account_id', '=', account_id).execute();
}
