import { found } from '@crm/core/contract';
import { CLOSED_RANK, debtsApi, paidBy, withBalance, type DebtRecord } from '@crm/core/debts';
import { dayIn } from '@crm/core/time';
import type { Context, Feature } from '../../platform/context.ts';
import { paginate } from '../../platform/paging.ts';
import { route } from '../../platform/route.ts';
import { checkBranch, readBranch, visibleBranch } from '../branches/index.ts';
import { addRecord, voidRecord } from '../shifts/index.ts';
import { insertDebt, payDebt, voidableDebt, voidablePayment } from './service.ts';
import { findDebt, paymentsOf, toDebt } from './store.ts';

async function withHistory({ db, now }: Context, debt: DebtRecord) {
  const { timezone } = await readBranch(db, debt.branchId);
  const payments = await paymentsOf(db, debt.id);
  return { ...withBalance(debt, paidBy(payments), dayIn(now(), timezone)), payments };
}

export const debts: Feature = {
  routes: [
    route(debtsApi.create, async (call) =>
      withHistory(
        call,
        await addRecord(call, call.body, findDebt, (write, base) => insertDebt(write, base, call.body)),
      ),
    ),

    route(debtsApi.list, async (call) => {
      const { branchId, overdue } = call.query;
      const today = dayIn(call.now(), (await visibleBranch(call, branchId)).timezone);
      const all = call.db.selectFrom('debts').selectAll().where('branchId', '=', branchId);
      const chosen = overdue ? all.where('rank', '<', CLOSED_RANK).where('dueDate', '<', today) : all;
      return paginate(chosen, call.query, { by: ['rank', 'dueDate', 'id'], item: (row) => toDebt(row, today) });
    }),

    route(debtsApi.read, async (call) => {
      const debt = found(await findDebt(call.db, call.params.id));
      checkBranch(call.user, debt.branchId);
      return withHistory(call, debt);
    }),

    route(debtsApi.pay, (call) => payDebt(call, call.params.id, call.body)),
    route(debtsApi.void, async (call) =>
      withHistory(call, await voidRecord(call, call.params.id, call.body, voidableDebt)),
    ),
    route(debtsApi.voidPayment, (call) => voidRecord(call, call.params.id, call.body, voidablePayment)),
  ],
};
