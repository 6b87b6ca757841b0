import type { Shelf, ShelfProduct } from '@crm/core/catalog';
import { useDeferredValue, useMemo } from 'react';
import { useShelf } from '@/services/till';

const LEVEL = '/';

/** Positions on the shelf: pinned products, then best sellers, then the rest by name. */
function gridOrder(products: readonly ShelfProduct[], bestSellers: string[]): number[] {
  const places = new Map(bestSellers.map((id, place) => [id, place]));
  const ranks = products.map(({ id, pinned }) => (pinned ? -1 : (places.get(id) ?? places.size)));
  // Plain comparison: a collator takes seconds over 50,000 names on a slow phone.
  const names = products.map(({ name }) => name.slice(0, 24).toLowerCase());
  const byName = (a = '', b = '') => (a < b ? -1 : Number(a > b));
  return products
    .map((_, position) => position)
    .sort((a, b) => (ranks[a] ?? 0) - (ranks[b] ?? 0) || byName(names[a], names[b]));
}

const isWithin = (group: string | null, parent: string) =>
  parent === '' || group === parent || !!group?.startsWith(parent + LEVEL);

function firstIn(shelf: Shelf, order: number[], group: string, limit: number): ShelfProduct[] {
  const chosen: ShelfProduct[] = [];
  for (const position of order) {
    const product = shelf.products[position];
    if (product && !product.archived && isWithin(product.group, group) && chosen.push(product) === limit) break;
  }
  return chosen;
}

/** The first `limit` tiles for a search or, without one, for a group. */
export function useTiles(bestSellers: string[], query: string, group: string, limit: number): ShelfProduct[] {
  const { shelf, revision } = useShelf();
  const size = shelf.products.length;
  const order = useMemo(() => gridOrder(shelf.products.slice(0, size), bestSellers), [shelf, size, bestSellers]);
  return useMemo(
    () => (query ? shelf.search(query).slice(0, limit) : firstIn(shelf, order, group, limit)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the shelf changes in place, and `revision` says when
    [shelf, revision, order, query, group, limit],
  );
}

export const groupName = (group: string): string => group.slice(group.lastIndexOf(LEVEL) + 1);
export const parentOf = (group: string): string => group.slice(0, Math.max(group.lastIndexOf(LEVEL), 0));

/** A group such as "Drinks/Tea" is one level below "Drinks". The result lists the groups just below one. */
export function useSubgroups(): (parent: string) => string[] {
  const { shelf, revision } = useShelf();
  const settled = useDeferredValue(revision);
  return useMemo(() => {
    const groups = new Set<string>();
    for (const { group, archived } of shelf.products) if (group && !archived) groups.add(group);
    return (parent) => {
      const depth = parent === '' ? 1 : parent.split(LEVEL).length + 1;
      const below = [...groups].filter((group) => group !== parent && isWithin(group, parent));
      return [...new Set(below.map((group) => group.split(LEVEL, depth).join(LEVEL)))].sort();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- as above
  }, [shelf, settled]);
}
