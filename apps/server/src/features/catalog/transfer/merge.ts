import {
  catalogErrors,
  claimedKeys,
  importErrors,
  MAX_BARCODES,
  type ImportResult,
  type Product,
} from '@crm/core/catalog';
import { found } from '@crm/core/contract';
import { readStock, type DecimalMark } from '@crm/core/money';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { fromJson, type Trx } from '../../../platform/database.ts';
import type { Actor } from '../../../platform/route.ts';
import { lockBranch, readBranch } from '../../branches/index.ts';
import { barcodeKeyRows } from '../products.ts';
import { stockMoveRow } from '../stock.ts';
import { catalogPages, toColumns, toProduct } from '../store.ts';
import { toRowError, type Delivery, type Incoming } from './incoming.ts';
import { Matcher, type Held } from './matcher.ts';

export interface MergeOptions {
  branchId: string;
  dryRun?: boolean;
  /** Set the stock of products that exist already. */
  setStock?: boolean;
  /** Leave products that exist already as they are. */
  addOnly?: boolean;
  importId?: string;
}

type Stored = Held['product'];
interface Change {
  before: Stored | undefined;
  after: Stored;
}

/** Three values a key, within both databases' limit on the values of one statement. */
const KEYS_A_STATEMENT = 5000;

const blankProduct = (id: string, branchId: string, row: Incoming): Stored => ({
  id,
  branchId,
  name: '',
  article: '',
  barcodes: [],
  group: null,
  unit: row.unit ?? 'piece',
  price: row.price,
  cost: null,
  stock: 0,
  pinned: false,
  archived: false,
});

/** A row adds to a product and overwrites it, but a blank cell never erases anything. */
function applyRow(product: Stored, row: Incoming, setStock: boolean, decimalMark: DecimalMark | undefined): Stored {
  if (row.unit && row.unit !== product.unit) throw catalogErrors.unit_fixed();
  const known = product.barcodes.flatMap(claimedKeys);
  const added = row.barcodes.filter(
    (barcode) => !known.length || !claimedKeys(barcode).some((key) => known.includes(key)),
  );
  const barcodes = [...product.barcodes, ...added];
  if (barcodes.length > MAX_BARCODES) throw importErrors.row_text_invalid({ text: added.join(', ') });
  return {
    ...product,
    name: row.name,
    article: row.article || product.article,
    barcodes,
    group: row.group || product.group,
    price: row.price,
    cost: row.cost ?? product.cost,
    stock: setStock && row.stock !== undefined ? readStock(row.stock, product.unit, decimalMark) : product.stock,
    pinned: row.pinned ?? product.pinned,
  };
}

async function saveChanges(trx: Trx, actor: Actor, seq: number, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const overwritten = ['name', 'article', 'barcodes', 'group', 'price', 'cost', 'stock', 'pinned', 'seq'] as const;
  await trx
    .insertInto('products')
    .values(changes.map(({ after }) => toColumns(after, actor.user.id, seq)))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => Object.fromEntries(overwritten.map((column) => [column, eb.ref(`excluded.${column}`)]))),
    )
    .execute();

  // A row only ever adds barcodes.
  const keys = changes.flatMap(({ before, after }) =>
    after.barcodes.length === before?.barcodes.length ? [] : barcodeKeyRows(after),
  );
  for (let start = 0; start < keys.length; start += KEYS_A_STATEMENT) {
    await trx
      .insertInto('barcode_keys')
      .values(keys.slice(start, start + KEYS_A_STATEMENT))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  const moves = changes.flatMap(({ before, after: { stock } }) =>
    before && before.stock !== stock ? stockMoveRow(actor, before, { kind: 'import', stock }) : [],
  );
  if (moves.length > 0) await trx.insertInto('stock_moves').values(moves).execute();
}

/**
 * Brings rows into a branch's catalog in short transactions, so that sales go on in between. Each
 * transaction first reads what others wrote since the last, so it matches against the true catalog:
 * two imports at once make no duplicates, and a sale's stock change is never overwritten.
 */
export async function mergeInto(actor: Actor, delivery: Delivery, options: MergeOptions) {
  const { db, user } = actor;
  const { branchId, importId } = options;
  const result: ImportResult = { created: 0, updated: 0, unchanged: 0, errors: [] };
  const sample = new Map<number, Product>();
  const failedRows = new Set<number>();
  const matcher = new Matcher(delivery);

  async function catchUp(source: typeof db, afterSeq: number) {
    for await (const page of catalogPages(source, branchId, afterSeq)) {
      for (const row of page) matcher.put(toProduct(row, user));
    }
  }

  function changeFor(row: Incoming, newId: string): Change | undefined {
    const before = matcher.find(row);
    const base = before ?? blankProduct(newId, branchId, row);
    const setStock = !before || !!options.setStock;
    const after = before && options.addOnly ? before : applyRow(base, row, setStock, delivery.decimalMark);
    const isSame = isDeepStrictEqual(before, after);
    matcher.put(before && isSame ? before : after, row.row);
    if (delivery.sampleRows.includes(row.row)) sample.set(row.row, { ...after, barcode: after.barcodes[0] ?? null });
    return isSame ? undefined : { before, after };
  }

  function plan(rows: Incoming[]): Change[] {
    // Ids that run in order keep a batch together in the indexes, so that it is written in far fewer pages.
    const idStem = randomUUID().slice(0, -3);
    return rows.flatMap((row, index) => {
      try {
        if (row.repeats && failedRows.has(row.repeats)) throw importErrors.row_repeats({ row: row.repeats });
        const change = row.repeats ? undefined : changeFor(row, idStem + index.toString(16).padStart(3, '0'));
        result[change && !change.before ? 'created' : 'updated']++;
        if (!change) result.unchanged++;
        return change ?? [];
      } catch (error) {
        result.errors.push(toRowError(row, error));
        failedRows.add(row.row);
        return [];
      }
    });
  }

  let { seq: seen } = await readBranch(db, branchId);
  await catchUp(db, 0);
  try {
    for (const batch of delivery.batches) {
      const rows = fromJson<Incoming[]>(batch);
      if (options.dryRun) plan(rows);
      else {
        await db.transaction().execute(async (trx) => {
          const { seq } = found(await lockBranch(trx, branchId));
          if (seq > seen + 1) await catchUp(trx, seen);
          seen = seq;
          await saveChanges(trx, actor, seq, plan(rows));
          if (importId) await saveProgress(trx, importId, result, delivery.total);
        });
      }
      await setImmediate();
    }
  } finally {
    if (importId) await db.deleteFrom('import_progress').where('id', '=', importId).execute();
  }
  result.errors.sort((a, b) => a.row - b.row);
  return { ...result, sample: delivery.sampleRows.flatMap((row) => sample.get(row) ?? []) };
}

async function saveProgress(trx: Trx, id: string, { created, updated, errors }: ImportResult, total: number) {
  const done = created + updated + errors.length;
  await trx
    .insertInto('import_progress')
    .values({ id, done, total })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ done }))
    .execute();
}
