import { fileForm } from '../apps/server/src/testing/catalog.ts';
import { button, field, openFromMenu, openTab, PIN, pressKeys, sheet, text } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';
import { cartLines, cartTotal, salesOnServer, startSelling } from './support/till.ts';

test('an exact cash sale takes 2 taps, a card sale 3, and a double tap sells once', async ({ page, shop }) => {
  await shop.product({ name: 'Tea', price: '12000', stock: 10 });
  await startSelling(page, shop);
  await expect(button(page, 'Pay')).toBeDisabled();
  await page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));
  const tapsSinceLast = () => page.evaluate(() => [window.taps, (window.taps = 0)][0]);

  await button(page, 'Tea').click();
  await button(page, 'Exact cash').click();
  await expect(text(page, 'Paid')).toBeVisible();
  expect(await tapsSinceLast()).toBe(2);

  await button(page, 'Tea').click();
  await button(page, 'Pay').click();
  await button(sheet(page), 'Card').click();
  await expect(cartLines(page)).toHaveCount(0);
  expect(await tapsSinceLast()).toBe(3);

  await button(page, 'Tea').click();
  await button(page, 'Exact cash').dblclick();
  await expect(button(page, 'Tea')).toContainText('Stock 7');
  const sales = await salesOnServer(shop, 3);
  expect(sales.map(({ method, total }) => `${method} ${total}`)).toEqual([
    'cash 12000.00',
    'card 12000.00',
    'cash 12000.00',
  ]);
  expect(new Set(sales.map((sale) => sale.number)).size).toBe(3);
});

test('cash is rounded to the step with change, and a split leaves a debt for its part', async ({
  page,
  shop,
  server,
}) => {
  await server.admin.patch(`/branches/${shop.branch.id}`, { roundingStep: '500' });
  await shop.product({ name: 'Rice', price: '17230' });
  await startSelling(page, shop);

  await button(page, 'Rice').click();
  await button(page, 'Pay').click();
  await field(page, 'Cash received').fill('10 000');
  await expect(button(sheet(page), 'Cash')).toBeDisabled();
  await button(sheet(page), '20,000').click();
  await expect(sheet(page).getByRole('status')).toHaveText('Change3,000.00');
  await button(sheet(page), 'Cash').click();
  await expect(button(page, /Paid/)).toContainText('3,000.00');

  await button(page, 'Rice').click();
  await button(page, 'Pay').click();
  await button(page, 'Split payment').click();
  await field(page, 'Terminal').fill('10 000');
  await expect(button(page, 'Confirm')).toBeDisabled();
  await button(page, 'The rest: Debt').click();
  await button(page, 'Confirm').click();
  await field(page, 'Debtor name').fill('Aziz');
  await button(page, 'Confirm').click();

  const [inCash, split] = await salesOnServer(shop, 2);
  expect(inCash).toMatchObject({ total: '17230.00', rounding: '-230.00', marks: [] });
  expect(split).toMatchObject({ method: 'terminal', rounding: '0.00' });
  expect(await shop.cashier.get(`/debts/${split.debtId}`)).toMatchObject({ debtorName: 'Aziz', remaining: '7230.00' });
});

test('the cart is edited, parked and undone, and outlives the app', async ({ page, shop, server }) => {
  await server.admin.patch(`/branches/${shop.branch.id}`, { discountCeiling: 10 });
  await shop.product({ name: 'Tea', price: '1000', group: 'Drinks/Hot' });
  await shop.product({ name: 'Мёд горный', price: '84000', unit: 'kg', group: 'Sweets' });
  await startSelling(page, shop);

  await button(page, 'Drinks').click();
  await expect(button(page, 'Мёд горный')).toBeHidden();
  await button(page, 'Tea').click();
  await button(page, 'One more Tea').click();
  await expect(cartTotal(page)).toHaveText('2,000.00');
  await button(page, 'Edit Tea').click();
  await pressKeys(sheet(page), '12');
  await field(page, 'Price').fill('899');
  await expect(button(page, 'Done')).toBeDisabled();
  await button(page, '−10%').click();
  await button(page, 'Done').click();
  await expect(cartTotal(page)).toHaveText('10,800.00');
  await button(page, 'Park the cart').click();

  await field(page, 'Search').fill('gorniy MED');
  await button(page, 'Мёд горный').click();
  await button(page, 'Decimal point').click();
  await pressKeys(sheet(page), '35');
  await button(page, 'Add to cart').click();
  await button(page, 'Remove Мёд горный').click();
  await button(page, 'Undo').click();
  await expect(cartLines(page)).toContainText(['0.350 kg']);

  await page.reload();
  await pressKeys(page, PIN);
  await expect(cartTotal(page)).toHaveText('29,400.00');
  await button(page, 'Clear the cart').click();
  await button(page, 'Parked (1)').click();
  await button(sheet(page), /^Tea/).click();
  await button(page, 'Exact cash').click();
  const [sale] = await salesOnServer(shop, 1);
  expect(sale.lines).toMatchObject([{ qty: 12, price: '900.00' }]);

  await openTab(page, 'More');
  const flags = async () => (await server.admin.get(`/shifts/${sale.shiftId}/report`)).flags;
  await expect.poll(flags).toContainEqual({ code: 'cart_removals', count: 1, amount: '29400.00' });
});

test('a keyboard scanner adds items wherever the focus is', async ({ page, shop }) => {
  await shop.product({ name: 'Tea', article: '315' });
  await shop.product({ name: 'Soap', barcodes: ['315', '4780012345677'] });
  await startSelling(page, shop);

  await button(page, 'Tea').click();
  await page.keyboard.type('4780012345677\n');
  await field(page, 'Search').fill('315');
  await expect(page.getByTestId('results').getByRole('button')).toHaveCount(2);
  await page.keyboard.press('Enter');
  await expect(cartLines(page).getByTestId('quantity')).toHaveText(['1', '2']);
  await expect(field(page, 'Search')).toHaveValue('');

  await page.keyboard.type('4006381333931\n');
  await expect(text(page, 'Not in branch catalog')).toBeVisible();
  await expect(button(page, 'Add')).toBeHidden();
});

test("an earlier sale is found by its number, printed and returned, and today's is voided", async ({
  page,
  shop,
  server,
}) => {
  const tea = await shop.product({ name: '<b>Tea</b>', price: '5000', stock: 10 });
  const earlier = await shop.openShift({}, server.admin);
  const lines = [{ productId: tea.id, qty: 3, price: '4000' }];
  await server.admin.post('/sales', {
    id: crypto.randomUUID(),
    shiftId: earlier.id,
    number: '77-005',
    lines,
    method: 'card',
  });
  await startSelling(page, shop);

  await button(page, tea.name).click();
  await button(page, 'Exact cash').click();
  await button(page, /Paid/).click();
  await button(page, 'Void').click();
  await field(page, 'Reason').fill('Wrong item');
  await button(sheet(page), 'Void').click();
  await expect(text(page, /^Wrong item/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Receipts').click();
  await field(page, 'Search').fill('77 5');
  await button(page, /Receipt 77-005/).click();
  await button(page, 'Print').click();
  const printed = page.frameLocator('iframe[data-print]').locator('body');
  await expect(printed).toContainText('Not a fiscal receipt');
  await expect(printed).toContainText('<b>Tea</b>');

  await button(page, 'Return').click();
  await button(page, `One more ${tea.name}`).click();
  await expect(sheet(page)).toContainText('Back to the card4,000.00');
  await button(page, 'Confirm the return').click();
  await expect(button(page, 'Void the return')).toBeVisible();
  await expect.poll(async () => (await server.admin.get(`/products/${tea.id}`)).stock).toBe(8);
});

test('long lists stay short while another screen covers them', async ({ page, shop, server }) => {
  const rows = Array.from({ length: 1500 }, (_, index) => `Item ${index},100`);
  await server.admin.post(`/products/import?branchId=${shop.branch.id}`, fileForm(['name,price', ...rows].join('\n')));
  await startSelling(page, { ...shop, cashier: server.admin });
  await button(page, 'Item 0').click();
  await button(page, 'Exact cash').click();
  await openFromMenu(page, 'Catalog');
  await button(page, /Item/).first().click();

  // A change of the catalog makes both covered lists draw again.
  await shop.product({ name: 'Apple' });
  await button(page, 'Archive').click();
  await page.waitForTimeout(3000);
  expect(await page.getByText(/^Item \d+$/).count()).toBeLessThan(150);
});
