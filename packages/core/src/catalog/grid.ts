import type { ShelfProduct } from './shelf-row.ts';
import type { Shelf } from './shelf.ts';

/** A group such as "Drinks/Tea" is one level below "Drinks". The empty group is the whole catalog. */
const LEVEL = '/';

export const groupName = (group: string): string => group.slice(group.lastIndexOf(LEVEL) + 1);
export const parentOf = (group: string): string => group.slice(0, Math.max(group.lastIndexOf(LEVEL), 0));

/** Each group with the groups just below it, by name. */
export function groupTree(shelf: Shelf): Map<string, string[]> {
  const seen = new Set(['']);
  const tree = new Map<string, string[]>();
  for (const product of shelf.products) {
    for (let group = product.archived ? '' : (product.group ?? ''); !seen.has(group); group = parentOf(group)) {
      seen.add(group);
      const siblings = tree.get(parentOf(group)) ?? [];
      siblings.push(group);
      tree.set(parentOf(group), siblings);
    }
  }
  for (const siblings of tree.values()) siblings.sort();
  return tree;
}

const byName = (a: ShelfProduct, b: ShelfProduct) => (a.name < b.name ? -1 : Number(a.name > b.name));

/**
 * The first `limit` tiles of a group: the products in `firstIds`, in that order, then the rest by name.
 * It keeps a short list of the best so far, because sorting a whole catalog would hold up the first screen.
 */
export function gridOf(shelf: Shelf, firstIds: string[], group: string, limit: number): ShelfProduct[] {
  const below = group + LEVEL;
  const isShown = ({ archived, group: own }: ShelfProduct) =>
    !archived && (group === '' || own === group || !!own?.startsWith(below));

  let named: ShelfProduct[] = [];
  let last: ShelfProduct | undefined;
  for (const product of shelf.products) {
    if ((last && product.name >= last.name) || !isShown(product) || named.push(product) < 2 * limit) continue;
    named = named.sort(byName).slice(0, limit);
    last = named.at(-1);
  }
  const first = firstIds.flatMap((id) => shelf.get(id) ?? []).filter(isShown);
  return [...new Set([...first, ...named.sort(byName).slice(0, limit)])].slice(0, limit);
}
