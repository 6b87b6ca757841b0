import { sum, toMinor } from '@crm/core/money';
import { kpiAmount, type KpiElement, type KpiEntry, type KpiEntryInput } from '@crm/core/payroll';
import type { Totals } from '@crm/core/reports';
import type { Shift } from '@crm/core/shifts';
import { fromJsonOrNull, nextValue, type Database, type Trx } from '../../platform/database.ts';
import type { Actor } from '../../platform/route.ts';
import { checkUserExists, readElement, toElement } from './store.ts';

async function saveEntry(
  db: Database,
  element: KpiElement,
  { userId, date, value, amount = kpiAmount(element, value) }: Omit<KpiEntryInput, 'elementId'>,
  enteredBy: string | null,
): Promise<KpiEntry> {
  const entry = { userId, date, elementId: element.id, value, target: element.target, amount };
  const row = { ...entry, amount: toMinor(amount), enteredBy };
  await db
    .insertInto('kpi_entries')
    .values(row)
    .onConflict((conflict) => {
      const replace = conflict.columns(['userId', 'date', 'elementId']).doUpdateSet(row);
      // What an admin typed outranks what shifts give.
      return enteredBy ? replace : replace.where('kpi_entries.enteredBy', 'is', null);
    })
    .execute();
  return entry;
}

export async function enterKpi({ db, user }: Actor, input: KpiEntryInput): Promise<KpiEntry> {
  await checkUserExists(db, input.userId);
  return saveEntry(db, await readElement(db, input.elementId), input, user.id);
}

/** Works out the day's entries from all of the user's approved shifts. Call it in the transaction of an approval. */
export async function creditApprovedShifts(trx: Trx, { userId, businessDay }: Shift): Promise<void> {
  const elements = await trx
    .selectFrom('kpi_elements')
    .selectAll()
    .where('archived', '=', 0)
    .where('source', '!=', 'manual')
    .execute();
  if (elements.length === 0) return;

  // Her shifts in two branches may be approved at once, under two different branch locks.
  await nextValue(trx, 'kpi');
  const shifts = await trx
    .selectFrom('shifts')
    .select('approvedTotals')
    .where((eb) => eb.and({ userId, businessDay }))
    .execute();
  const approved = shifts.flatMap(({ approvedTotals }) => fromJsonOrNull<Totals>(approvedTotals) ?? []);
  const netSales = Number(sum(approved.map(({ takings }) => takings)));
  const receipts = approved.reduce((count, { salesCount }) => count + salesCount, 0);

  for (const element of elements.map(toElement)) {
    const value = element.source === 'net_sales' ? netSales : receipts;
    await saveEntry(trx, element, { userId, date: businessDay, value }, null);
  }
}
