import type { Page } from '@playwright/test';
import { uuid } from '../apps/server/src/testing/shop.ts';
import { button, field, openFromMenu, openTab, pressKeys, sheet, signIn, text, visit } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const entriesIn = async (shop: any, shift: { id: string }) =>
  (await shop.cashier.get(`/cash-operations?shiftId=${shift.id}`)).items;

test('acceptance 5: a category shows only its own fields, and an entry takes three taps', async ({ page, shop }) => {
  await shop.category({ name: 'Rent', fields: ['amount', 'comment'], templates: ['50000', '120000'] });
  await shop.category({
    name: 'Fuel',
    fields: ['number', 'tariff'],
    requiredFields: ['number'],
    tariffs: ['Day', 'Night'],
  });
  const shift = await shop.openShift({ openingCash: '200000' });
  await signIn(page, shop.cashier);
  await openTab(page, 'Cash');

  await button(page, 'Rent').click();
  await expect(page.getByRole('textbox')).toHaveCount(2);
  await expect(field(page, 'Amount')).toBeVisible();
  await expect(field(page, 'Comment')).toBeVisible();
  await expect(button(page, 'Night')).toBeHidden();
  await button(page, '120,000').click();
  await button(page, 'Save').dblclick();
  await expect(text(page, '80,000.00')).toBeVisible();

  await test.step('a required number keeps its zeros, and an overdraft is asked about', async () => {
    await button(page, 'Fuel').click();
    await pressKeys(page, '95');
    await button(page, '000').click();
    await button(page, 'Night').click();
    await button(page, 'Save').click();
    await expect(text(page, 'Fill this in')).toBeVisible();
    await field(page, 'Number').fill('007');
    await button(page, 'Save').click();
    await button(sheet(page), 'Cancel').click();
    await expect(field(page, 'Amount')).toHaveValue('95 000');
    await button(page, 'Save').click();
    await button(sheet(page), 'Save anyway').click();
    await expect(text(page, '−15,000.00')).toBeVisible();
  });

  await test.step('an unclear amount stays in its field', async () => {
    await field(page, 'Amount').fill('1,250');
    await button(page, 'Save').click();
    await expect(text(page, /is unclear/)).toBeVisible();
    await expect(field(page, 'Amount')).toHaveValue('1,250');
  });

  await button(page, 'Entries (2)').click();
  await button(page, /007 · Night/).click();
  await button(sheet(page), 'Void').click();
  await button(sheet(page), 'Wrong amount').click();
  await button(sheet(page), 'Void').click();
  await expect(page.getByRole('heading', { name: /Fuel/ })).toContainText(/Expense0\.00/);
  await expect(page.getByRole('heading', { name: /Rent/ })).toContainText('−120,000.00');
  await expect
    .poll(() => entriesIn(shop, shift))
    .toMatchObject([
      { amount: '95000.00', number: '007', tariff: 'Night', voided: { reason: 'Wrong amount' } },
      { amount: '120000.00', categoryName: 'Rent', voided: null },
    ]);
});

test('a forgotten entry goes into the rejected shift, and a blind count gives no hint of the drawer', async ({
  page,
  shop,
  server,
}) => {
  await server.admin.patch(`/branches/${shop.branch.id}`, { blindCount: true });
  await shop.category({ templates: ['900000'] });
  const rejected = await shop.openShift({ openingCash: '77000' });
  const { version } = await shop.cashier.post(`/shifts/${rejected.id}/submit`, { id: uuid() });
  await server.admin.post(`/shifts/${rejected.id}/reject`, { version, reason: 'The rent is missing' });
  const newer = await shop.openShift();
  await signIn(page, shop.cashier);

  await visit(page, `/shifts/${rejected.id}`);
  await button(page, /forgotten entry/).click();
  await expect(text(page, 'Shown after the count')).toBeVisible();
  await button(page, '900,000').click();
  await button(page, 'Save').click();
  await expect.poll(() => entriesIn(shop, rejected)).toMatchObject([{ amount: '900000.00' }]);
  expect(await entriesIn(shop, newer)).toEqual([]);
});

test('an admin shapes a category beside its preview, copies it and archives it', async ({ page, shop, server }) => {
  const other = await server.admin.post('/branches', { name: 'Yunusobod', timezone: 'Asia/Tashkent' });
  const categoriesOf = async ({ id }: { id: string }) =>
    (await server.admin.get(`/cash-categories?branchId=${id}`)).items;
  const ask = (name: string, use: string) =>
    page
      .getByRole('group', { name: `Fields: ${name}` })
      .getByRole('radio', { name: use })
      .click();
  await signIn(page, server.admin);
  await openFromMenu(page, 'Cash categories');
  await button(page, 'New category').click();

  await radio(page, 'Income').click();
  await field(page, 'Name').fill('Top-up');
  await ask('Number', 'Required');
  await ask('Tariff', 'Optional');
  await ask('Comment', 'Off');
  await field(page, 'Tariff list').fill('Day\n\nNight');
  await field(page, 'Template 2').fill('10 000');
  await field(page, 'Template 3').fill('12,5');
  const preview = page.getByRole('region', { name: 'What the cashier sees' });
  for (const chip of ['Night', '10,000', '12.50']) await expect(button(preview, chip)).toBeVisible();
  await expect(field(preview, 'Number')).toBeVisible();
  await expect(field(preview, 'Comment')).toBeHidden();

  await page.getByRole('checkbox', { name: 'Yunusobod' }).click();
  server.switches.refusing = 503;
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').last()).toBeVisible();
  server.switches.refusing = 0;
  await button(page, 'Save').click();
  await button(page, /Top-up/).click();
  await page.getByRole('switch', { name: 'Archived' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /Top-up.*Archived/)).toBeVisible();

  const topUp = {
    kind: 'income',
    fields: ['amount', 'number', 'tariff'],
    requiredFields: ['number'],
    tariffs: ['Day', 'Night'],
    templates: ['10000.00', '12.50'],
  };
  expect(await categoriesOf(shop.branch)).toMatchObject([{ ...topUp, archived: true }]);
  expect(await categoriesOf(other)).toMatchObject([{ ...topUp, archived: false }]);
});
