import { catalogApi } from '@crm/core/catalog';
import { found } from '@crm/core/contract';
import type { Feature } from '../../platform/context.ts';
import { paginate } from '../../platform/paging.ts';
import { route } from '../../platform/route.ts';
import { checkBranch, feedCursor, readFeedCursor, repeatOf, visibleBranch } from '../branches/index.ts';
import { createProduct, findProduct, lockProduct, updateProduct } from './products.ts';
import { logStockMove, shiftStock } from './stock.ts';
import { toFeedRow, toProduct } from './store.ts';

/** A page is stored by the phone as one value, which Android caps at about 2 MB. */
const FEED_PAGE = 2000;

export const catalog: Feature = {
  routes: [
    route(catalogApi.list, async (call) => {
      const branch = await visibleBranch(call, call.query.branchId);
      const products = call.db.selectFrom('products').selectAll().where('branchId', '=', branch.id);
      return paginate(products, call.query, { by: ['name', 'id'], item: (row) => toProduct(row, call.user) });
    }),

    route(catalogApi.read, async ({ db, user, params }) => {
      const row = found(await findProduct(db, params.id));
      checkBranch(user, row.branchId);
      return toProduct(row, user);
    }),

    route(catalogApi.create, (call) => createProduct(call, call.body)),
    route(catalogApi.update, (call) => updateProduct(call, call.params.id, call.body)),

    route(catalogApi.moveStock, (call) =>
      call.db.transaction().execute(async (trx) => {
        const { id, kind, qty, reason } = call.body;
        const { branch, row } = await lockProduct(trx, call.params.id);
        const stored = await trx.selectFrom('stock_moves').selectAll().where('id', '=', id).executeTakeFirst();
        if (stored) return { ...repeatOf(call.user, stored), userName: call.user.name };

        const move = await logStockMove(trx, call, row, {
          id,
          reason,
          stock: kind === 'receive' ? row.stock + qty : qty,
        });
        await shiftStock(trx, branch.seq, [[row.id, move.change]]);
        return { ...move, userName: call.user.name };
      }),
    ),

    route(catalogApi.stockMoves, ({ db, params, query }) => {
      const moves = db
        .selectFrom('stock_moves')
        .innerJoin('users', 'users.id', 'userId')
        .selectAll('stock_moves')
        .select('users.name as userName')
        .where('productId', '=', params.id);
      return paginate(moves, query, { by: ['createdAt', 'stock_moves.id'], descending: true, item: (row) => row });
    }),

    route(catalogApi.changes, async (call) => {
      const branch = await visibleBranch(call, call.query.branchId);
      const from = readFeedCursor(branch, call.query.cursor);
      const rows = await call.db
        .selectFrom('products')
        .selectAll()
        .where('branchId', '=', branch.id)
        .where((eb) => eb(eb.refTuple('seq', 'id'), '>', eb.tuple(from.seq, from.id)))
        .orderBy('seq')
        .orderBy('id')
        .limit(FEED_PAGE)
        .execute();
      const cursor = feedCursor(branch, rows.at(-1) ?? from);
      return { rows: rows.map(toFeedRow), cursor, more: rows.length === FEED_PAGE, restart: from.restart };
    }),
  ],
};
