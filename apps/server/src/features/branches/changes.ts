import type { Expression } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Trx } from '../../platform/database.ts';
import { decodeCursor, encodeCursor } from '../../platform/paging.ts';
import type { BranchRow } from './store.ts';

/**
 * Every write in a branch starts here. The row lock puts the branch's writes in one order on either
 * database, so rules see settled data, nothing deadlocks, and a row stamped with the new `seq` is
 * committed before any with a higher one. That is what lets a change feed miss nothing.
 */
export function lockBranch(trx: Trx, branchId: string | Expression<string>): Promise<BranchRow | undefined> {
  return trx
    .updateTable('branches')
    .set((eb) => ({ seq: eb('seq', '+', 1) }))
    .where('id', '=', branchId)
    .returningAll()
    .executeTakeFirst();
}

export const newEpoch = (): string => randomUUID().slice(0, 8);

export interface FeedPosition {
  seq: number;
  id: string;
}

export const feedCursor = (branch: BranchRow, { seq, id }: FeedPosition): string =>
  encodeCursor([branch.epoch, seq, id]);

export function readFeedCursor(branch: BranchRow, cursor: string | undefined): FeedPosition & { restart: boolean } {
  const [epoch, seq, id] = cursor ? decodeCursor(cursor, 3) : [];
  const isOurs = epoch === branch.epoch && typeof seq === 'number' && seq <= branch.seq;
  return isOurs ? { seq, id: String(id), restart: false } : { seq: 0, id: '', restart: cursor !== undefined };
}
