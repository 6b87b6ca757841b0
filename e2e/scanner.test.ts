import { button, field, text } from './support/app.ts';
import { holdUpBarcode, withFakeCamera } from './support/camera.ts';
import { expect, test } from './support/fixtures.ts';
import { cartLines, cartTotal, salesOnServer, startSelling } from './support/till.ts';

test.use({ launchOptions: withFakeCamera(), permissions: ['camera'] });

const WATER = '4780012345677';
const lastItem = (page) => page.getByRole('list', { name: 'Last item' });

test('acceptance 2: a scanned barcode puts one line of its item in the cart', async ({ page, shop }) => {
  await shop.product({ name: 'Water', price: '3000', barcode: WATER });
  await holdUpBarcode(WATER);
  await startSelling(page, shop);

  await button(page, 'Scan').click();
  await expect(lastItem(page)).toContainText('Water');
  // The code stays in view, and is read again several times meanwhile.
  await page.waitForTimeout(2000);
  await button(page, 'Done').click();
  await expect(cartLines(page).getByTestId('quantity')).toHaveText(['1']);
  await expect(cartTotal(page)).toHaveText('3,000.00');
});

test('an unknown code becomes a product and is sold with the server unreachable', async ({ page, shop, server }) => {
  await server.admin.patch(`/branches/${shop.branch.id}`, { cashiersAddProducts: true });
  await holdUpBarcode(`(01)0${WATER}(21)Ab3xY9`, 'gs1datamatrix');
  await startSelling(page, shop);
  await expect(text(page, 'The catalog is empty.')).toBeVisible();
  server.switches.offline = true;

  await button(page, 'Scan').click();
  await expect(text(page, 'Not in branch catalog')).toBeVisible();
  await button(page, 'Add').click();
  await field(page, 'Name').fill('Water');
  await field(page, 'Price').fill('3 500');
  await button(page, 'Add to cart').click();
  await expect(lastItem(page)).toContainText('Water');
  await button(page, 'Done').click();
  await button(page, 'Exact cash').click();
  await expect(text(page, 'Paid')).toBeVisible();

  server.switches.offline = false;
  const [sale] = await salesOnServer(shop, 1);
  expect(sale.total).toBe('3500.00');
  expect(await server.admin.get(`/products/${sale.lines[0].productId}`)).toMatchObject({
    name: 'Water',
    barcode: WATER,
  });
});

test.describe(() => {
  test.use({ permissions: [] });

  test('with the camera denied, a scale label is typed instead', async ({ page, shop, server }) => {
    await server.admin.patch(`/branches/${shop.branch.id}`, { scalePrefix: '22' });
    await shop.product({ name: 'Cheese', price: '84000', unit: 'kg', article: '00042' });
    await startSelling(page, shop);
    await expect(button(page, 'Cheese')).toBeVisible();

    await button(page, 'Scan').click();
    await expect(text(page, /^The camera is not allowed/)).toBeVisible();
    await field(page, 'Barcode').fill('2200042003504');
    await button(page, 'Add').click();
    await expect(lastItem(page)).toContainText('29,400.00');
  });
});
