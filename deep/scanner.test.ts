import { chromium, expect as expectOnPage } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Papa from 'papaparse';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { fileForm } from '../apps/server/src/testing/catalog.ts';
import { serverForTests } from '../apps/server/src/testing/setup.ts';
import { openShop } from '../apps/server/src/testing/shop.ts';
import { catalogOf } from '../bench/lib/index.ts';
import { button, field } from '../e2e/support/app.ts';
import { holdUp, holdUpBarcode, withFakeCamera } from '../e2e/support/camera.ts';
import { cartTotal, salesOnServer, startSelling } from '../e2e/support/till.ts';

const folder = process.env.REAL_DATA!;
const server = serverForTests({ webRoot: fileURLToPath(new URL('../dist/web', import.meta.url)) });
const photos = readFileSync(join(folder, 'barcodes/expected.tsv'), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t'));

describe('the app with 50,000 real products', () => {
  const catalog = catalogOf(50_000, folder);
  let browser, page, shop;
  const lastItem = () => page.getByRole('list', { name: 'Last item' });

  beforeAll(async () => {
    shop = await openShop(server.admin);
    const imported = await server.admin.post(
      `/products/import?branchId=${shop.branch.id}`,
      fileForm(Papa.unparse(catalog)),
    );
    expect(imported).toMatchObject({ created: 50_000, errors: [] });
    for (const code of new Set(photos.map(([, , text]) => text))) {
      if (!catalog.some(({ barcode }) => barcode === code))
        await shop.product({ name: `Photo ${code}`, barcode: code });
    }
    await shop.product({ name: 'Zzz last' });

    browser = await chromium.launch(withFakeCamera());
    page = await browser.newPage({ viewport: { width: 390, height: 844 }, permissions: ['camera'], locale: 'en-US' });
    await startSelling(page, shop);
    await field(page, 'Search').fill('zzz last');
    await button(page, 'Zzz last').waitFor({ timeout: 180_000 });
  });
  afterAll(() => browser.close());

  test('one of them is found, scanned and sold', async () => {
    const { name, barcode, price } = catalog[31_337];
    await field(page, 'Search').fill(name.split(' ').reverse().join(' ').toUpperCase());
    await button(page, name).first().click();
    await holdUpBarcode(barcode.padStart(13, '0'));
    await button(page, 'Scan').click();
    await expectOnPage(lastItem().getByTestId('quantity')).toHaveText('2', { timeout: 20_000 });
    await button(page, 'Done').click();
    await button(page, 'Exact cash').click();
    expect((await salesOnServer(shop, 1))[0].lines).toMatchObject([{ name, price, qty: 2 }]);
  });

  test('at least 15 of the 30 photos add the right product, and none a wrong one', async () => {
    const outcomes = { right: [], unread: [], wrong: [] };
    for (const [file, , code] of photos) {
      holdUp(readFileSync(join(folder, 'barcodes', file)));
      await button(page, 'Scan').click();
      const shown = await lastItem()
        .innerText({ timeout: 4000 })
        .catch(() => undefined);
      const name = catalog.find(({ barcode }) => barcode === code)?.name ?? `Photo ${code}`;
      outcomes[!shown ? 'unread' : shown.includes(name) ? 'right' : 'wrong'].push(file);
      await button(page, 'Done').click();
      if (shown) await button(page, 'Clear the cart').click();
      await expectOnPage(cartTotal(page)).toHaveText('0.00');
    }
    console.log(`Photos read: ${outcomes.right.length} of ${photos.length}. Unread: ${outcomes.unread.join(', ')}`);
    expect(outcomes.wrong).toEqual([]);
    expect(outcomes.right.length).toBeGreaterThanOrEqual(15);
  });
});
