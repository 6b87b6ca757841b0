import { found } from '@crm/core/contract';
import type { ParkPeriod } from '@crm/core/fleet';
import { fromMinor, sum } from '@crm/core/money';
import { RECEIPT_STATE, type CreditStatus, type PaymeAnalytics, type PaymeReceipt } from '@crm/core/payme';
import { addDays, startOfDay } from '@crm/core/time';
import { sql } from 'kysely';
import type { Bit, Database } from '../../platform/database.ts';

/** Times are Unix milliseconds and 0 until they happen, as Payme has them. Its tiyin are our minor units. */
export interface ReceiptRow {
  id: string;
  registerId: string;
  transactionId: string;
  accountField: string;
  account: string;
  amount: number;
  state: number;
  reason: number | null;
  isTest: Bit;
  /** When Payme created it. */
  time: number;
  createTime: number;
  performTime: number;
  cancelTime: number;
  performFiscal: string | null;
  cancelFiscal: string | null;
  driverId: string;
  /** The posting of its latest credit. */
  creditId: string | null;
  creditStatus: CreditStatus;
  creditPending: Bit;
  creditError: string | null;
}

declare module '../../platform/database.ts' {
  interface Tables {
    payme_receipts: ReceiptRow;
  }
}

export const selectReceipts = (db: Database) =>
  db
    .selectFrom('payme_receipts as receipt')
    .innerJoin('payme_registers as register', 'register.id', 'receipt.registerId')
    .leftJoin('fleet_drivers as driver', 'driver.id', 'receipt.driverId')
    .selectAll('receipt')
    .select(['register.name as registerName', 'driver.name as driverName']);

export const findReceipt = (db: Database, id: string) =>
  selectReceipts(db).where('receipt.id', '=', id).executeTakeFirst();

export const readReceipt = async (db: Database, id: string) => toReceipt(found(await findReceipt(db, id)));

export const saveReceipt = (db: Database, id: string, change: Partial<ReceiptRow>) =>
  db.updateTable('payme_receipts').set(change).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

const timeOrNull = (ms: number) => (ms ? new Date(ms).toISOString() : null);

export function toReceipt(row: ReceiptRow & { registerName: string; driverName: string | null }): PaymeReceipt {
  const { id, registerId, registerName, account, state, driverId, driverName, creditStatus, creditError } = row;
  return {
    id,
    registerId,
    registerName,
    account,
    amount: fromMinor(row.amount),
    state,
    isTest: !!row.isTest,
    createTime: new Date(row.createTime).toISOString(),
    performTime: timeOrNull(row.performTime),
    cancelTime: timeOrNull(row.cancelTime),
    driverId,
    driverName,
    creditStatus,
    creditPending: !!row.creditPending,
    creditError,
  };
}

const TOP_DRIVERS = 10;

/** Money that came in and stayed: refunds and test payments are left out. */
export async function analyse(db: Database, { from, to, timezone }: ParkPeriod): Promise<PaymeAnalytics> {
  const startOf = (day: string) => Date.parse(startOfDay(day, timezone));
  const paidIn = (first: string, last: string) =>
    db
      .selectFrom('payme_receipts')
      .select([sql<number>`coalesce(sum(amount), 0)`.as('minor'), sql<number>`count(*)`.as('count')])
      .where((eb) => eb.and({ state: RECEIPT_STATE.paid, isTest: 0 }))
      .where('performTime', '>=', startOf(first))
      .where('performTime', '<', startOf(addDays(last, 1)));

  const days = [];
  let count = 0;
  for (let date = from; date <= to; date = addDays(date, 1)) {
    const paid = await paidIn(date, date).executeTakeFirstOrThrow();
    days.push({ date, amount: fromMinor(paid.minor) });
    count += paid.count;
  }
  const top = await paidIn(from, to)
    .leftJoin('fleet_drivers', 'fleet_drivers.id', 'payme_receipts.driverId')
    .select(['driverId', 'name'])
    .groupBy(['driverId', 'name'])
    .orderBy('minor', 'desc')
    .orderBy('driverId')
    .limit(TOP_DRIVERS)
    .execute();
  const topDrivers = top.map(({ minor, ...driver }) => ({ ...driver, amount: fromMinor(minor) }));
  return { total: sum(days.map(({ amount }) => amount)), count, days, topDrivers };
}
