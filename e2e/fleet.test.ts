import type { Page } from '@playwright/test';
import { paymeCaller } from '../tools/simulators/payme.ts';
import { startFleetSimulator, type FleetSimulator } from '../tools/simulators/yandex-fleet/index.ts';
import { button, field, openFromMenu, openTab, pressKeys, sheet, signIn, text, visit } from './support/app.ts';
import { test as base, expect } from './support/fixtures.ts';

const test = base.extend<{ yandex: FleetSimulator }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async yandex({}, provide) {
    const yandex = await startFleetSimulator();
    yandex.park.populate(3, 2);
    await provide(yandex);
    await yandex.close();
  },
  serverEnv: ({ yandex }, provide) => provide(yandex.env),
});

const driversOf = (yandex: FleetSimulator) => [...yandex.park.drivers.values()];
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(sheet(page), label).fill(value);
}

test('acceptance 11: an employee is refused the Fleet route', async ({ page, shop }) => {
  await signIn(page, shop.cashier);
  await openTab(page, 'More');
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(button(page, /Fleet|Payme/i)).toHaveCount(0);
  await visit(page, '/fleet');
  await expect(text(page, 'Access refused')).toBeVisible();
  expect((await shop.cashier.send('GET', '/fleet/drivers')).status).toBe(403);
});

test("acceptance 12: Retry of a failed credit shows the provider's text, then credits", async ({
  page,
  server,
  shop: _,
  yandex,
}) => {
  const [first, second] = driversOf(yandex);
  const before = [first.balance, second.balance];
  await signIn(page, server.admin);
  await openFromMenu(page, 'Payme');
  await choose(page, 'Registers');
  await button(page, 'Add register').click();
  await fill(page, { Name: 'Park', 'Merchant id': 'kassa-1', Key: 'live-key', 'Account field': 'callsign' });
  await button(sheet(page), 'Save').click();
  await button(page, /kassa-1/).click();
  const endpoint = await text(sheet(page), /\/api\/payme\/merchant\//).innerText();
  await button(sheet(page), 'Close').click();

  yandex.fates.push({ failsWith: 'Account is frozen' }, { failsWith: 'Account is still frozen' });
  await paymeCaller(endpoint, 'live-key', 'callsign').pay('1001', 50_000_00);
  await choose(page, 'Receipts');
  await button(page, /50,000\.00/).click();
  await expect(text(page, 'Account is frozen')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(text(page, 'Account is still frozen')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(text(page, 'Credited')).toBeVisible();
  expect(first.balance).toBe(before[0] + 50_000_00);

  await button(page, 'Cancel credit').click();
  await expect(text(page, /This does not refund the payer/)).toBeVisible();
  await button(page, 'Debit the driver').click();
  await button(page, 'Assign to driver').click();
  await button(sheet(page), /1002/).click();
  await button(page, 'Credit').click();
  await expect.poll(() => [first.balance, second.balance]).toEqual([before[0], before[1] + 50_000_00]);
});

test('a quick operation shows who matched, refuses a shared call sign, and needs a connection', async ({
  page,
  server,
  shop: _,
  yandex,
}) => {
  const [driver] = driversOf(yandex);
  const before = driver.balance;
  await server.admin.get(`/fleet/drivers/${yandex.park.addDriver({ carId: driver.carId }).id}`);
  await signIn(page, server.admin);
  await openFromMenu(page, 'Fleet');
  await button(page, 'Quick operation').click();
  await fill(page, { 'Call sign or phone': '1001', Amount: '25 000' });
  await expect(text(page, /Several drivers match/)).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await fill(page, { 'Call sign or phone': '90 100-00-00' });
  await expect(text(sheet(page), 'Aliyev Aziz')).toBeVisible();
  await choose(page, 'Debit');

  server.switches.offline = true;
  await button(page, 'Send').click();
  await expect(text(sheet(page), 'No connection')).toBeVisible();
  server.switches.offline = false;
  await button(page, 'Send').click();
  await expect(text(page, 'Done')).toBeVisible();
  expect(driver.balance).toBe(before - 25_000_00);
});

test('an admin adds a driver, links and replaces a car, and reads the card', async ({
  page,
  server,
  shop: _,
  yandex,
}) => {
  await signIn(page, server.admin);
  await openFromMenu(page, 'Fleet');
  await button(page, 'Add driver').click();
  await fill(page, {
    'Last name': 'Sobirov',
    'First name': 'Anvar',
    Phone: '97 700 12 34',
    'Licence number': 'AG7654321',
    'Licence issued': '2020-01-01',
    'Licence expires': '2030-01-01',
    'Date of birth': '1990-02-03',
  });
  await button(page, 'Standard 3%').click();
  await button(sheet(page), 'Save').click();
  await expect(text(page, 'AG7654321')).toBeVisible();

  await button(page, 'Car').click();
  await button(page, 'Add car').click();
  await fill(page, { Make: 'Kia', Model: 'K5', Year: '2022', 'Plate number': '01Z777ZZ', 'Call sign': '777' });
  await button(sheet(page), 'Save').click();
  await expect(text(page, /will drive Kia K5/)).toBeVisible();
  await button(page, 'Link car').last().click();
  await button(page, 'Replace car').click();
  await button(sheet(page), /1002/).click();
  await expect(text(page, /will drive Chevrolet Nexia/)).toBeVisible();
  await button(page, 'Replace car').last().click();
  await expect(text(page, '01A101BC')).toBeVisible();

  yandex.park.addRide(driversOf(yandex).at(-1)!.id, 40_000_00, 'card');
  const shown = { Earnings: '34,000.00', Statement: '−4,800.00', Orders: 'Completed', History: /01Z777ZZ → / };
  for (const [tab, expected] of Object.entries(shown)) {
    await button(page, tab).click();
    await expect(text(page, expected)).toBeVisible();
  }
});

test("a cashier's entry for a driver fails with the park's words, and Retry posts it", async ({
  page,
  shop,
  yandex,
}) => {
  const [driver] = driversOf(yandex);
  const before = driver.balance;
  yandex.fates.push({ failsWith: 'Account is frozen' });
  await shop.category({ kind: 'income', name: 'Top-up', fields: ['amount', 'driver'] });
  await shop.openShift();
  await signIn(page, shop.cashier);
  await openTab(page, 'Cash');
  await button(page, 'Top-up').click();
  await button(page, 'Driver').click();
  await button(sheet(page), /Aliyev Aziz/).click();
  await pressKeys(page, '700');
  await button(page, 'Save').click();
  await button(page, /700\.00/)
    .first()
    .click();
  // The till hears of it at its next poll.
  await expect(text(page, /Account is frozen/)).toBeVisible({ timeout: 40_000 });
  await button(page, 'Retry').click();
  await expect.poll(() => driver.balance).toBe(before + 700_00);
});
