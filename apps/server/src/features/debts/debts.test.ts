import { expect, test } from 'vitest';
import { serverForTests } from '../../testing/setup.ts';
import { uuid } from '../../testing/shop.ts';
import { debtTerms, openTill } from '../../testing/till.ts';

const server = serverForTests();

async function openLedger() {
  const till = await openTill(server.admin);
  const debtOf = (fields = {}) => till.record(debtTerms({ amount: '150', ...fields }));
  return {
    ...till,
    debtOf,
    lend: (fields = {}) => till.cashier.post('/debts', debtOf(fields)),
    list: (query = '') => till.cashier.get(`/debts?branchId=${till.branch.id}${query}`),
  };
}

test('payments lower a debt, never past zero, and close it', async () => {
  const { cashier, record, ...till } = await openLedger();
  const debt = await till.lend();
  const payments = `/debts/${debt.id}/payments`;
  expect(debt).toMatchObject({ priority: 'normal', remaining: '150.00', createdInShiftId: till.shift.id });
  expect(await cashier.refusal(payments, record({ amount: '150.01' }))).toBe('409 overpayment');
  expect(await cashier.refusal(payments, record({ amount: '0' }))).toBe('400 invalid_input');
  expect(await cashier.refusal(payments, record({ amount: '1', method: 'debt' }))).toBe('400 invalid_input');

  await cashier.post(payments, record({ amount: '50' }));
  const last = record({ amount: '100', method: 'card' });
  expect(await cashier.post(payments, last)).toEqual(await cashier.post(payments, last));

  expect(await cashier.get(`/debts/${debt.id}`)).toMatchObject({
    paid: '150.00',
    status: 'closed',
    payments: [{ amount: '50.00' }, { amount: '100.00' }],
  });
  expect(await till.report()).toMatchObject({ salesTotal: '0.00', debtPayments: '150.00', expectedCash: '50.00' });
});

test('only cash lent lowers the drawer', async () => {
  const till = await openLedger();
  await till.lend();
  await till.lend({ amount: '40', cashLent: true });
  expect(await till.report()).toMatchObject({ debtsIssued: '190.00', expectedCash: '-40.00' });
});

test('a debt is voided only after its payments, and never apart from its sale', async () => {
  const { cashier, ...till } = await openLedger();
  const debt = await till.lend({ cashLent: true });
  const payment = await cashier.post(`/debts/${debt.id}/payments`, till.record({ amount: '150' }));
  expect(await till.refusalToAnnul(`/debts/${debt.id}`)).toBe('409 debt_has_payments');

  await till.annul(`/debt-payments/${payment.id}`);
  expect((await till.list()).items).toMatchObject([{ status: 'open', remaining: '150.00' }]);
  expect(await till.annul(`/debts/${debt.id}`)).toMatchObject({ status: 'closed', voided: { reason: 'Mistake' } });
  expect(await cashier.refusal(`/debts/${debt.id}/payments`, till.record({ amount: '1' }))).toBe('409 overpayment');
  expect(await till.report()).toMatchObject({ debtsIssued: '0.00', debtPayments: '0.00', expectedCash: '0.00' });

  const sale = await till.sell({ method: 'debt', debt: debtTerms() });
  expect(await till.refusalToAnnul(`/debts/${sale.debtId}`)).toBe('409 debt_from_sale');
});

test('a new debtor id with a name makes a debtor, who can then owe again in that branch only', async () => {
  const till = await openLedger();
  const elsewhere = await openLedger();
  const debtorId = uuid();
  const again = { debtorId, debtorName: undefined };
  expect(await till.cashier.refusal('/debts', till.debtOf(again))).toBe('400 debtor_needed');

  const first = await till.lend({ debtorId, phone: '+998901234567' });
  expect(await till.lend(again)).toMatchObject({ debtorId, debtorName: 'Aziz Rahimov', phone: '+998901234567' });

  const stranger = elsewhere.cashier;
  expect(await stranger.refusal('/debts', elsewhere.debtOf(again))).toBe('409 other_branch');
  expect(await stranger.refusal(`/debts/${first.id}/payments`, elsewhere.record({ amount: '1' }))).toBe(
    '409 other_branch',
  );
  expect(await stranger.refusal(`/debts/${first.id}`, undefined, 'GET')).toBe('403 forbidden');
});

test("the list goes by priority, then due date, and a debt is overdue from the branch's midnight", async () => {
  const till = await openLedger();
  const today = new Date().toISOString().slice(0, 10);
  const debts = [
    ['low and old', 'low', '2001-01-01'],
    ['normal and later', 'normal', '2099-01-01'],
    ['due today', 'normal', today],
    ['high', 'high', '2099-01-01'],
  ];
  for (const [debtorName, priority, dueDate] of debts) await till.lend({ debtorName, priority, dueDate });
  const repaid = await till.lend({ debtorName: 'repaid', priority: 'high', dueDate: '2001-01-01' });
  await till.cashier.post(`/debts/${repaid.id}/payments`, till.record({ amount: '150' }));
  const names = (page: any) => page.items.map((debt: any) => debt.debtorName);

  const first = await till.list('&limit=2');
  expect(names(first)).toEqual(['high', 'due today']);
  expect(names(await till.list(`&cursor=${first.nextCursor}`))).toEqual(['normal and later', 'low and old', 'repaid']);

  server.clock.set(`${today}T18:59:00Z`);
  expect(names(await till.list('&overdue=true'))).toEqual(['low and old']);
  server.clock.set(`${today}T19:00:01Z`);
  expect((await till.list('&overdue=true')).items).toMatchObject([{ debtorName: 'due today', overdue: true }, {}]);
  server.clock.offsetMs = 0;
});
