import assert from 'node:assert/strict';
import { unsentIn } from '../batch';

const cents = (amount: string) => Number(amount.replace('.', ''));
const total = (records, field) => records.reduce((sum, record) => sum + cents(record[field]), 0);
const live = (records) => records.filter((record) => !record.voided);

/** Holds the server's books against what the phones showed, with arithmetic of its own. */
export async function audit({ admin, branchId, phones, diary, openingStock, lonerId }) {
  const all = { sales: [], returns: [], cashOperations: [], debts: [], debtPayments: [], failed: [] };
  for (const shift of (await admin.get(`/shifts?branchId=${branchId}`)).items) {
    const records = await admin.get(`/shifts/${shift.id}/records`);
    for (const kind of Object.keys(all)) all[kind].push(...records[kind]);

    const report = await admin.get(`/shifts/${shift.id}/report`);
    const figures = report.revised ?? report;
    assert.equal(cents(figures.salesTotal), total(live(records.sales), 'total'), 'sales on a report');
    assert.equal(cents(figures.returnsTotal), total(live(records.returns), 'total'), 'returns on a report');
    assert.equal(cents(figures.expenseTotal), total(live(records.cashOperations), 'amount'), 'expenses on a report');
    assert.equal(cents(figures.debtsIssued), total(live(records.debts), 'amount'), 'debts on a report');
  }

  const stored = [
    ...all.sales,
    ...all.returns,
    ...all.cashOperations,
    ...all.debts.filter((debt) => !debt.saleId),
    ...all.debtPayments.filter((payment) => payment.method !== 'return'),
  ];
  for (const { id } of stored) assert.ok(diary.attempted.has(id), `${id} is stored, but no cashier made it`);

  const unsent = phones.flatMap((phone) => [...unsentIn(phone.outbox)]);
  for (const { item, isHeld } of unsent) assert.ok(item.failure || isHeld, `${item.action} is stuck in a queue`);
  const givenUp = all.failed.filter((failed) => failed.settledReason);
  const visible = [...unsent.map(({ item }) => item), ...givenUp];

  for (const [id, { amount }] of diary.shown) {
    const copies = stored.filter((record) => record.id === id);
    const places = copies.length + visible.filter((item) => item.id === id).length;
    assert.equal(places, 1, `${id} showed as saved, and is in ${places} places`);
    if (copies[0] && amount) assert.equal(copies[0].total ?? copies[0].amount, amount, `the amount of ${id}`);
  }
  for (const id of diary.voids) {
    const isVoided = [...stored, ...all.debts].some((record) => record.id === id && record.voided);
    const isVisible = visible.some((item) => item.id === id || item.path.endsWith(`/${id}/void`));
    assert.ok(isVoided || isVisible, `the void of ${id} is lost`);
  }
  for (const sale of all.sales.filter(({ userId }) => userId === lonerId)) {
    assert.ok(sale.voided || !sale.marks.includes('late'), `a submission overtook the sale ${sale.id}`);
  }

  const settled = phones.filter((phone) => phone.outbox.overlay.waiting === 0);
  const moved = (records, id) =>
    live(records)
      .flatMap((record) => record.lines)
      .reduce((sum, line) => sum + (line.productId === id ? line.qty : 0), 0);
  for (const { id, stock } of (await admin.get(`/products?branchId=${branchId}`)).items) {
    assert.equal(stock, (openingStock.get(id) ?? 0) - moved(all.sales, id) + moved(all.returns, id), 'stock');
    for (const phone of settled) assert.equal(phone.view.stockOf(phone.shelf.get(id)), stock, 'stock on a phone');
  }

  const debts = (await admin.get(`/debts?branchId=${branchId}`)).items;
  for (const debt of debts) {
    const paid = total(live(all.debtPayments.filter(({ debtId }) => debtId === debt.id)), 'amount');
    assert.equal(cents(debt.paid), paid, 'paid on a debt');
    assert.ok(paid <= cents(debt.amount), 'a debt is overpaid');
  }
  assert.equal(all.debts.filter((debt) => debt.saleId).length, all.sales.filter((sale) => sale.debtId).length);
  const balances = (list) => list.map(({ id, remaining }) => `${id} ${remaining}`).sort();
  for (const phone of settled) assert.deepEqual(balances(phone.view.debts()), balances(debts), 'debts on a phone');
}
