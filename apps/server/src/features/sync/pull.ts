import type { ReplyOf } from '@crm/core/contract';
import type { syncApi } from '@crm/core/sync';
import type { Actor } from '../../platform/route.ts';
import { feedCursor, readFeedCursor, toBranch, visibleBranch } from '../branches/index.ts';
import { categoriesIn } from '../cash/index.ts';
import { paymentsOf, toDebtRecord } from '../debts/index.ts';
import { failedIn, recordsIn } from '../reports/index.ts';
import { lastCountIn, selectShifts, toShift } from '../shifts/index.ts';

const DEBTS_A_PAGE = 2000;

export async function pullChanges(
  actor: Actor,
  branchId: string,
  cursor: string | undefined,
): Promise<ReplyOf<typeof syncApi.pull>> {
  const { db, user, now } = actor;
  // Read first: whatever is written while the rest is read has a higher `seq`, and comes again next time.
  const branch = await visibleBranch(actor, branchId);
  const from = readFeedCursor(branch, cursor);

  const shifts = await selectShifts(db)
    .where('userId', '=', user.id)
    .where('status', 'in', ['open', 'submitted', 'rejected'])
    .where((eb) => eb('branchId', '=', branchId).or('status', '=', 'open'))
    .execute();
  const shiftIds = shifts.filter((shift) => shift.branchId === branchId).map((shift) => shift.id);

  // A write changes one debt at most, so a page can end at any debt's `seq`.
  const debts = await db
    .selectFrom('debts')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('seq', '>', from.seq)
    .where('seq', '<=', branch.seq)
    .orderBy('seq')
    .limit(DEBTS_A_PAGE)
    .execute();
  const pageEnd = debts[DEBTS_A_PAGE - 1]?.seq;
  const own = await recordsIn(db, shiftIds, from.seq);

  return {
    setup: {
      user,
      branch: toBranch(branch),
      categories: await categoriesIn(db, branchId),
      lastCount: await lastCountIn(db, branchId),
      shifts: shifts.map(toShift),
      failed: await failedIn(db, shiftIds),
    },
    records: {
      ...own,
      debts: [...own.debts, ...debts.map(toDebtRecord)],
      debtPayments: [...own.debtPayments, ...(await paymentsOf(db, ...debts.map((debt) => debt.id)))],
    },
    cursor: feedCursor(branch, { seq: pageEnd ?? branch.seq, id: '' }),
    more: pageEnd !== undefined,
    restart: from.restart,
    serverTime: now().toISOString(),
  };
}
