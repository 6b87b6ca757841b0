import type { Shelf, ShelfProduct } from '@crm/core/catalog';
import { useDeferredValue, useMemo } from 'react';
import { stockOf, useShelf } from '@/services/till';

const SHELF_FILTERS = {
  onSale: (product: ShelfProduct) => !product.archived,
  outOfStock: (product: ShelfProduct) => !product.archived && stockOf(product) <= 0,
  archived: (product: ShelfProduct) => product.archived,
};
export type ShelfFilter = keyof typeof SHELF_FILTERS;

/** A collator would take seconds over 50,000 names on a cheap phone. */
function positionsByName(shelf: Shelf, count: number): number[] {
  const names = shelf.products.slice(0, count).map(({ name }) => name.toLowerCase());
  const nameAt = (position: number) => names[position] ?? '';
  return [...names.keys()].sort((a, b) => (nameAt(a) < nameAt(b) ? -1 : Number(nameAt(a) > nameAt(b))));
}

/** The phone's own copy of the catalog: by name, or by how well it fits the query. */
export function useShelfList(typed: string, filter: ShelfFilter) {
  const held = useShelf();
  const query = useDeferredValue(typed.trim());
  const { shelf } = held;
  const count = shelf.products.length;
  // Sorted again only when products are added, not at every sale.
  const order = useMemo(() => positionsByName(shelf, count), [shelf, count]);

  const lists = useMemo(() => {
    const sorted = order.flatMap((position) => held.shelf.products[position] ?? []);
    const { onSale, outOfStock, archived } = SHELF_FILTERS;
    return { onSale: sorted.filter(onSale), outOfStock: sorted.filter(outOfStock), archived: sorted.filter(archived) };
  }, [held, order]);

  const products = useMemo(
    () =>
      query === ''
        ? lists[filter]
        : shelf.search(query, { archived: filter === 'archived' }).filter(SHELF_FILTERS[filter]),
    [shelf, lists, query, filter],
  );
  return { shelf, lists, products, isLoading: held.isLoading && count === 0 };
}
