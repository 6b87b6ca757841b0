import { expect, test } from 'vitest';
import { changesBetween, countBanknotes, recordsBehind, shiftTotals, type ShiftRecords } from './index.ts';

const none: ShiftRecords = {
  sales: [],
  returns: [],
  cashOperations: [],
  debts: [],
  debtPayments: [],
  cartRemovals: [],
  failed: [],
};

const entry = (id: string, amount: string, createdAt: string, fields = {}) => ({
  ...{ id, amount, createdAt, marks: [], voided: null, method: 'cash' },
  ...{ categoryId: 'rent', categoryName: 'Rent', kind: 'expense', isTransfer: false, ...fields },
});

test('banknotes and loose change add up to a count', () => {
  expect(countBanknotes([3, 0, 1, 0, 0, 0, 0, 42], '700.50')).toBe('692700.50');
  expect(countBanknotes([])).toBe('0.00');
});

test('a changed report names only the figures that moved', () => {
  const before = shiftTotals({ openingCash: '500.00', countedCash: '380.00' }, none);
  const records = { ...none, cashOperations: [entry('a', '120.00', '2027-01-01T10:00:00.000Z')] };
  expect(changesBetween(before, shiftTotals({ openingCash: '500.00', countedCash: '380.00' }, records))).toEqual([
    { figure: 'expenseTotal', from: '0.00', to: '120.00' },
    { figure: 'expectedCash', from: '500.00', to: '380.00' },
    { figure: 'difference', from: '-120.00', to: '0.00' },
  ]);
  expect(changesBetween(before, before)).toEqual([]);
});

test('the records since a rejection are those added or voided after it', () => {
  const [early, rejectedAt, late] = ['09', '12', '13'].map((hour) => `2027-01-01T${hour}:00:00.000Z`);
  const cashOperations = [
    entry('untouched', '1.00', early),
    entry('voided before', '2.00', early, { voided: { at: early } }),
    entry('voided since', '3.00', early, { voided: { at: late } }),
    entry('added', '4.00', late),
  ];
  const lines = recordsBehind({ ...none, cashOperations }, { since: rejectedAt });
  expect(lines.map(({ record }) => record.id)).toEqual(['added', 'voided since']);
});
