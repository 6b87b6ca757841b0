import { found } from '@crm/core/contract';
import { toMinor } from '@crm/core/money';
import { salesApi } from '@crm/core/sales';
import { addDays, dayIn } from '@crm/core/time';
import type { Feature } from '../../platform/context.ts';
import { paginate } from '../../platform/paging.ts';
import { route } from '../../platform/route.ts';
import { checkBranch, visibleBranch } from '../branches/index.ts';
import { addRecord, toRecordColumns, visibleShift, voidRecord } from '../shifts/index.ts';
import { recordReturn, voidableReturn } from './returns.ts';
import { recordSale, voidableSale } from './service.ts';
import { findRemoval, findSale, returnsOf, toSale } from './store.ts';

const BEST_SELLERS = { days: 28, count: 60 };

export const sales: Feature = {
  routes: [
    route(salesApi.create, (call) => recordSale(call, call.body)),
    route(salesApi.void, (call) => voidRecord(call, call.params.id, call.body, voidableSale)),
    route(salesApi.createReturn, (call) => recordReturn(call, call.body)),
    route(salesApi.voidReturn, (call) => voidRecord(call, call.params.id, call.body, voidableReturn)),

    route(salesApi.noteRemoval, (call) =>
      addRecord(call, call.body, findRemoval, async ({ trx, branch }, base) => {
        const { kind, name, amount } = call.body;
        await trx
          .insertInto('cart_removals')
          .values({ ...toRecordColumns(base, branch.seq), kind, name, amount: toMinor(amount) })
          .execute();
        return { ...base, kind, name, amount };
      }),
    ),

    route(salesApi.list, async (call) => {
      const shift = await visibleShift(call, call.query.shiftId);
      const inShift = call.db.selectFrom('sales').selectAll().where('shiftId', '=', shift.id);
      return paginate(inShift, call.query, { by: ['createdAt', 'id'], descending: true, item: toSale });
    }),

    route(salesApi.find, ({ db, user, query }) => {
      checkBranch(user, query.branchId);
      const numbered = db
        .selectFrom('sales')
        .selectAll()
        .where('branchId', '=', query.branchId)
        .where('number', '=', query.number);
      return paginate(numbered, query, { by: ['createdAt', 'id'], descending: true, item: toSale });
    }),

    // Any cashier of the branch may read a sale, because any of them may have to take it back.
    route(salesApi.read, async ({ db, user, params }) => {
      const sale = found(await findSale(db, params.id));
      checkBranch(user, sale.branchId);
      return { ...sale, returns: await returnsOf(db, sale.id) };
    }),

    route(salesApi.bestSellers, async (call) => {
      const branch = await visibleBranch(call, call.query.branchId);
      const rows = await call.db
        .selectFrom('product_days')
        .select('productId')
        .where('branchId', '=', branch.id)
        .where('day', '>=', addDays(dayIn(call.now(), branch.timezone), -BEST_SELLERS.days))
        .groupBy('productId')
        .having((eb) => eb.fn.sum('lines'), '>', 0)
        .orderBy((eb) => eb.fn.sum('lines'), 'desc')
        .orderBy('productId')
        .limit(BEST_SELLERS.count)
        .execute();
      return { productIds: rows.map((row) => row.productId) };
    }),
  ],
};
