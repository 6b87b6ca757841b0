import { cashApi } from '@crm/core/cash';
import { fleetApi } from '@crm/core/fleet';
import type { Feature } from '../../platform/context.ts';
import { paginate } from '../../platform/paging.ts';
import { route } from '../../platform/route.ts';
import { visibleBranch } from '../branches/index.ts';
import { lookUpDrivers } from '../fleet/index.ts';
import { visibleShift, voidRecord } from '../shifts/index.ts';
import { checkFleetCategory, createCategory, selectCategories, toCategory, updateCategory } from './categories.ts';
import { recordOperation, retryOperation, toCashOperation, voidableOperation } from './operations.ts';

export const cash: Feature = {
  routes: [
    route(cashApi.categories, async (call) => {
      const branch = await visibleBranch(call, call.query.branchId);
      return paginate(selectCategories(call.db, branch.id), call.query, {
        by: ['order', 'name', 'id'],
        item: toCategory,
      });
    }),
    route(cashApi.createCategory, ({ db, body }) => createCategory(db, body)),
    route(cashApi.updateCategory, ({ db, params, body }) => updateCategory(db, params.id, body)),

    route(cashApi.create, (call) => recordOperation(call, call.body)),
    route(cashApi.void, (call) => voidRecord(call, call.params.id, call.body, voidableOperation)),
    route(cashApi.retry, (call) => retryOperation(call, call.params.id)),
    route(fleetApi.lookup, async (call) => {
      await checkFleetCategory(call, call.query.categoryId);
      return lookUpDrivers(call.db, call.query);
    }),
    route(cashApi.list, async (call) => {
      const shift = await visibleShift(call, call.query.shiftId);
      const entries = call.db.selectFrom('cash_operations').selectAll().where('shiftId', '=', shift.id);
      return paginate(entries, call.query, { by: ['createdAt', 'id'], descending: true, item: toCashOperation });
    }),
  ],
};
