import { found } from '@crm/core/contract';
import { fleetErrors, type Posting, type PostingSource, type PostingStatus } from '@crm/core/fleet';
import { fromMinor, toMinor, type Money } from '@crm/core/money';
import { randomUUID } from 'node:crypto';
import type { Database, Trx } from '../../platform/database.ts';

export interface PostingRow {
  id: string;
  source: PostingSource;
  refId: string;
  reverses: string | null;
  driverId: string;
  /** Above zero for a credit. */
  amount: number;
  comment: string | null;
  userId: string | null;
  createdAt: string;
  status: PostingStatus;
  error: string | null;
  /** What to do next: send it, ask for its status, or look for it in the statement. */
  step: 'send' | 'poll' | 'look';
  token: string;
  providerId: string | null;
  /** Set while a call with this token may have reached the park unanswered: until when it could still show up. */
  doubtUntil: string | null;
  sends: number;
  /** How many times it has been put off, for the backoff. */
  waits: number;
  /** Counts changes, so that a worker that was overtaken cannot save. */
  turn: number;
  /** Null once the outcome is known. A failed posting keeps it while it is in doubt. */
  dueAt: string | null;
}

declare module '../../platform/database.ts' {
  interface Tables {
    fleet_postings: PostingRow;
  }
}

/** The feature whose record caused a posting. Its lock is always taken before the posting's row. */
export interface PostingOwner {
  /** Locks the record, runs `change`, and copies the state of its postings onto it. */
  amend: (trx: Trx, refId: string, change: () => Promise<void>) => Promise<void>;
}
export type PostingOwners = Partial<Record<PostingSource, PostingOwner>>;

export function changePosting(
  db: Database,
  owners: PostingOwners,
  row: PostingRow,
  change: (trx: Trx) => Promise<void>,
) {
  const owner = owners[row.source];
  return db.transaction().execute((trx) => (owner ? owner.amend(trx, row.refId, () => change(trx)) : change(trx)));
}

type Cause = Pick<PostingRow, 'id' | 'source' | 'refId' | 'driverId' | 'comment' | 'userId'> & {
  amount: Money;
  reverses?: string;
};

/** Call it in the transaction that stores the cause. A repeated id changes nothing, and gives false. */
export async function queuePosting(db: Database, cause: Cause, now: Date): Promise<boolean> {
  const createdAt = now.toISOString();
  const queued = await db
    .insertInto('fleet_postings')
    .values({
      ...cause,
      amount: toMinor(cause.amount),
      createdAt,
      status: 'pending',
      step: 'send',
      token: randomUUID(),
      sends: 0,
      waits: 0,
      turn: 0,
      dueAt: createdAt,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return !!queued;
}

export const findPosting = (db: Database, column: 'id' | 'reverses', id: string) =>
  db.selectFrom('fleet_postings').selectAll().where(column, '=', id).executeTakeFirst();

/** A posting's reversal if it has one, or else itself. */
export async function latestPosting(db: Database, id: string): Promise<PostingRow> {
  return (await findPosting(db, 'reverses', id)) ?? found(await findPosting(db, 'id', id));
}

/** Saves a change unless someone else has made one since `row` was read. */
export async function savePosting(db: Database, row: PostingRow, change: Partial<PostingRow>) {
  return db
    .updateTable('fleet_postings')
    .set({ ...change, turn: row.turn + 1 })
    .where((eb) => eb.and({ id: row.id, turn: row.turn }))
    .returningAll()
    .executeTakeFirst();
}

/** It looks in the statement first, and takes a new token only when the old one surely moved nothing. */
export async function retryPosting(trx: Trx, id: string, now: Date): Promise<void> {
  if (await findPosting(trx, 'reverses', id)) throw fleetErrors.posting_not_failed();
  const retried = await trx
    .updateTable('fleet_postings')
    .set((eb) => ({
      status: 'pending',
      error: null,
      step: 'look',
      token: eb.case().when('doubtUntil', 'is', null).then(randomUUID()).else(eb.ref('token')).end(),
      providerId: null,
      sends: 0,
      waits: 0,
      turn: eb('turn', '+', 1),
      dueAt: now.toISOString(),
    }))
    .where((eb) => eb.and({ id, status: 'failed' }))
    .returning('id')
    .executeTakeFirst();
  if (!retried) throw fleetErrors.posting_not_failed();
}

/** Queues the opposite of a posting, once. If that has been tried and failed, it is tried again. */
export async function withdrawPosting(trx: Trx, id: string, userId: string | null, now: Date): Promise<void> {
  const { source, refId, driverId, comment, amount, ...latest } = await latestPosting(trx, id);
  if (!latest.reverses) {
    const opposite = { id: randomUUID(), reverses: id, amount: fromMinor(-amount) };
    await queuePosting(trx, { ...opposite, source, refId, driverId, comment, userId }, now);
  } else if (latest.status === 'failed') await retryPosting(trx, latest.id, now);
}

export const selectPostings = (db: Database) =>
  db
    .selectFrom('fleet_postings as posting')
    .leftJoin('fleet_drivers as driver', 'driver.id', 'posting.driverId')
    .leftJoin('fleet_postings as reversal', 'reversal.reverses', 'posting.id')
    .selectAll('posting')
    .select(['driver.name as driverName', 'reversal.id as reversalId']);

export function toPosting(row: PostingRow & { driverName: string | null; reversalId: string | null }): Posting {
  const { id, source, refId, driverId, driverName, comment, status, error, createdAt } = row;
  return {
    id,
    source,
    refId,
    isReversal: row.reverses !== null,
    driverId,
    driverName,
    type: row.amount > 0 ? 'credit' : 'debit',
    amount: fromMinor(Math.abs(row.amount)),
    comment,
    status,
    error,
    canRetry: status === 'failed' && row.reversalId === null,
    createdAt,
  };
}
