import type { Page, PageQuery } from '@crm/core/contract';
import { sum, ZERO } from '@crm/core/money';
import type { BranchToday, Totals } from '@crm/core/reports';
import { dayIn } from '@crm/core/time';
import { paginate } from '../../platform/paging.ts';
import type { Actor } from '../../platform/route.ts';
import { filteredShifts, selectShifts, type ShiftRow } from '../shifts/index.ts';
import { listedSummary } from './report.ts';

export async function todayByBranch({ db, now }: Actor, query: PageQuery): Promise<Page<BranchToday>> {
  const branches = await paginate(db.selectFrom('branches').select(['id', 'name', 'timezone']), query, {
    by: ['name', 'id'],
    item: ({ id, name, timezone }) => ({ branchId: id, name, day: dayIn(now(), timezone) }),
  });
  const open = await selectShifts(db).where('status', '=', 'open').execute();
  const waiting = await db
    .selectFrom('shifts')
    .select((eb) => ['branchId', eb.fn.countAll<number>().as('count')])
    .where('status', '=', 'submitted')
    .groupBy('branchId')
    .execute();

  const known = new Map<string, Totals>();
  async function totalsOf(rows: ShiftRow[]): Promise<Totals[]> {
    for (const row of rows.filter(({ id }) => !known.has(id))) {
      const { totals, revised } = await listedSummary(db, row);
      known.set(row.id, revised ?? totals);
    }
    return rows.flatMap(({ id }) => known.get(id) ?? []);
  }

  async function cashIn(branchId: string, openHere: ShiftRow[]) {
    if (openHere.length > 0) return sum((await totalsOf(openHere)).map(({ expectedCash }) => expectedCash ?? ZERO));
    const [latest] = await totalsOf(
      await filteredShifts(db, { branchId }).orderBy('openedAt', 'desc').limit(1).execute(),
    );
    return latest?.countedCash ?? latest?.expectedCash ?? ZERO;
  }

  const items: BranchToday[] = [];
  for (const branch of branches.items) {
    const { branchId, day } = branch;
    const today = await filteredShifts(db, { branchId }).where('businessDay', '=', day).execute();
    const openHere = open.filter((row) => row.branchId === branchId);
    items.push({
      ...branch,
      takings: sum((await totalsOf(today)).map(({ takings }) => takings)),
      cashInDrawers: await cashIn(branchId, openHere),
      openShifts: openHere.length,
      waiting: waiting.find((row) => row.branchId === branchId)?.count ?? 0,
    });
  }
  return { items, nextCursor: branches.nextCursor };
}
