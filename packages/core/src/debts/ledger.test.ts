import { expect, test } from 'vitest';
import { debtorsIn, ledgerOf } from './index.ts';

const debt = (id: string, fields = {}): any => ({
  id,
  debtorId: 'aziz',
  debtorName: 'Aziz',
  phone: null,
  amount: '100.00',
  dueDate: '2027-01-31',
  priority: 'normal',
  createdAt: '2027-01-01T00:00:00.000Z',
  voided: null,
  ...fields,
});
const payment = (debtId: string, amount: string, voided: unknown = null): any => ({ debtId, amount, voided });

const ledger = ledgerOf(
  [
    debt('repaid', { priority: 'high', dueDate: '2027-01-01', phone: '111' }),
    debt('low', { priority: 'low', dueDate: '2027-01-02', debtorId: 'olga', debtorName: 'Olga' }),
    debt('today', { phone: '222', createdAt: '2027-01-20T00:00:00.000Z' }),
    debt('yesterday', { dueDate: '2027-01-30' }),
    debt('voided', { voided: { reason: 'Mistake' } }),
  ],
  [payment('repaid', '60.00'), payment('repaid', '40.00'), payment('today', '30.00'), payment('low', '100.00', {})],
  '2027-01-31',
);

test('debts go by priority, then overdue, with closed ones last', () => {
  expect(ledger.map(({ id, remaining, overdue }) => [id, remaining, overdue])).toEqual([
    ['yesterday', '100.00', true],
    ['today', '70.00', false],
    ['low', '100.00', true],
    ['repaid', '0.00', false],
    ['voided', '0.00', false],
  ]);
});

test('a debtor owes the sum of their debts', () => {
  expect(debtorsIn(ledger)).toEqual([
    { id: 'aziz', name: 'Aziz', phone: '222', owed: '170.00', overdue: true },
    { id: 'olga', name: 'Olga', phone: null, owed: '100.00', overdue: true },
  ]);
});
