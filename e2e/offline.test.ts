import { hire, uuid } from '../apps/server/src/testing/shop.ts';
import { button, field, openFromMenu, openShift, openTab, PIN, pressKeys, sheet, signIn, text } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

const oldDebt = (shift: { id: string }) => ({
  id: uuid(),
  shiftId: shift.id,
  debtorName: 'Test Buyer',
  amount: '150',
  dueDate: '2099-01-01',
});

async function payDebt(page, amount: string) {
  await openTab(page, 'Debts');
  await button(page, /Test Buyer/).click();
  await button(page, 'Accept payment').click();
  await field(page, 'Amount').fill(amount);
  await button(sheet(page), 'Accept payment').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();
}

test('acceptance 10: a cash income made offline is pending, and syncs on reconnecting', async ({ page, shop }) => {
  await shop.category({ kind: 'income', name: 'Top-up', templates: ['5000'] });
  const shift = await shop.openShift();
  const entries = async () => (await shop.cashier.get(`/cash-operations?shiftId=${shift.id}`)).items;
  await signIn(page, shop.cashier);
  await openTab(page, 'Cash');
  await button(page, 'Top-up').click();

  await page.context().setOffline(true);
  await button(page, '5,000').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Offline. Waiting to send: 1')).toBeVisible();
  await expect(text(page, 'Pending')).toBeVisible();
  expect(await entries()).toEqual([]);

  await page.context().setOffline(false);
  await expect(text(page, 'Pending')).toBeHidden();
  expect(await entries()).toMatchObject([{ kind: 'income', amount: '5000.00' }]);
});

test.describe('with the app kept by the browser', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a whole shift is worked from a cold start with no server, across two tabs', async ({ page, shop, server }) => {
    await shop.product({ name: 'Tea', price: '12000' });
    await shop.category({ templates: ['2000'] });
    const earlier = await shop.openShift();
    await shop.cashier.post('/debts', oldDebt(earlier));
    await shop.cashier.post(`/shifts/${earlier.id}/submit`, { id: uuid() });
    await signIn(page, shop.cashier);
    await openFromMenu(page, 'Sync');
    await expect(text(page, 'Last synced').locator('..')).toContainText(/\d\d:\d\d/);
    await button(page, 'Back').click();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));

    const { port } = new URL(server.url);
    server.app.server.close().closeAllConnections();
    await page.reload();
    await pressKeys(page, PIN);
    await openShift(page);
    for (const name of ['Tea', 'Exact cash']) await button(page, name).click();
    await payDebt(page, '50');

    const second = await page.context().newPage();
    await second.goto('/');
    await expect(text(page, /open in another tab/)).toBeVisible();
    await pressKeys(second, PIN);
    await openTab(second, 'Cash');
    for (const name of ['Rent', '2,000', 'Save']) await button(second, name).click();
    await expect(button(second, 'Offline. Waiting to send: 4')).toBeVisible();

    await button(page, 'Use it here').click();
    await pressKeys(page, PIN);
    await button(page, /^Shift report/).click();
    await expect(button(page, 'Expected cash 10,050.00')).toBeVisible();
    await button(page, 'Submit for review').click();
    await expect(text(page, 'Submitted')).toBeVisible();

    server.app.server.listen(Number(port), '127.0.0.1');
    await page.reload();
    await expect
      .poll(async () => {
        const [latest] = (await server.admin.get('/shifts')).items;
        return server.admin.get(`/shifts/${latest.id}/report`);
      })
      .toMatchObject({ status: 'submitted', salesTotal: '12000.00', expectedCash: '10050.00' });
  });
});

test('refused records say why, and are repaired from the sync screen', async ({ page, shop, server }) => {
  const colleague = await hire(server.admin, [shop.branch.id]);
  const colleaguesShift = await shop.openShift({}, colleague);
  const debt = await colleague.post('/debts', oldDebt(colleaguesShift));
  await signIn(page, shop.cashier);
  await expect(button(page, 'Open shift')).toBeVisible();

  await page.context().setOffline(true);
  await openShift(page);
  await payDebt(page, '100');
  const onOtherPhone = await shop.openShift();
  await colleague.post(`/debts/${debt.id}/payments`, { id: uuid(), shiftId: colleaguesShift.id, amount: '120' });
  await page.context().setOffline(false);

  await button(page, 'Refused by the server: 1').click();
  await expect(text(page, 'You already have an open shift.')).toBeVisible();
  await expect(text(page, 'Held back')).toBeVisible();
  await button(page, 'Move to my open shift').click();
  await button(sheet(page), 'Move to my open shift').click();
  await expect(text(page, 'Keep 30.00 and hand back 70.00.')).toBeVisible();
  await button(page, 'Accept the remainder and hand back the rest').click();

  await expect(text(page, 'Everything on this phone has reached the server.')).toBeVisible();
  expect(await shop.cashier.get(`/shifts/${onOtherPhone.id}/records`)).toMatchObject({
    debtPayments: [{ amount: '30.00' }],
    failed: [],
  });
});
