import { branchesApi, DEFAULT_SETTINGS, type Branch } from '@crm/core/branches';
import { found } from '@crm/core/contract';
import { toMinorOrNull } from '@crm/core/money';
import { randomUUID } from 'node:crypto';
import type { Feature } from '../../platform/context.ts';
import { bit } from '../../platform/database.ts';
import { paginate } from '../../platform/paging.ts';
import { route } from '../../platform/route.ts';
import { readBranch } from './access.ts';
import { lockBranch, newEpoch } from './changes.ts';
import { toBranch } from './store.ts';

const toColumns = (branch: Branch) => ({
  ...branch,
  countRequired: bit(branch.countRequired),
  blindCount: bit(branch.blindCount),
  roundingStep: toMinorOrNull(branch.roundingStep),
  cashiersAddProducts: bit(branch.cashiersAddProducts),
});

export const branches: Feature = {
  routes: [
    route(branchesApi.list, ({ db, user, query }) => {
      const all = db.selectFrom('branches').selectAll();
      // PostgreSQL refuses an empty list.
      const visible = user.role === 'admin' ? all : all.where('id', 'in', ['', ...user.branchIds]);
      return paginate(visible, query, { by: ['name', 'id'], item: toBranch });
    }),

    route(branchesApi.create, async ({ db, body }) => {
      const branch = { id: randomUUID(), ...DEFAULT_SETTINGS, ...body };
      await db
        .insertInto('branches')
        .values({ ...toColumns(branch), epoch: newEpoch(), seq: 0 })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .execute();
      return toBranch(await readBranch(db, branch.id));
    }),

    route(branchesApi.update, ({ db, now, params, body }) =>
      db.transaction().execute(async (trx) => {
        const row = found(await lockBranch(trx, params.id));
        const branch = { ...toBranch(row), ...body };
        const cashiersAddedUntil = row.cashiersAddProducts ? now().toISOString() : row.cashiersAddedUntil;
        await trx
          .updateTable('branches')
          .set({ ...toColumns(branch), id: undefined, cashiersAddedUntil })
          .where('id', '=', row.id)
          .execute();
        return branch;
      }),
    ),
  ],
};
