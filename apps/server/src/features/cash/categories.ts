import { cashErrors, cashField, type CashCategory, type CashKind, type CategoryFields } from '@crm/core/cash';
import { commonErrors, found } from '@crm/core/contract';
import { randomUUID } from 'node:crypto';
import { bit, fromJson, type Bit, type Database } from '../../platform/database.ts';
import type { Actor } from '../../platform/route.ts';
import { checkBranch, lockBranch } from '../branches/index.ts';

interface CategoryRow {
  id: string;
  branchId: string;
  kind: CashKind;
  name: string;
  icon: string | null;
  order: number;
  fields: string;
  requiredFields: string;
  tariffs: string;
  templates: string;
  isTransfer: Bit;
  /** It has had the driver field at some time, so a queued entry may name a driver. */
  everFleet: Bit;
  archived: Bit;
  uses: number;
}

declare module '../../platform/database.ts' {
  interface Tables {
    cash_categories: CategoryRow;
  }
}

export function toCategory({ everFleet, ...row }: CategoryRow): CashCategory {
  return {
    ...row,
    fields: fromJson(row.fields),
    requiredFields: fromJson(row.requiredFields),
    tariffs: fromJson(row.tariffs),
    templates: fromJson(row.templates),
    isTransfer: !!row.isTransfer,
    archived: !!row.archived,
  };
}

function toRow(category: CashCategory, wasFleet: boolean): CategoryRow {
  const fields = cashField.options.filter((field) => field === 'amount' || category.fields.includes(field));
  return {
    ...category,
    fields: JSON.stringify(fields),
    requiredFields: JSON.stringify(fields.filter((field) => category.requiredFields.includes(field))),
    tariffs: JSON.stringify([...new Set(category.tariffs)]),
    templates: JSON.stringify([...new Set(category.templates)]),
    isTransfer: bit(category.isTransfer),
    everFleet: bit(wasFleet || fields.includes('driver')),
    archived: bit(category.archived),
  };
}

export const selectCategories = (db: Database, branchId: string) =>
  db.selectFrom('cash_categories').selectAll().where('branchId', '=', branchId);

export async function categoriesIn(db: Database, branchId: string): Promise<CashCategory[]> {
  return (await selectCategories(db, branchId).orderBy('order').orderBy('name').execute()).map(toCategory);
}

const findRow = (db: Database, id: string) =>
  db.selectFrom('cash_categories').selectAll().where('id', '=', id).executeTakeFirst();

export async function checkFleetCategory({ db, user }: Actor, id: string): Promise<void> {
  const category = toCategory(found(await findRow(db, id)));
  checkBranch(user, category.branchId);
  if (!category.fields.includes('driver')) throw cashErrors.not_a_fleet_category();
}

const DEFAULTS = { icon: null, order: 0, requiredFields: [], tariffs: [], isTransfer: false, archived: false, uses: 0 };

export function createCategory(
  db: Database,
  input: CategoryFields & { id?: string; branchId: string },
): Promise<CashCategory> {
  return db.transaction().execute(async (trx) => {
    found(await lockBranch(trx, input.branchId));
    const stored = input.id && (await findRow(trx, input.id));
    if (stored && stored.branchId !== input.branchId) throw commonErrors.id_taken();
    if (stored) return toCategory(stored);
    const row = toRow({ id: randomUUID(), ...DEFAULTS, ...input }, false);
    await trx.insertInto('cash_categories').values(row).execute();
    return toCategory(row);
  });
}

export function updateCategory(
  db: Database,
  id: string,
  change: Partial<CategoryFields & { archived: boolean }>,
): Promise<CashCategory> {
  return db.transaction().execute(async (trx) => {
    await lockBranch(trx, found(await findRow(trx, id)).branchId);
    const before = found(await findRow(trx, id));
    const row = toRow({ ...toCategory(before), ...change }, !!before.everFleet);
    await trx
      .updateTable('cash_categories')
      .set({ ...row, id: undefined })
      .where('id', '=', id)
      .execute();
    return toCategory(row);
  });
}
