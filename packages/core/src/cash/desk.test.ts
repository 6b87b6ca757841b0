import { expect, test } from 'vitest';
import { entryForm, inDeskOrder, overdraws, type EntryLayout } from './index.ts';

const taxi: EntryLayout = {
  kind: 'income',
  fields: ['amount', 'number', 'comment'],
  requiredFields: ['number'],
  tariffs: [],
  templates: [],
  isTransfer: false,
};
const typed = { amount: '5000', method: 'card', number: ' 007 ', tariff: 'Night', comment: '', driverId: 'd1' };

test('placed categories come first, then the most used', () => {
  const categories = [
    { name: 'Rare', order: 0, uses: 1 },
    { name: 'Second', order: 2, uses: 90 },
    { name: 'Daily', order: 0, uses: 50 },
    { name: 'First', order: 1, uses: 0 },
  ];
  expect(inDeskOrder(categories).map(({ name }) => name)).toEqual(['First', 'Second', 'Daily', 'Rare']);
});

test("an entry holds only its category's fields", () => {
  expect(entryForm(taxi).parse(typed)).toEqual({
    amount: '5000.00',
    method: 'card',
    number: '007',
    tariff: null,
    comment: null,
    driverId: null,
  });
});

test.each([' ', null, undefined])('a required field cannot be %j', (number) => {
  expect(entryForm(taxi).safeParse({ ...typed, number }).error?.issues).toMatchObject([{ path: ['number'] }]);
});

test('a transfer is always cash', () => {
  expect(entryForm({ ...taxi, isTransfer: true }).parse(typed).method).toBe('cash');
});

test('only cash going out can overdraw, and never a drawer whose balance is withheld', () => {
  const rent = { kind: 'expense', method: 'cash', amount: '100.01' } as const;
  expect(overdraws(rent, '100.00')).toBe(true);
  expect(overdraws(rent, '100.01')).toBe(false);
  expect(overdraws({ ...rent, method: 'card' }, '100.00')).toBe(false);
  expect(overdraws({ ...rent, kind: 'income' }, '100.00')).toBe(false);
  expect(overdraws(rent, null)).toBe(false);
});
