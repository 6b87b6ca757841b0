import { found } from '@crm/core/contract';
import { fromMinor } from '@crm/core/money';
import type { Context } from '../../platform/context.ts';
import { ParkError } from '../../providers/yandex-fleet/index.ts';
import { timeFromNow, type Park } from './park.ts';
import { changePosting, findPosting, savePosting, type PostingOwners, type PostingRow } from './postings.ts';

type Change = Partial<PostingRow>;
type Progress = Awaited<ReturnType<Park['client']['progress']>>;

const MAX_SENDS = 4;
const MAX_DOUBLINGS = 6;
const DAY_MS = 86_400_000;
const LABELS = { cash: 'Cash desk', quick: 'Quick operation', payme: 'Payme' };

const settled = (status: PostingRow['status'], error: string | null = null): Change => ({
  status,
  error,
  doubtUntil: null,
  dueAt: null,
});

/** The id is what a posting is recognised by in the statement. The park takes 256 characters. */
function describe({ id, source, reverses, comment }: PostingRow): string {
  const words = [reverses && 'Reversal', LABELS[source], comment].filter(Boolean).join(': ');
  return `${words.slice(0, 200).replace(/[\ud800-\udbff]$/, '')} [${id}]`;
}

/** The steps of one posting, as it stood before this turn. Each makes its calls and says what to store. */
function stepsFor(context: Context, { client, pauseMs, settleMs }: Park, row: PostingRow) {
  const later = (change: Change): Change => ({
    waits: row.waits + 1,
    dueAt: timeFromNow(context, 2 * pauseMs * 2 ** Math.min(row.waits, MAX_DOUBLINGS)),
    ...change,
  });

  function follow({ id, status, status_description }: Progress): Change {
    if (status === 'success') return settled('done');
    if (status === 'fail') return settled('failed', status_description || 'The park failed the transaction');
    const providerId = id || row.providerId;
    return later({ step: providerId ? 'poll' : 'look', providerId, error: null });
  }

  async function isInStatement(): Promise<boolean> {
    // A day each way allows for the two clocks.
    const span = { from: new Date(Date.parse(row.createdAt) - DAY_MS).toISOString(), to: timeFromNow(context, DAY_MS) };
    let cursor = '';
    do {
      const page = await client.transactions(row.driverId, { span, limit: 1000, cursor });
      if (page.transactions.some(({ description }) => description.endsWith(`[${row.id}]`))) return true;
      cursor = page.cursor;
    } while (cursor);
    return false;
  }

  async function send(): Promise<Change> {
    try {
      return follow(await client.sendMoney(row.driverId, fromMinor(row.amount), describe(row), row.token));
    } catch (error) {
      if (!(error instanceof ParkError)) throw error;
      const { doubtUntil, sends } = row;
      if (error.isThrottled) return later({ step: 'send', doubtUntil, sends, error: error.message });
      if (!error.isRefusal) return later({ error: error.message, doubtUntil: timeFromNow(context, settleMs) });
      // A refusal may only mean that the token has been used, so it proves nothing about an earlier call.
      if (doubtUntil) return later({ error: error.message, doubtUntil, sends: MAX_SENDS });
      if (error.status === 409) return later({ error: error.message, sends: MAX_SENDS });
      return settled('failed', error.message);
    }
  }

  async function poll(): Promise<Change> {
    try {
      return follow(await client.progress(row.driverId, found(row.providerId)));
    } catch (error) {
      if (error instanceof ParkError && error.isRefusal) return later({ step: 'look', error: error.message });
      throw error;
    }
  }

  async function look(): Promise<Change> {
    const askedAt = context.now().toISOString();
    if (await isInStatement()) return settled('done');
    if (row.status === 'pending' && row.sends < MAX_SENDS) return { step: 'send', dueAt: askedAt };
    const error = row.error ?? 'The park did not confirm the transaction';
    // It shows as failed, but is watched for as long as it could still land.
    return row.doubtUntil && row.doubtUntil > askedAt ? later({ status: 'failed', error }) : settled('failed', error);
  }

  return async (): Promise<Change> => {
    try {
      return await { send, poll, look }[row.step]();
    } catch (error) {
      if (!(error instanceof ParkError)) throw error;
      if (error.isRefusal && !row.doubtUntil) return settled('failed', error.message);
      return later(row.status === 'failed' ? {} : { error: error.message });
    }
  };
}

/** A reversal of what never landed, or a posting that was withdrawn before it could. */
async function isNeedless({ db }: Context, row: PostingRow): Promise<boolean> {
  if (row.reverses) return (await findPosting(db, 'id', row.reverses))?.status !== 'done';
  return row.step === 'send' && !row.doubtUntil && !!(await findPosting(db, 'reverses', row.id));
}

function nextDue({ db, now }: Context) {
  return db
    .selectFrom('fleet_postings as posting')
    .leftJoin('fleet_postings as original', 'original.id', 'posting.reverses')
    .selectAll('posting')
    .where('posting.dueAt', '<=', now().toISOString())
    .where('original.dueAt', 'is', null)
    .orderBy('posting.dueAt')
    .limit(1)
    .executeTakeFirst();
}

/** Takes the most overdue posting one step on. Returns whether there was one. */
export async function deliverNext(context: Context, park: Park, owners: PostingOwners): Promise<boolean> {
  const row = await nextDue(context);
  if (!row) return false;
  // One that has lain untouched for long may come from a restored backup, and have been sent since it was taken.
  if (row.turn === 0 && row.createdAt < timeFromNow(context, -park.settleMs)) row.step = 'look';
  const needless = await isNeedless(context, row);

  // Stored before the call, so that if this process dies, whoever comes next looks before sending.
  const asIfUnanswered: Change = {
    step: 'look',
    sends: row.sends + 1,
    doubtUntil: timeFromNow(context, park.settleMs),
  };
  const taken = await savePosting(context.db, row, {
    ...(row.step === 'send' && !needless && asIfUnanswered),
    // Long enough for a wait in line and a call.
    dueAt: timeFromNow(context, 2 * park.timeoutMs + park.pauseMs),
  });
  if (!taken) return true;

  const change = needless ? settled('dropped') : await stepsFor(context, park, row)();
  await changePosting(context.db, owners, row, async (trx) => {
    const saved = await savePosting(trx, taken, change);
    if (saved?.status === 'failed') context.log.warn({ postingId: row.id, reason: saved.error }, 'posting failed');
    if (saved?.status !== 'done') return;
    await trx.updateTable('fleet_drivers').set({ stale: 1 }).where('id', '=', row.driverId).execute();
  });
  return true;
}
