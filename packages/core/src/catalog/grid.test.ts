import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MATCH, matcherFor } from '../search/index.ts';
import { gridOf, groupTree, indexRow, Shelf } from './index.ts';

const rowOf = (id: string, { name = id, group = null, stock = 0, archived = false }: any = {}) =>
  indexRow([id, name, '', [], group, 'piece', '1.00', stock, false, archived]);

function shelfOf(products: object[]) {
  const shelf = new Shelf();
  products.forEach((fields, index) => shelf.put(rowOf(`p${index}`, fields)));
  return shelf;
}

const words = (maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...'abcсоkч '), minLength: 1, maxLength }).filter((text) => text.trim() !== '');
const products = fc.array(fc.record({ name: words(10), archived: fc.boolean() }), { maxLength: 80, size: 'max' });
const limits = fc.integer({ min: 1, max: 12 });
const seeded = { seed: 7, numRuns: 400 };

test('a limited search gives the start of what reading every name would give', () => {
  fc.assert(
    fc.property(products, words(4), limits, (all, query, limit) => {
      const shelf = shelfOf(all);
      const rankOf = (product) => matcherFor(query)(product.searchKey);
      const matches = shelf.products.filter((product) => !product.archived && rankOf(product) !== MATCH.none);
      expect(shelf.search(query, { limit })).toEqual(matches.sort((a, b) => rankOf(a) - rankOf(b)).slice(0, limit));
    }),
    seeded,
  );
});

test('a longer grid starts with the shorter one, so tiles stay put while scrolling', () => {
  fc.assert(
    fc.property(products, limits, (all, limit) => {
      const shelf = shelfOf(all);
      expect(gridOf(shelf, ['p3', 'p1'], '', limit)).toEqual(gridOf(shelf, ['p3', 'p1'], '', 1000).slice(0, limit));
    }),
    seeded,
  );
});

test('a group shows its chosen products first, then the rest of it and its subgroups by name', () => {
  const shelf = shelfOf([
    { name: 'Tea', group: 'Drinks/Hot' },
    { name: 'Water', group: 'Drinks' },
    { name: 'Cola', group: 'Drinks/Cold/Sweet' },
    { name: 'Cups', group: 'Drinksware' },
    { name: 'Ale', group: 'Drinks/Beer', archived: true },
  ]);
  expect(gridOf(shelf, ['p3', 'p1'], 'Drinks', 10).map(({ name }) => name)).toEqual(['Water', 'Cola', 'Tea']);
  expect(Object.fromEntries(groupTree(shelf))).toEqual({
    '': ['Drinks', 'Drinksware'],
    Drinks: ['Drinks/Cold', 'Drinks/Hot'],
    'Drinks/Cold': ['Drinks/Cold/Sweet'],
  });
});

test('a change of stock alone is not a new edition', () => {
  const shelf = shelfOf([{ name: 'Tea' }]);
  shelf.put(rowOf('p0', { name: 'Tea', stock: 5 }));
  expect([shelf.edition, shelf.get('p0').stock]).toEqual([1, 5]);
  shelf.put(rowOf('p0', { name: 'Green tea', stock: 5 }));
  expect([shelf.edition, shelf.search('green').length]).toEqual([2, 1]);
});
