import { found } from '@crm/core/contract';
import { fromMinor } from '@crm/core/money';
import { paymeErrors, receiptAllows, type CreditStatus, type PaymeReceipt, type ReceiptAction } from '@crm/core/payme';
import { randomUUID } from 'node:crypto';
import { bit, type Trx } from '../../platform/database.ts';
import type { Actor } from '../../platform/route.ts';
import {
  knownDriver,
  latestPosting,
  queuePosting,
  retryPosting,
  withdrawPosting,
  type PostingOwner,
} from '../fleet/index.ts';
import { findReceipt, readReceipt, saveReceipt, toReceipt, type ReceiptRow } from './receipts.ts';
import { lockPayme } from './registers.ts';

const AFTER_CREDIT = { done: 'credited', failed: 'failed', dropped: 'cancelled' } as const;
const AFTER_REVERSAL = { done: 'cancelled', failed: 'credited', dropped: 'cancelled' } as const;

/** Copies the state of a receipt's credit onto it. One in flight leaves the last status standing. */
export async function showCredit(trx: Trx, receiptId: string): Promise<void> {
  const receipt = found(await findReceipt(trx, receiptId));
  if (!receipt.creditId) return;
  const { status, reverses, error } = await latestPosting(trx, receipt.creditId);
  const creditStatus: CreditStatus =
    status === 'pending' ? receipt.creditStatus : (reverses ? AFTER_REVERSAL : AFTER_CREDIT)[status];
  await saveReceipt(trx, receiptId, { creditStatus, creditPending: bit(status === 'pending'), creditError: error });
}

export const receiptPostings: PostingOwner = {
  async amend(trx, receiptId, change) {
    await lockPayme(trx);
    await change();
    await showCredit(trx, receiptId);
  },
};

export async function creditTo(trx: Trx, receipt: ReceiptRow, driverId: string, userId: string | null, now: Date) {
  const creditId = randomUUID();
  const cause = { id: creditId, source: 'payme', refId: receipt.id, comment: receipt.id, driverId, userId } as const;
  await queuePosting(trx, { ...cause, amount: fromMinor(receipt.amount) }, now);
  await saveReceipt(trx, receipt.id, { driverId, creditId });
}

function act(
  { db }: Actor,
  id: string,
  action: ReceiptAction,
  run: (trx: Trx, receipt: ReceiptRow, creditId: string) => Promise<void>,
): Promise<PaymeReceipt> {
  return db.transaction().execute(async (trx) => {
    await receiptPostings.amend(trx, id, async () => {
      const receipt = found(await findReceipt(trx, id));
      if (!receiptAllows(toReceipt(receipt))[action]) throw paymeErrors[`receipt_cannot_${action}`]();
      await run(trx, receipt, found(receipt.creditId));
    });
    return readReceipt(trx, id);
  });
}

export const retryCredit = (actor: Actor, id: string) =>
  act(actor, id, 'retry', (trx, _, creditId) => retryPosting(trx, creditId, actor.now()));

export const cancelCredit = (actor: Actor, id: string) =>
  act(actor, id, 'cancel', (trx, _, creditId) => withdrawPosting(trx, creditId, actor.user.id, actor.now()));

export async function assignReceipt(actor: Actor, id: string, driverId: string): Promise<PaymeReceipt> {
  await knownDriver(actor, driverId);
  return act(actor, id, 'assign', async (trx, receipt, creditId) => {
    // The failed credit can then never be retried, and is taken back should it still land.
    await withdrawPosting(trx, creditId, actor.user.id, actor.now());
    await creditTo(trx, receipt, driverId, actor.user.id, actor.now());
  });
}
