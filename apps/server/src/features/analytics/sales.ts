import { weekOf, type AnalysisQuery, type ProductSales, type Week } from '@crm/core/analytics';
import { barcodeKeys } from '@crm/core/barcode';
import { sql } from 'kysely';
import { fromJson, type Database } from '../../platform/database.ts';

type Scope = Pick<AnalysisQuery, 'from' | 'to' | 'branchId'>;

const DAY_LENGTH = 'YYYY-MM-DD'.length;

/**
 * One row for each product that has ever sold, read from the index by product. Its days come packed in one
 * text, because handing a million rows to JavaScript costs several times as much as reading them.
 */
function readRows(db: Database, { from, to, branchId }: Scope) {
  const inPeriod = sql`d.day between ${from} and ${to} and (d.qty != 0 or d.revenue != 0)`;
  return db
    .selectFrom('products as p')
    .leftJoin('product_days as d', (join) => join.onRef('d.productId', '=', 'p.id').on(inPeriod.$castTo<boolean>()))
    .select(['p.id', 'p.article', 'p.name', 'p.unit', 'p.barcodes'])
    .select((eb) => [
      eb.fn.sum<number | null>('d.revenue').as('revenue'),
      eb.fn.sum<number | null>('d.cost').as('cost'),
      eb.fn.sum<number | null>('d.uncostedQty').as('uncostedQty'),
      sql<string | null>`string_agg(d.day || d.qty, ' ')`.as('days'),
      eb
        .selectFrom('product_days as ever')
        .select('ever.day')
        .whereRef('ever.productId', '=', 'p.id')
        .where('ever.qty', '>', 0)
        .orderBy('ever.day')
        .limit(1)
        .as('firstDay'),
    ])
    .where((eb) =>
      eb.exists(eb.selectFrom('product_days as sold').select('sold.day').whereRef('sold.productId', '=', 'p.id')),
    )
    .where((eb) => eb.and(branchId ? [eb('p.branchId', '=', branchId)] : []))
    .groupBy('p.id')
    .orderBy('p.id')
    .execute();
}

type Row = Awaited<ReturnType<typeof readRows>>[number];

function identitiesOf({ barcodes, article, name, unit }: Row): string[] {
  const keys = fromJson<string[]>(barcodes).flatMap(barcodeKeys);
  // Grams and pieces cannot be added up, so the unit is part of what a product is.
  return keys.length > 0 ? keys.map((key) => `${unit} ${key}`) : [`${unit}\0${article}\0${name}`];
}

/** Across branches, one product is one barcode or, without one, one article and name. */
function sameProducts(rows: Row[]): Row[][] {
  const groupOf = new Map<string, { rows: Row[]; identities: string[] }>();
  for (const row of rows) {
    const identities = identitiesOf(row);
    // A product with several barcodes can join groups that were apart until now.
    const [group = { rows: [], identities: [] }, ...others] = new Set(
      identities.flatMap((one) => groupOf.get(one) ?? []),
    );
    for (const joining of [...others, { rows: [row], identities }]) {
      group.rows.push(...joining.rows);
      group.identities.push(...joining.identities);
      for (const identity of joining.identities) groupOf.set(identity, group);
    }
  }
  return [...new Set(groupOf.values())].map((group) => group.rows);
}

function addUp(rows: Row[], weekOfDay: (day: string) => Week): ProductSales[] {
  const sold = rows.find((row) => row.days !== null);
  if (!sold) return [];
  const qtyByWeek = new Map<Week, number>();
  let [qty, revenue, cost, isCostKnown, firstWeek] = [0, 0, 0, true, Infinity];

  for (const row of rows) {
    revenue += row.revenue ?? 0;
    cost += row.cost ?? 0;
    if (row.uncostedQty) isCostKnown = false;
    if (row.firstDay) firstWeek = Math.min(firstWeek, weekOfDay(row.firstDay));
    for (const packed of row.days?.split(' ') ?? []) {
      const week = weekOfDay(packed.slice(0, DAY_LENGTH));
      const dayQty = Number(packed.slice(DAY_LENGTH));
      qtyByWeek.set(week, (qtyByWeek.get(week) ?? 0) + dayQty);
      qty += dayQty;
    }
  }
  const { id: productId, article, name, unit } = sold;
  return [{ productId, article, name, unit, qty, revenue, cost: isCostKnown ? cost : null, firstWeek, qtyByWeek }];
}

export async function productSales(db: Database, query: Scope): Promise<ProductSales[]> {
  const rows = await readRows(db, query);
  const weeks = new Map<string, Week>();
  function weekOfDay(day: string): Week {
    let week = weeks.get(day);
    if (week === undefined) weeks.set(day, (week = weekOf(day)));
    return week;
  }
  const products = query.branchId ? rows.map((row) => [row]) : sameProducts(rows);
  return products.flatMap((group) => addUp(group, weekOfDay));
}
