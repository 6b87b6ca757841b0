import { signIn as signInToApi } from '../apps/server/src/testing/client.ts';
import { button, field, openFromMenu, signIn, text } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

test('a new install is led from its first branch to its first employee', async ({ page, server }) => {
  await signIn(page, server.admin);
  await button(page, 'Create your first branch').click();
  await field(page, 'Name').fill('Chilonzor');
  await field(page, 'Timezone').fill('Toshkent');
  await button(page, 'Save').click();
  await expect(text(page, 'Give a timezone such as Asia/Tashkent.')).toBeVisible();
  await button(page, 'Tashkent').click();
  await page.getByRole('switch', { name: 'Blind count' }).click();
  await field(page, 'Cash rounding step').fill('500');
  await field(page, 'Largest discount, %').fill('7,5');
  await field(page, 'Scale label prefix').fill('22');
  await button(page, 'Save').click();

  await button(page, 'Add a product').click();
  await button(page, 'New product').click();
  await field(page, 'Name').fill('Tea');
  await field(page, 'Price').fill('12000');
  await button(page, 'Save').click();
  await expect(button(page, /Tea/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Add a cash category').click();
  await button(page, 'Add the starter set').click();
  await expect(button(page, /^Lunch/)).toBeVisible();
  await button(page, 'Back').click();

  await expect(text(page, '3 of 4 done')).toBeVisible();
  await button(page, 'Add an employee').click();
  await field(page, 'Name').fill('Dilnoza Karimova');
  await field(page, 'Login').fill('Admin');
  await field(page, 'Password').fill('spring-2027');
  await button(page, 'Save').click();
  await expect(text(page, 'The login "admin" is taken.')).toBeVisible();
  await field(page, 'Login').fill('dilnoza');
  await button(page, 'Save').click();
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await expect(text(page, 'Set up your shop')).toBeHidden();

  const dilnoza = await signInToApi(server.url, 'dilnoza', 'spring-2027');
  expect((await dilnoza.get('/branches')).items).toMatchObject([
    { name: 'Chilonzor', blindCount: true, roundingStep: '500.00', discountCeiling: 7.5, scalePrefix: '22' },
  ]);

  await test.step('an employee can be deactivated, and the last admin cannot', async () => {
    await openFromMenu(page, 'Employees');
    for (const name of [/^Dilnoza/, /^Administrator/]) {
      await button(page, name).click();
      await page.getByRole('switch', { name: 'Can sign in' }).click();
      await button(page, 'Save').click();
    }
    await expect(text(page, 'The last active administrator cannot be removed.')).toBeVisible();
    expect(await dilnoza.refusal('/branches', undefined, 'GET')).toBe('401 not_signed_in');
  });
});
