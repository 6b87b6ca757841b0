import { catalogApi, stockLevel } from '@crm/core/catalog';
import { found } from '@crm/core/contract';
import type { Feature } from '../../platform/context.ts';
import { paginate } from '../../platform/paging.ts';
import { parseInput, route } from '../../platform/route.ts';
import { checkBranch, feedCursor, readFeedCursor, repeatOf, visibleBranch } from '../branches/index.ts';
import { createProduct, findProduct, lockProduct, updateProduct } from './products.ts';
import { shiftStock, stockMoveRow } from './stock.ts';
import { changedAfter, toFeedRow, toProduct } from './store.ts';
import { transferRoutes } from './transfer/routes.ts';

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

        const stock = parseInput(stockLevel, kind === 'receive' ? row.stock + qty : qty);
        const move = stockMoveRow(call, row, { id, kind, reason, stock });
        await trx.insertInto('stock_moves').values(move).execute();
        await shiftStock(trx, branch.seq, [[row.id, move.change]]);
        return { ...move, userName: call.user.name };
      }),
    ),

    route(catalogApi.stockMoves, async ({ db, params, query }) => {
      found(await findProduct(db, params.id));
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
      const rows = await changedAfter(call.db, branch.id, from, FEED_PAGE);
      const cursor = feedCursor(branch, rows.at(-1) ?? from);
      return { rows: rows.map(toFeedRow), cursor, more: rows.length === FEED_PAGE, restart: from.restart };
    }),

    ...transferRoutes,
  ],
};
