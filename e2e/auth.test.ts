import { hire } from '../apps/server/src/testing/shop.ts';
import { button, field, openFromMenu, openShift, openTab, PIN, pressKeys, sheet, signIn, text } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

async function givePassword(page, { user, password }) {
  await field(page, 'Login').fill(user.login);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function choosePin(page, pin: string) {
  await pressKeys(page, pin);
  await button(page, 'Continue').click();
}

test('acceptance 1: a new employee signs in, is asked for a PIN, and reaches Home', async ({ page, shop }) => {
  await page.goto('/');
  await givePassword(page, { ...shop.cashier, password: 'not-the-password' });
  await expect(text(page, 'The login or password is wrong.')).toBeVisible();
  await expect(field(page, 'Login')).toHaveValue(shop.cashier.user.login);

  await givePassword(page, shop.cashier);
  await expect(text(page, 'Set a PIN')).toBeVisible();
  await pressKeys(page, '025');
  await expect(button(page, 'Continue')).toBeDisabled();
  await choosePin(page, '801');
  await expect(page.getByRole('tab')).toHaveText([/Sales/, /Cash/, /Debts/, /Tasks/, /More/]);
  await expect(button(page, 'Open shift')).toBeVisible();

  await test.step('the PIN and the password can be changed, and the choices outlast a reload', async () => {
    await openFromMenu(page, 'Settings');
    await button(page, 'Change PIN').click();
    await pressKeys(sheet(page), '025801');
    await expect(text(page, /new PIN/)).toBeVisible();
    await choosePin(page, '4444');
    await button(page, 'Change password').click();
    await field(page, 'Current password').fill(shop.cashier.password);
    await field(page, 'New password').fill('a-better-password');
    await button(page, 'Save').click();
    await expect(text(page, 'Password changed')).toBeVisible();
    await page.getByRole('radio', { name: 'Dark' }).click();
    await page.getByRole('radio', { name: 'Русский' }).click();

    await page.reload();
    await expect(text(page, 'Введите PIN-код')).toBeVisible();
    await expect(page.locator('html')).toHaveClass(/dark/);
    await pressKeys(page, '4444');
    await expect(text(page, 'Сменить пароль')).toBeVisible();
  });
});

test('cashiers share a phone offline, and a queue outlasts a sign-out', async ({ page, shop, server }) => {
  await shop.product({ name: 'Tea' });
  const aziz = await hire(server.admin, [shop.branch.id], { name: 'Aziz Rahimov' });
  const sellers = async () => {
    const { items } = await server.admin.get('/shifts');
    const reports = await Promise.all(items.map(({ id }) => server.admin.get(`/shifts/${id}/report`)));
    return reports.map(({ userName, salesTotal }) => `${userName} ${salesTotal}`).sort();
  };
  await signIn(page, shop.cashier);
  await openShift(page);
  await button(page, 'Tea').click();
  await openFromMenu(page, 'Settings');
  await button(page, 'Add a cashier').click();
  await givePassword(page, aziz);
  await choosePin(page, '1379');
  await expect(button(page, 'Open shift')).toBeVisible();

  await page.context().setOffline(true);
  await openShift(page);
  await expect(button(page, 'Pay')).toBeDisabled();
  for (const name of ['Tea', 'Tea', 'Exact cash']) await button(page, name).click();
  await openFromMenu(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(text(page, /Records not sent yet: 2/)).toBeVisible();
  await button(sheet(page), 'Sign out').click();
  await expect(text(page, /Unsent records on this phone: 2/)).toBeVisible();

  await button(page, 'Back to the PIN').click();
  await pressKeys(page, PIN);
  await openTab(page, 'Sales');
  await button(page, 'Exact cash').click();
  await page.context().setOffline(false);
  await expect.poll(sellers).toEqual(['Dilnoza Karimova 100.00']);

  await server.admin.patch(`/users/${shop.cashier.user.id}`, { active: false });
  await expect(text(page, 'Your session has ended. Sign in again.')).toBeVisible({ timeout: 30_000 });
  await givePassword(page, aziz);
  await expect.poll(sellers).toEqual(['Aziz Rahimov 200.00', 'Dilnoza Karimova 100.00']);
});
