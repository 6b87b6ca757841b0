import {
  barcodesOf,
  catalogErrors,
  claimedKeys,
  type Product,
  type ProductChange,
  type ProductInput,
} from '@crm/core/catalog';
import { commonErrors, found } from '@crm/core/contract';
import { randomUUID } from 'node:crypto';
import type { Database, Trx } from '../../platform/database.ts';
import type { Actor } from '../../platform/route.ts';
import { checkBranch, lockBranch, repeatOf, type BranchRow } from '../branches/index.ts';
import { notifyAdmins } from '../notifications/index.ts';
import { stockMoveRow } from './stock.ts';
import { toColumns, toProduct } from './store.ts';

export const findProduct = (db: Database, id: string) =>
  db.selectFrom('products').selectAll().where('id', '=', id).executeTakeFirst();

export async function lockProduct(trx: Trx, id: string) {
  const branch = found(await lockBranch(trx, found(await findProduct(trx, id)).branchId));
  return { branch, row: found(await findProduct(trx, id)) };
}

type Labelled = Pick<Product, 'id' | 'branchId' | 'barcodes' | 'archived'>;

async function firstTakenBarcode(trx: Trx, { id, branchId, barcodes }: Labelled) {
  for (const barcode of barcodes) {
    const holder = await trx
      .selectFrom('barcode_keys')
      .innerJoin('products', 'products.id', 'productId')
      .select('name')
      .where('barcode_keys.branchId', '=', branchId)
      .where('key', 'in', claimedKeys(barcode))
      .where('productId', '!=', id)
      .executeTakeFirst();
    if (holder) return { barcode, name: holder.name };
  }
  return undefined;
}

/** An archived product gives up its barcodes, so that its successor can take them. */
export const barcodeKeyRows = ({ id: productId, branchId, barcodes, archived }: Labelled) =>
  archived ? [] : [...new Set(barcodes.flatMap(claimedKeys))].map((key) => ({ productId, key, branchId }));

async function saveBarcodeKeys(trx: Trx, product: Labelled): Promise<void> {
  await trx.deleteFrom('barcode_keys').where('productId', '=', product.id).execute();
  const rows = barcodeKeyRows(product);
  if (rows.length > 0) await trx.insertInto('barcode_keys').values(rows).execute();
}

function cashierMayAdd({ cashiersAddProducts, cashiersAddedUntil }: BranchRow, createdAt: string | undefined): boolean {
  return !!cashiersAddProducts || (!!createdAt && !!cashiersAddedUntil && createdAt <= cashiersAddedUntil);
}

export function createProduct({ db, user, now }: Actor, input: ProductInput): Promise<Product> {
  const isAdmin = user.role === 'admin';
  return db.transaction().execute(async (trx) => {
    const branch = await lockBranch(trx, input.branchId);
    const stored = input.id && (await findProduct(trx, input.id));
    if (stored) return toProduct(repeatOf(user, { ...stored, userId: stored.createdBy }), user);
    checkBranch(user, input.branchId);
    if (!isAdmin && !cashierMayAdd(found(branch), input.createdAt)) throw commonErrors.forbidden();

    const product = {
      id: input.id ?? randomUUID(),
      branchId: input.branchId,
      name: input.name,
      article: input.article ?? '',
      barcodes: barcodesOf(input),
      group: input.group ?? null,
      unit: input.unit ?? 'piece',
      price: input.price,
      // Cost and stock are the admin's to set.
      cost: isAdmin ? input.cost : null,
      stock: isAdmin ? (input.stock ?? 0) : 0,
      pinned: isAdmin && !!input.pinned,
      archived: false,
    };
    const taken = await firstTakenBarcode(trx, product);
    if (taken && isAdmin && !input.atTill) throw catalogErrors.barcode_taken(taken);

    const row = toColumns(product, user.id, found(branch).seq);
    await trx.insertInto('products').values(row).execute();
    await saveBarcodeKeys(trx, product);
    if (taken) {
      const params = { name: product.name, other: taken.name };
      await notifyAdmins(trx, '', { type: 'barcode_shared', refId: product.id, params, at: now() });
    }
    return toProduct(row, user);
  });
}

export function updateProduct(actor: Actor, id: string, change: ProductChange): Promise<Product> {
  return actor.db.transaction().execute(async (trx) => {
    const { branch, row } = await lockProduct(trx, id);
    const before = toProduct(row, actor.user);
    // Queued sales count this product in the old unit, and would be off a thousandfold.
    if (change.unit && change.unit !== before.unit) throw catalogErrors.unit_fixed();

    // `barcode` alone stands for the first one, and leaves the others.
    const kept = before.barcodes.slice('barcode' in change ? 1 : 0);
    const barcodes = barcodesOf({ barcodes: kept, ...change });
    const product = {
      ...before,
      ...change,
      article: change.article === null ? '' : (change.article ?? before.article),
      barcodes,
    };
    // A barcode that is already shared, through the till, must not block other edits.
    const claimed = barcodes.filter((barcode) => before.archived || !before.barcodes.includes(barcode));
    const taken = !product.archived && (await firstTakenBarcode(trx, { ...product, barcodes: claimed }));
    if (taken) throw catalogErrors.barcode_taken(taken);

    const columns = toColumns(product, row.createdBy, branch.seq);
    await trx
      .updateTable('products')
      .set({ ...columns, id: undefined })
      .where('id', '=', id)
      .execute();
    await saveBarcodeKeys(trx, product);
    if (product.stock !== row.stock) {
      const move = stockMoveRow(actor, row, { kind: 'edit', stock: product.stock });
      await trx.insertInto('stock_moves').values(move).execute();
    }
    return toProduct(columns, actor.user);
  });
}
