import { found, type ParsedOf, type ReplyOf } from '@crm/core/contract';
import { ABANDONED_AFTER_HOURS, type PlacedShift, type ReportRow, type reviewApi } from '@crm/core/reports';
import { bit, type Database } from '../../platform/database.ts';
import { paginate } from '../../platform/paging.ts';
import type { Actor } from '../../platform/route.ts';
import { filteredShifts, toShift, visibleShifts, type ShiftRow } from '../shifts/index.ts';
import { listedSummary } from './report.ts';

const HOUR_MS = 3_600_000;
const MAX_ABANDONED = 100;

/** Returns what gives a shift its branch's name and timezone. */
export async function branchPlacer(db: Database): Promise<(row: ShiftRow) => PlacedShift> {
  const rows = await db.selectFrom('branches').select(['id', 'name as branchName', 'timezone']).execute();
  const places = new Map(rows.map(({ id, ...place }) => [id, place]));
  return (row) => ({ ...toShift(row), ...found(places.get(row.branchId)) });
}

async function toReportRows(db: Database, rows: ShiftRow[]): Promise<ReportRow[]> {
  const place = await branchPlacer(db);
  const reportRows: ReportRow[] = [];
  for (const row of rows) {
    const { totals, flags } = await listedSummary(db, row);
    const { takings, countedCash, difference } = totals;
    reportRows.push({ ...place(row), takings, countedCash, difference, flags });
  }
  return reportRows;
}

export async function listReports(actor: Actor, query: ParsedOf<typeof reviewApi.list>['query']) {
  const { items, nextCursor } = await visibleShifts(actor, query);
  return { items: await toReportRows(actor.db, items), nextCursor };
}

export async function inbox(
  { db, now }: Actor,
  query: ParsedOf<typeof reviewApi.inbox>['query'],
): Promise<ReplyOf<typeof reviewApi.inbox>> {
  const waiting = filteredShifts(db, query).where('status', '=', 'submitted');
  const chosen = query.flagged === undefined ? waiting : waiting.where('flagged', '=', bit(query.flagged));
  const { items, nextCursor } = await paginate(chosen, query, {
    by: ['flagged', 'openedAt', 'shifts.id'],
    descending: true,
    item: (row) => row,
  });
  const counts = await waiting
    .clearSelect()
    .select((eb) => [
      eb.fn.countAll<number>().as('waiting'),
      eb.fn.countAll<number>().filterWhere('flagged', '=', 0).as('unflagged'),
    ])
    .executeTakeFirstOrThrow();
  const abandoned = await filteredShifts(db, query)
    .where('status', '=', 'open')
    .where('openedAt', '<', new Date(now().getTime() - ABANDONED_AFTER_HOURS * HOUR_MS).toISOString())
    // With `flagged` first the status index serves the order, and SQLite does not walk every shift by time.
    .orderBy('flagged')
    .orderBy('openedAt')
    .limit(MAX_ABANDONED)
    .execute();

  return {
    items: await toReportRows(db, items),
    nextCursor,
    ...counts,
    abandoned: abandoned.map(await branchPlacer(db)),
  };
}
