import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { allProducts } from '../apps/server/src/testing/catalog.ts';
import { button, field, openFromMenu, sheet, signIn, text } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

async function chooseFile(page: Page, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'prices.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('an admin creates, edits, restocks and archives a product', async ({ page, server, shop }) => {
  await shop.product({ name: 'Water', barcode: '47800557', group: 'Drinks' });
  await signIn(page, server.admin);
  await openFromMenu(page, 'Catalog');
  await button(page, 'New product').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Fill this in')).toBeVisible();

  await field(page, 'Name').fill('Чай зелёный');
  await field(page, 'Price').fill('12 500,5');
  await field(page, 'Barcode').fill('47800557');
  await expect(text(page, /belongs to "Water"/)).toBeVisible();
  await field(page, 'Barcode').fill('4780012345677');
  // With no camera, the scanner asks for the code.
  await button(page, 'Scan').click();
  await field(sheet(page), 'Barcode').fill('073512004187');
  await button(sheet(page), 'Add').click();
  await button(page, 'Drinks').click();
  await field(page, 'Stock').fill('4');
  await button(page, 'Save').dblclick();

  await field(page, 'Search').fill('chay');
  await expect(button(page, /^Water/)).toBeHidden();
  await button(page, /^Чай зелёный/).click();
  const [, tea, extra] = await allProducts(server.admin, shop.branch.id);
  expect(extra).toBeUndefined();
  expect(tea).toMatchObject({
    price: '12500.50',
    barcodes: ['4780012345677', '073512004187'],
    group: 'Drinks',
    stock: 4,
  });

  await button(page, 'Edit').click();
  await field(page, 'Price').fill('13000');
  await server.admin.patch(`/products/${tea.id}`, { article: 'T7' });
  server.switches.offline = true;
  await button(page, 'Save').click();
  await expect(text(page, 'No connection')).toBeVisible();
  server.switches.offline = false;
  await button(page, 'Save').click();
  await expect(text(page, '13,000.00')).toBeVisible();
  await expect(text(page, 'T7')).toBeVisible();

  await button(page, 'Receive stock').click();
  await field(page, 'Quantity received').fill('20');
  await button(sheet(page), 'Save').click();
  await expect(text(page, '+20')).toBeVisible();
  await button(page, 'Adjust stock').click();
  await field(page, 'Quantity counted').fill('21');
  await button(page, 'Damaged').click();
  await button(sheet(page), 'Save').click();
  await expect(text(page, '−3')).toBeVisible();

  await button(page, 'Archive').click();
  await button(sheet(page), 'Archive').click();
  await expect(button(page, 'Restore')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Archived (1)').click();
  await expect(button(page, /^Чай зелёный.*21 pcs/)).toBeVisible();
});

test('an admin maps, previews and imports a file, then exports the catalog', async ({ page, server, shop }) => {
  await signIn(page, server.admin);
  await openFromMenu(page, 'Catalog');
  await expect(text(page, /^No products yet/)).toBeVisible();
  await button(page, 'Import').click();
  await chooseFile(page, 'Название;Штрихкод;Цена 1;Цена 2\nЧай;4780012345677;10 000;12 500,50\nСок;4,78E+12;1;2\n');
  await expect(text(page, /^No column is clearly the retail price/)).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();

  await button(page, /^Price/).click();
  await page.getByRole('radio', { name: /Цена 2/ }).click();
  await page.getByRole('radio', { name: 'Preview' }).click();
  await expect(text(page, '12,500.50')).toBeVisible();
  expect(await allProducts(server.admin, shop.branch.id)).toEqual([]);

  await button(page, 'Import').click();
  await expect(text(page, 'Row 3 · Сок')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, /^Чай.*12,500\.50/)).toBeVisible();

  await button(page, 'Export').click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  const download = page.waitForEvent('download');
  await button(sheet(page), 'Export').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('Чай,,4780012345677,,pcs,12500.50');
});

test('an admin adds products in a row from a scan, and copies them to another branch', async ({
  page,
  server,
  shop: _,
}) => {
  const other = await server.admin.post('/branches', { name: 'Yunusobod', timezone: 'Asia/Tashkent' });
  await signIn(page, server.admin);
  await openFromMenu(page, 'Catalog');
  await button(page, 'Scan').click();
  await field(sheet(page), 'Barcode').fill('47800557');
  await button(sheet(page), 'Add').click();
  await field(page, 'Name').fill('Cheese');
  await page.getByRole('radio', { name: 'By weight' }).click();
  await field(page, 'Price per kg').fill('84000');
  await field(page, 'Stock, kg').fill('2,5');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Name')).toHaveValue('');
  await field(page, 'Name').fill('Rice');
  await field(page, 'Price per kg').fill('18000');
  await button(page, 'Save').click();
  await expect(button(page, /^Cheese.*2\.500 kg/)).toBeVisible();

  await button(page, 'Copy').click();
  await button(page, 'To branch').click();
  await page.getByRole('radio', { name: 'Yunusobod' }).click();
  await button(sheet(page), 'Copy').click();
  await expect(button(page, 'Done')).toBeVisible();
  expect(await allProducts(server.admin, other.id)).toMatchObject([
    { name: 'Cheese', barcode: '47800557', stock: 0 },
    { name: 'Rice', barcode: null, unit: 'kg' },
  ]);
});
