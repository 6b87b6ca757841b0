import { describe, expect, test } from 'vitest';
import { serverForTests } from '../../testing/setup.ts';
import { hire, saleOf, uuid } from '../../testing/shop.ts';
import { debtTerms, openTill } from '../../testing/till.ts';

const server = serverForTests();
const parts = (amounts: Record<string, string>) =>
  Object.entries(amounts).map(([method, amount]) => ({ method, amount }));

describe('selling', () => {
  test('the price paid stands, stock may go negative, and no cost reaches the cashier', async () => {
    const { tea, cashier, ...till } = await openTill(server.admin);
    await server.admin.patch(`/products/${tea.id}`, { price: '120', archived: true });
    const sale = await till.sell({ qty: 12 });
    await server.admin.patch(`/products/${tea.id}`, { name: 'Renamed', price: '500' });

    const stored = await cashier.get(`/sales/${sale.id}`);
    expect(stored).toMatchObject({ total: '1200.00', marks: ['price_changed'] });
    expect(stored.lines).toMatchObject([{ name: 'Tea', price: '100.00', listPrice: '120.00' }]);
    expect(JSON.stringify([sale, stored])).not.toMatch(/cost/i);
    expect(await till.stock()).toBe(-2);
  });

  test("a split sale takes its largest part's method and owes only its debt part", async () => {
    const till = await openTill(server.admin);
    const sale = await till.sell({
      qty: 3,
      payments: parts({ cash: '50', card: '170', debt: '80' }),
      debt: debtTerms(),
    });
    expect(sale.method).toBe('card');
    expect(await till.cashier.get(`/debts/${sale.debtId}`)).toMatchObject({ amount: '80.00', saleId: sale.id });
    expect(await till.report()).toMatchObject({
      byMethod: { cash: '50.00', card: '170.00', terminal: '0.00', debt: '80.00' },
      debtsIssued: '80.00',
      expectedCash: '50.00',
    });
  });

  test('rounding moves the drawer and not the total, and is marked when the step does not explain it', async () => {
    const { cashier, shift, ...till } = await openTill(server.admin, { roundingStep: '500' });
    const rice = await till.product({ price: '17230' });
    const sale = await cashier.post('/sales', saleOf(shift, rice, { rounding: '-230' }));
    expect(sale.marks).toEqual([]);
    expect(await till.report()).toMatchObject({
      salesTotal: '17230.00',
      rounding: '-230.00',
      expectedCash: '17000.00',
    });
    expect((await cashier.post('/sales', saleOf(shift, rice, { rounding: '-1230' }))).marks).toEqual(['odd_rounding']);
  });

  test('a refused sale leaves no sale, debt or stock move', async () => {
    const { cashier, shift, tea, branch, ...till } = await openTill(server.admin);
    const elsewhere = await openTill(server.admin);
    const taken = await elsewhere.sell({ method: 'debt', debt: debtTerms() });
    const refusals: [object, string][] = [
      [{ qty: 0 }, '400 invalid_input'],
      [{ qty: 1.5 }, '400 invalid_input'],
      [{ lines: [] }, '400 invalid_input'],
      [{ method: undefined }, '400 method_needed'],
      [{ payments: parts({ cash: '50', card: '49.99' }) }, '400 parts_mismatch'],
      [{ rounding: '-100.01' }, '400 rounding_invalid'],
      [{ method: 'debt' }, '400 debt_terms_needed'],
      [{ method: 'debt', debt: debtTerms({ debtorName: ' ' }) }, '400 debtor_needed'],
      [{ method: 'debt', debt: debtTerms({ id: taken.debtId }) }, '409 id_taken'],
      [{ lines: [{ productId: tea.id, qty: 2, price: '99999999999.99' }] }, '400 amount_too_large'],
      [{ lines: [{ productId: elsewhere.tea.id, qty: 1, price: '1' }] }, '404 product_unknown'],
      [{ shiftId: uuid() }, '404 shift_unknown'],
      [{ shiftId: elsewhere.shift.id }, '403 not_your_shift'],
      [{ id: taken.id }, '409 id_taken'],
    ];
    for (const [fields, answer] of refusals)
      expect(await cashier.refusal('/sales', saleOf(shift, tea, { ...fields })), JSON.stringify(fields)).toBe(answer);

    expect((await cashier.get(`/sales?shiftId=${shift.id}`)).items).toEqual([]);
    expect((await cashier.get(`/debts?branchId=${branch.id}`)).items).toEqual([]);
    expect(await till.stock()).toBe(10);
  });

  test('one id makes one sale, stock move and debt, sent at once or after the shift is closed', async () => {
    const { cashier, shift, tea, branch, ...till } = await openTill(server.admin);
    const body = saleOf(shift, tea, { method: 'debt', debt: debtTerms() });
    const replies = await Promise.all([1, 2, 3, 4].map(() => cashier.post('/sales', body)));
    await till.submit();
    replies.push(await cashier.post('/sales', { ...body, lines: [{ productId: tea.id, qty: 9, price: '1' }] }));

    for (const reply of replies) expect(reply).toEqual(replies[0]);
    expect(await till.stock()).toBe(9);
    expect((await cashier.get(`/debts?branchId=${branch.id}`)).items).toHaveLength(1);
  });

  test('best sellers go by how often a product is sold, not by how much', async () => {
    const { cashier, shift, branch, tea, ...till } = await openTill(server.admin);
    const cheese = await till.product({ name: 'Cheese', unit: 'kg' });
    await cashier.post('/sales', saleOf(shift, cheese, { qty: 5000 }));
    await till.sell();
    await till.sell();
    expect((await cashier.get(`/sales/best-sellers?branchId=${branch.id}`)).productIds).toEqual([tea.id, cheese.id]);
  });
});

describe('voiding a sale', () => {
  test('restores the stock once, cancels its debt and stays visible with its first reason', async () => {
    const { cashier, shift, ...till } = await openTill(server.admin);
    const sale = await till.sell({ qty: 4, method: 'debt', debt: debtTerms() });
    await Promise.all([till.annul(`/sales/${sale.id}`), till.annul(`/sales/${sale.id}`)]);
    await cashier.post(`/sales/${sale.id}/void`, { id: uuid(), reason: 'Another' });

    expect(await till.stock()).toBe(10);
    expect((await cashier.get(`/sales?shiftId=${shift.id}`)).items).toMatchObject([
      { voided: { reason: 'Mistake', userId: cashier.user.id } },
    ]);
    expect(await cashier.get(`/debts/${sale.debtId}`)).toMatchObject({ remaining: '0.00', status: 'closed' });
    expect(await till.report()).toMatchObject({ salesTotal: '0.00', debtsIssued: '0.00' });
    expect(await cashier.refusal('/returns', till.returnOf(sale))).toBe('409 sale_voided');
  });

  test('is refused while a return or a payment rests on it, to others, and once the shift is closed', async () => {
    const { cashier, ...till } = await openTill(server.admin);
    const returned = await till.sell();
    const back = await cashier.post('/returns', till.returnOf(returned));
    const owed = await till.sell({ method: 'debt', debt: debtTerms() });
    await cashier.post(`/debts/${owed.debtId}/payments`, till.record({ amount: '1' }));

    expect(await till.refusalToAnnul(`/sales/${returned.id}`)).toBe('409 sale_has_returns');
    expect(await till.refusalToAnnul(`/sales/${owed.id}`)).toBe('409 debt_has_payments');
    expect(await till.refusalToAnnul(`/sales/${owed.id}`, server.admin)).toBe('403 not_your_shift');
    expect(await cashier.refusal(`/sales/${owed.id}/void`, { id: uuid(), reason: ' ' })).toBe('400 invalid_input');
    expect(await till.stock()).toBe(9);

    await till.annul(`/returns/${back.id}`);
    await till.annul(`/sales/${returned.id}`);
    expect(await till.stock()).toBe(9);
    await till.submit();
    expect(await till.refusalToAnnul(`/sales/${owed.id}`)).toBe('409 shift_closed');
  });
});

describe('returns', () => {
  test("a colleague finds yesterday's sale by its number, and the refund leaves her own drawer", async () => {
    const { branch, ...till } = await openTill(server.admin);
    await till.sell({ qty: 3, number: 'a-17' });
    await till.submit();
    const colleague = await hire(server.admin, [branch.id]);
    const hers = await till.openShift({ openingCash: '500' }, colleague);

    const [sale] = (await colleague.get(`/sales/by-number?branchId=${branch.id}&number=A-17`)).items;
    await colleague.post('/returns', { ...till.returnOf(sale, 2), shiftId: hers.id });
    expect(await colleague.get(`/shifts/${hers.id}/report`)).toMatchObject({
      returnsTotal: '200.00',
      expectedCash: '300.00',
    });
    expect(await till.report()).toMatchObject({ returnsTotal: '0.00', expectedCash: '300.00' });
    expect(await till.stock()).toBe(9);
  });

  test('nothing comes back that was not sold, or to another branch', async () => {
    const { cashier, ...till } = await openTill(server.admin);
    const elsewhere = await openTill(server.admin);
    const sale = await till.sell({ qty: 2 });
    await cashier.post('/returns', till.returnOf(sale));

    expect(await cashier.refusal('/returns', till.returnOf(sale, 2))).toBe('409 return_exceeds');
    expect(await cashier.refusal('/returns', { ...elsewhere.returnOf(sale), shiftId: till.shift.id })).toBe(
      '409 not_in_sale',
    );
    expect(await elsewhere.cashier.refusal('/returns', elsewhere.returnOf(sale))).toBe('409 other_branch');
    expect(await elsewhere.cashier.refusal(`/sales/${sale.id}`, undefined, 'GET')).toBe('403 forbidden');
  });

  test('a return lowers the unpaid debt, hands back what was repaid, and can be voided', async () => {
    const { cashier, ...till } = await openTill(server.admin);
    const sale = await till.sell({ qty: 3, method: 'debt', debt: debtTerms() });
    const payment = await cashier.post(`/debts/${sale.debtId}/payments`, till.record({ amount: '150' }));
    const back = await cashier.post('/returns', till.returnOf(sale, 2));

    expect(back).toMatchObject({ total: '200.00', refunds: { debt: '150.00', cash: '0.00' }, repaid: '50.00' });
    expect(await cashier.get(`/debts/${sale.debtId}`)).toMatchObject({
      paid: '300.00',
      status: 'closed',
      payments: [{ method: 'cash' }, { method: 'return', amount: '150.00' }],
    });
    expect(await till.report()).toMatchObject({ debtPayments: '150.00', expectedCash: '100.00' });
    expect(await till.refusalToAnnul(`/debt-payments/${payment.id}`)).toBe('409 payment_refunded');
    expect(await till.refusalToAnnul(`/debt-payments/${back.id}`)).toBe('409 payment_from_return');

    await till.annul(`/returns/${back.id}`);
    expect(await cashier.get(`/debts/${sale.debtId}`)).toMatchObject({ remaining: '150.00', status: 'open' });
    expect(await till.stock()).toBe(7);
  });

  test('a rounded, weighed sale returned in steps leaves the drawer and the stock as they were', async () => {
    const { cashier, shift, ...till } = await openTill(server.admin, { roundingStep: '500' });
    const cheese = await till.product({ unit: 'kg', price: '49228.57', stock: 1000 });
    const sale = await cashier.post('/sales', saleOf(shift, cheese, { qty: 350, rounding: '-230' }));
    for (const qty of [117, 231, 2])
      await cashier.post('/returns', till.record({ saleId: sale.id, lines: [{ productId: cheese.id, qty }] }));

    expect(await till.report()).toMatchObject({
      salesTotal: '17230.00',
      returnsTotal: '17230.00',
      expectedCash: '0.00',
    });
    expect((await cashier.get(`/products/${cheese.id}`)).stock).toBe(1000);
  });
});
