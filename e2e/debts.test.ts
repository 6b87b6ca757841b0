import { addDays, dayIn } from '@crm/core/time';
import { uuid } from '../apps/server/src/testing/shop.ts';
import { button, field, openTab, sheet, signIn, text } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

const yesterday = () => addDays(dayIn(Date.now(), 'Asia/Tashkent'), -1);

test('acceptance 3: a sale on a debt due yesterday is listed as overdue', async ({ page, shop }) => {
  await shop.product({ name: 'Tea', price: '150' });
  await shop.openShift();
  await signIn(page, shop.cashier);
  await button(page, /^Tea/).click();
  await button(page, 'Pay').click();
  await button(sheet(page), 'Debt').click();
  await field(page, 'Debtor name').fill('Test Buyer');
  await field(page, 'Due date').fill(yesterday());
  await button(page, 'Confirm').click();

  await openTab(page, 'Debts');
  await expect(button(page, /^Test Buyer/)).toContainText(/150\.00.*Overdue/);
  await expect
    .poll(async () => (await shop.cashier.get(`/debts?branchId=${shop.branch.id}&overdue=true`)).items)
    .toMatchObject([{ debtorName: 'Test Buyer', remaining: '150.00' }]);
});

test('acceptance 4: a payment above the debt is refused, and a partial one is kept', async ({ page, shop }) => {
  const shift = await shop.openShift();
  const terms = { debtorName: 'Test Buyer', amount: '150', dueDate: '2099-01-01' };
  const debt = await shop.cashier.post('/debts', { id: uuid(), shiftId: shift.id, ...terms });
  await signIn(page, shop.cashier);
  await openTab(page, 'Debts');
  await button(page, /Test Buyer/).click();
  await button(page, 'Accept payment').click();

  await field(page, 'Amount').fill('200');
  await button(sheet(page), 'Accept payment').click();
  await expect(text(page, 'The payment is more than the 150.00 still owed.')).toBeVisible();
  await field(page, 'Amount').fill('50');
  await button(sheet(page), 'Accept payment').click();

  await expect(text(page, 'Remaining').locator('..')).toContainText('100.00');
  await expect(button(page, 'Void the payment')).toHaveCount(1);
  await expect
    .poll(() => shop.cashier.get(`/debts/${debt.id}`))
    .toMatchObject({ remaining: '100.00', payments: [{ amount: '50.00' }] });
});

test('offline, two debts go to one debtor, and are sorted, filtered and found', async ({ page, shop }) => {
  await shop.openShift({ openingCash: '50000' });
  await signIn(page, shop.cashier);
  await openTab(page, 'Debts');
  await expect(text(page, 'Nobody owes anything.')).toBeVisible();
  await page.context().setOffline(true);

  await button(page, 'New debt').click();
  await field(page, 'Amount').fill('1 250 000');
  await field(page, 'Debtor name').fill('Oʻktam aka');
  await field(page, 'Phone').fill('+998 90 123 45 67');
  await field(page, 'Due date').fill(yesterday());
  await button(page, 'Save').click();

  await button(page, 'New debt').click();
  await field(page, 'Amount').fill('30000');
  await field(page, 'Debtor name').fill('ўктам');
  await button(sheet(page), /Owes 1,250,000.00/).click();
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('switch', { name: 'Cash lent from the drawer' }).click();
  await button(page, 'Save').click();

  const rows = button(page, /^Oʻktam aka .* Due/);
  // The list reuses its rows, so their order on screen is not their order in the page.
  const topOf = async (hasText: RegExp) => (await rows.filter({ hasText }).boundingBox())!.y;
  await expect.poll(async () => (await topOf(/High priority.*Pending/)) < (await topOf(/Overdue.*Pending/))).toBe(true);
  await expect(text(page, '1,280,000.00')).toBeVisible();
  await button(page, 'Overdue (1)').click();
  await field(page, 'Search').fill('90 1234');
  await expect(rows).toHaveText([/1,250,000.00/]);
  await field(page, 'Search').fill('Olga');
  await expect(rows).toHaveCount(0);

  await page.context().setOffline(false);
  const stored = async () => (await shop.cashier.get(`/debts?branchId=${shop.branch.id}`)).items;
  await expect.poll(stored).toMatchObject([{ cashLent: true, priority: 'high' }, { overdue: true }]);
  expect(new Set((await stored()).map((debt: any) => debt.debtorId)).size).toBe(1);
});
