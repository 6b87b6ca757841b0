import { read, utils } from '@e965/xlsx';
import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { hire, openShop, saleOf, uuid, type Shop } from '../apps/server/src/testing/shop.ts';
import { button, field, openFromMenu, openTab, sheet, signIn, text } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

/** A tappable line of the report, such as "Sales 250.00". */
const line = (page: Page, label: string, value: string) => button(page, `${label} ${value}`);
const back = (page: Page) => button(page, 'Back').click();

/** Sales of 100 in cash and 150 by card, and an expense of 30, on an opening of 500. */
async function workedShift(shop: Shop, cashier = shop.cashier) {
  const shift = await shop.openShift({ openingCash: '500' }, cashier);
  const [tea, honey, rent] = [
    await shop.product(),
    await shop.product({ name: 'Honey', price: '150' }),
    await shop.category(),
  ];
  await cashier.post('/sales', saleOf(shift, tea, { number: 'A-1' }));
  await cashier.post('/sales', saleOf(shift, honey, { number: 'A-2', method: 'card' }));
  await cashier.post('/cash-operations', { id: uuid(), shiftId: shift.id, categoryId: rent.id, amount: '30' });
  const submit = (countedCash: string) => cashier.post(`/shifts/${shift.id}/submit`, { id: uuid(), countedCash });
  return { ...shift, tea, submit, report: () => cashier.get(`/shifts/${shift.id}/report`) };
}

async function openOwnReport(page: Page) {
  await openFromMenu(page, 'Shifts');
  await button(page, /Dilnoza Karimova/).click();
}

test('acceptance 6: the report adds up two sales and an expense, and submitting closes it', async ({ page, shop }) => {
  const shift = await workedShift(shop);
  await signIn(page, shop.cashier);
  await openOwnReport(page);
  await expect(line(page, 'Sales', '250.00')).toBeVisible();
  await expect(line(page, 'Expenses', '30.00')).toBeVisible();
  await expect(line(page, 'Rent (1)', '30.00')).toBeVisible();
  await expect(line(page, 'Expected cash', '570.00')).toBeVisible();

  await line(page, 'Card', '150.00').click();
  await expect(button(page, /^Sale A-/)).toHaveText([/A-2.*150\.00/]);
  await back(page);

  await button(page, 'Submit for review').click();
  await expect(text(page, 'Submitted')).toBeVisible();
  await expect.poll(shift.report).toMatchObject({ status: 'submitted', salesTotal: '250.00', expenseTotal: '30.00' });
});

test('acceptance 7: a rejection reaches the cashier, who fixes the report for approval', async ({
  page,
  newPhone,
  shop,
  server,
}) => {
  const shift = await workedShift(shop);
  await shift.submit('590');
  const admin = await newPhone();
  await signIn(admin, server.admin);
  await openFromMenu(admin, 'Review');
  await button(admin, /Chilonzor.*250\.00.*Over 20\.00/).click();
  await button(admin, 'Reject').click();
  await button(sheet(admin), 'Reject').click();
  await expect(text(sheet(admin), 'Fill this in')).toBeVisible();
  await button(sheet(admin), 'Recount').click();
  await button(sheet(admin), 'Reject').click();
  await expect(text(admin, 'Rejected')).toBeVisible();
  await back(admin);

  await signIn(page, shop.cashier);
  await button(page, 'Notifications, unread: 1').click();
  await button(page, /was rejected: Recount/).click();
  await button(page, 'Void a record').click();
  await button(page, /^Rent/).click();
  await button(sheet(page), 'Void').click();
  await button(sheet(page), 'Entered twice').click();
  await button(sheet(page), 'Void').click();
  await expect(button(page, /^Rent.*Voided/)).toBeVisible();
  await back(page);

  await button(page, 'Recount').click();
  await field(sheet(page), 'Counted cash').fill('600');
  await expect(text(sheet(page), 'The drawer matches')).toBeVisible();
  await button(sheet(page), 'Save count').click();
  await field(page, 'Comment').fill('The rent was not paid');
  await button(page, 'Submit for review').click();
  await expect.poll(shift.report).toMatchObject({ status: 'submitted', difference: '0.00' });

  await back(admin);
  await openFromMenu(admin, 'Review');
  await button(admin, /Chilonzor.*The drawer matches.*Voids/).click();
  await expect(text(admin, 'The rent was not paid')).toBeVisible();
  await button(admin, 'Added and voided records').click();
  await expect(button(admin, /^(Rent|Sale A-)/)).toHaveText([/Rent.*Entered twice/]);
  await back(admin);
  await button(admin, 'Approve').click();
  await expect(text(admin, 'Approved')).toBeVisible();
  expect(await shift.report()).toMatchObject({ status: 'approved', expenseTotal: '0.00', countedCash: '600.00' });
});

test('offline, a blind and required count is made by banknote and the report waits to be sent', async ({
  page,
  server,
}) => {
  const shop = await openShop(server.admin, { blindCount: true, countRequired: true });
  const shift = await workedShift(shop);
  await signIn(page, shop.cashier);
  await openOwnReport(page);
  await expect(line(page, 'Sales', '250.00')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('570.00')).toHaveCount(0);

  await button(page, 'Submit for review').click();
  await sheet(page).getByRole('radio', { name: 'By banknote' }).click();
  await field(sheet(page), 'Notes of 1,000').fill('2');
  await field(sheet(page), 'Coins and other').fill('70');
  await button(sheet(page), 'Save and submit').click();
  await expect(text(page, 'The drawer holds 1,500.00 more than it should.')).toBeVisible();
  await expect(text(page, 'Pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, 'Pending')).toBeHidden();
  expect(await shift.report()).toMatchObject({ status: 'submitted', countedCash: '2070.00' });
});

test('an admin clears the inbox: one by one, all together, an abandoned shift, then the export', async ({
  page,
  shop,
  server,
}) => {
  const cashierNamed = (name: string) => hire(server.admin, [shop.branch.id], { name });
  const shifts = [];
  for (const [name, counted] of [
    ['Aziz', '570'],
    ['Bobur', '570'],
    ['Kamola', '500'],
    ['Laylo', '560'],
  ])
    shifts.push({ ...(await workedShift(shop, await cashierNamed(name))), counted });
  for (const { submit, counted } of shifts) await submit(counted);
  await shop.openShift({ openedAt: new Date(Date.now() - 20 * 3_600_000).toISOString() });
  const statuses = () => Promise.all(shifts.map(async ({ report }) => (await report()).status));

  await signIn(page, server.admin);
  await openTab(page, 'More');
  await expect(button(page, /^Chilonzor.*To review: 4/)).toBeVisible();
  await openFromMenu(page, 'Review');
  await button(page, /Laylo.*Short 10\.00/).click();
  await button(page, 'Approve').dblclick({ delay: 80 });
  await expect(text(page, 'The drawer holds 70.00 less than it should.')).toBeVisible();
  await back(page);

  await button(page, 'Approve all without flags (2)').click();
  await button(sheet(page), 'Approve these (2)').click();
  await expect(text(page, 'Waiting for review: 1')).toBeVisible();
  expect(await statuses()).toEqual(['approved', 'approved', 'submitted', 'approved']);

  await button(page, /Dilnoza Karimova · since/).click();
  await button(page, 'Submit for the cashier').click();
  await button(sheet(page), 'Left open').click();
  await button(sheet(page), 'Submit for review').click();
  await expect(button(page, 'Approve')).toBeVisible();
  await back(page);

  await button(page, 'Export to Excel').click();
  const downloading = page.waitForEvent('download');
  await button(sheet(page), 'Get the file').click();
  const { Sheets } = read(readFileSync(await (await downloading).path()));
  expect(utils.sheet_to_json(Sheets.Reports)).toContainEqual(
    expect.objectContaining({ Cashier: 'Laylo', Difference: -10 }),
  );
});

test('a forgotten entry goes into a rejected shift while a newer one is open, and the report prints', async ({
  page,
  shop,
  server,
}) => {
  const shift = await workedShift(shop);
  await shop.category({ name: '<i>Taxi</i>' });
  const { version } = await shift.submit('545');
  const newer = await shop.openShift();
  await server.admin.post(`/shifts/${shift.id}/reject`, { version, reason: 'An entry is missing' });

  await signIn(page, shop.cashier);
  await button(page, /An entry is missing/).click();
  await button(page, 'Add a forgotten entry').click();
  await page.getByRole('radio', { name: 'Expense' }).click();
  await button(page, /Taxi/).click();
  await field(page, 'Amount').fill('25');
  await button(page, 'Save').click();
  await expect(text(page, 'The drawer matches, and there are no flags.')).toBeVisible();
  await button(page, 'Submit for review').click();
  await expect.poll(shift.report).toMatchObject({ status: 'submitted', expenseTotal: '55.00' });
  expect(await shop.cashier.get(`/shifts/${newer.id}/report`)).toMatchObject({ status: 'open', expenseTotal: '0.00' });

  await button(page, 'Share as PDF').click();
  await expect(page.frameLocator('iframe[data-print]').locator('body')).toContainText(
    /<i>Taxi<\/i> \(1\)\s*25\.00.*Expected cash\s*545\.00/s,
  );
});
