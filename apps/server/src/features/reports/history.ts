import { fromMinorOrNull, toMinorOrNull } from '@crm/core/money';
import type { ShiftEvent } from '@crm/core/reports';
import { fromJsonOrNull, type Database } from '../../platform/database.ts';
import type { ShiftWrite } from '../shifts/index.ts';

type EventFields = Omit<ShiftEvent, 'userName'>;

declare module '../../platform/database.ts' {
  interface Tables {
    shift_events: Omit<EventFields, 'countedCash' | 'totals'> & {
      shiftId: string;
      seq: number;
      countedCash: number | null;
      totals: string | null;
    };
  }
}

export const findEvent = (db: Database, id: string) =>
  db.selectFrom('shift_events').select(['userId', 'shiftId']).where('id', '=', id).executeTakeFirst();

export async function addEvent({ trx, branch, shift }: ShiftWrite, event: EventFields): Promise<void> {
  const { countedCash, totals } = event;
  await trx
    .insertInto('shift_events')
    .values({
      ...event,
      shiftId: shift.id,
      seq: branch.seq,
      countedCash: toMinorOrNull(countedCash),
      totals: totals && JSON.stringify(totals),
    })
    .execute();
}

export async function historyOf(db: Database, id: string): Promise<ShiftEvent[]> {
  const rows = await db
    .selectFrom('shift_events')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('shift_events')
    .select('users.name as userName')
    .where('shiftId', '=', id)
    .orderBy('seq')
    .execute();
  return rows.map(({ shiftId, seq, ...row }) => ({
    ...row,
    countedCash: fromMinorOrNull(row.countedCash),
    totals: fromJsonOrNull(row.totals),
  }));
}
