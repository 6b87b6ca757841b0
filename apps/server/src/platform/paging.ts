import { commonErrors, type Page, type PageQuery } from '@crm/core/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

const position = z.array(z.union([z.string().regex(/^[^\0]*$/), z.number()]));

export const encodeCursor = (values: unknown[]): string => Buffer.from(JSON.stringify(values)).toString('base64url');

export function decodeCursor(cursor: string, length: number): (string | number)[] {
  try {
    return position.length(length).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw commonErrors.invalid_input({ detail: 'cursor: pass the one that the last page gave' });
  }
}

interface Paging<Row, Item> {
  /** Selected, non-null columns that together are unique. A name may be qualified by its table. */
  by: ((keyof Row & string) | `${string}.${keyof Row & string}`)[];
  descending?: boolean;
  item: (row: Row) => Item;
}

/** A page that starts after the cursor's row, so it costs the same anywhere in a list and never skips or repeats. */
export async function paginate<Db, Table extends keyof Db, Row, Item>(
  query: SelectQueryBuilder<Db, Table, Row>,
  { cursor, limit }: PageQuery,
  { by, descending = false, item }: Paging<Row, Item>,
): Promise<Page<Item>> {
  const columns = by.map((column) => sql.ref(column));
  let page = query.limit(limit + 1);
  for (const column of columns) page = page.orderBy(column, descending ? 'desc' : 'asc');
  if (cursor) {
    const after = sql.join(decodeCursor(cursor, by.length));
    page = page.where(sql<boolean>`(${sql.join(columns)}) ${sql.raw(descending ? '<' : '>')} (${after})`);
  }

  const rows = await page.execute();
  const last = rows.length > limit ? (rows[limit - 1] as Record<string, unknown>) : undefined;
  return {
    items: rows.slice(0, limit).map(item),
    nextCursor: last ? encodeCursor(by.map((column) => last[column.slice(column.indexOf('.') + 1)])) : null,
  };
}

type SortKey = (string | number)[];

function compareKeys(a: SortKey, b: SortKey): number {
  const at = a.findIndex((value, index) => value !== b[index]);
  if (at < 0) return 0;
  return (a[at] ?? '') < (b[at] ?? '') ? -1 : 1;
}

/** The same paging for a list that is already in memory, in ascending order of a key that is unique. */
export function paginateList<Item>(
  list: Item[],
  { cursor, limit }: PageQuery,
  keyOf: (item: Item) => SortKey,
): Page<Item> {
  const keyed = list.map((item) => ({ item, key: keyOf(item) }));
  const after = cursor && keyed[0] && decodeCursor(cursor, keyed[0].key.length);
  const rest = keyed
    .filter(({ key }) => !after || compareKeys(key, after) > 0)
    .sort((a, b) => compareKeys(a.key, b.key));
  const last = rest.length > limit ? rest[limit - 1] : undefined;
  return { items: rest.slice(0, limit).map(({ item }) => item), nextCursor: last ? encodeCursor(last.key) : null };
}
