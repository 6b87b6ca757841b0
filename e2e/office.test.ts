import { addDays, dayIn } from '@crm/core/time';
import type { Page } from '@playwright/test';
import { PIXEL } from '../apps/server/src/testing/images.ts';
import { kpiElement, taskFor, taskInReview } from '../apps/server/src/testing/office.ts';
import { saleOf, uuid } from '../apps/server/src/testing/shop.ts';
import { button, field, openFromMenu, openTab, sheet, signIn, text } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

const today = () => dayIn(new Date(), 'Asia/Tashkent');
const choice = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });

async function save(page: Page, values: Record<string, string>, label = 'Save') {
  for (const [name, value] of Object.entries(values)) await field(sheet(page), name).fill(value);
  await button(sheet(page), label).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 8: a task goes to review only when its checklist is done', async ({ page, server, shop }) => {
  await server.admin.post('/tasks', taskFor(shop.branch, { deadline: '2020-01-01T00:00:00Z' }));
  await signIn(page, shop.cashier);
  await openTab(page, 'Tasks');
  await expect(text(page, 'Late')).toBeVisible();
  await button(page, 'Take').click();

  await page.getByRole('checkbox', { name: 'Drinks' }).click();
  await button(page, 'Send for review').click();
  await expect(text(page, 'Tick every checklist item first.')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Bread' }).click();
  await expect(text(page, 'Tick every checklist item first.')).toBeHidden();
  await button(page, 'Send for review').click();
  await expect(choice(page, /^Review\s1$/)).toBeChecked();
  await expect(text(page, 'Restock the shelves')).toBeVisible();
});

test('an admin creates a task, returns one with a note, and pays its bonus by accepting', async ({
  page,
  server,
  shop,
}) => {
  const { id } = await taskInReview(server.admin, shop.cashier, shop.branch);
  await signIn(page, server.admin);
  await openTab(page, 'Tasks');
  await button(page, 'New task').click();
  await button(page, 'Add checklist item').click();
  await save(page, {
    Title: 'Wash the windows',
    Bonus: '25 000',
    Deadline: '2099-03-01',
    'Checklist item 1': 'Inside',
  });
  await expect(text(page, 'Due 1 Mar 2099, 18:00')).toBeVisible();

  await choice(page, /^Review/).click();
  await button(page, 'Return').click();
  await save(page, { Note: 'Still dusty' }, 'Return');
  await choice(page, /^In progress/).click();
  await expect(text(page, 'Still dusty')).toBeVisible();

  await shop.cashier.post(`/tasks/${id}/review`);
  await choice(page, /^Review/).click();
  await button(page, 'Accept').click();
  await expect(choice(page, /^Done\s1$/)).toBeVisible();
  await openFromMenu(page, 'Payroll');
  await expect(button(page, /^Restock the shelves.*\+50\.00$/)).toBeVisible();
});

test('acceptance 9: a fine of 20 and KPI of 100 make a net of 80.00', async ({ page, server, shop, newPhone }) => {
  await signIn(page, server.admin);
  await openFromMenu(page, 'Payroll');
  await button(page, 'Fine or advance').click();
  await save(page, { Amount: '20', Reason: 'Late' });
  await expect(page.locator('.bg-danger', { hasText: 'Net payable' })).toContainText('−20.00');

  await button(page, 'KPI elements').click();
  await button(page, 'New KPI element').click();
  const { name, weight, target } = kpiElement();
  await save(page, { Name: name, Weight: weight, Target: String(target) });
  await button(page, 'Back').click();
  await button(page, 'Enter KPI').click();
  await save(page, { Value: '10' });

  const phone = await newPhone();
  await signIn(phone, shop.cashier);
  await openFromMenu(phone, 'Payroll');
  for (const shown of ['80.00', 'Tidy shelves', 'Late']) await expect(text(phone, shown)).toBeVisible();
  await expect(button(phone, 'Fine or advance')).toBeHidden();

  await button(page, /^Late Fine/).click();
  await save(page, { Reason: 'She was on time' }, 'Void');
  await expect(text(page, 'Voided')).toBeVisible();
  await expect(text(page, '100.00')).toBeVisible();
});

test('analytics class the products, open a cell, rank by profit and ask for more history', async ({
  page,
  server,
  shop,
}) => {
  const tea = await shop.product({ price: '80', cost: '79' });
  const soap = await shop.product({ name: 'Soap', price: '100', cost: '10' });
  const shift = await shop.openShift();
  const daysAgo = (days: number) => ({ createdAt: `${addDays(today(), -days)}T00:00:00+05:00` });
  for (const days of [0, 7, 14, 21, 28]) await shop.cashier.post('/sales', saleOf(shift, tea, daysAgo(days)));
  await shop.cashier.post('/sales', saleOf(shift, soap, daysAgo(28)));

  await signIn(page, server.admin);
  await openFromMenu(page, 'Analytics');
  await expect(text(page, 'Share 80.00% Running 80.00%')).toBeVisible();
  await choice(page, 'Matrix').click();
  await button(page, 'CZ, products: 1').click();
  await expect(text(page, 'Soap')).toBeVisible();
  await expect(text(page, 'Tea')).toBeHidden();

  await choice(page, 'Top').click();
  await expect(text(page, '90.00')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Top by profit' }).locator('rect')).toHaveCount(2);

  await button(page, /^Period/).click();
  await button(sheet(page), 'Week').click();
  await choice(page, 'XYZ').click();
  await expect(text(page, 'Not enough history')).toBeVisible();
});

test('two phones chat with text and a photo, and a failed upload waits for Retry', async ({
  page,
  server,
  shop,
  newPhone,
}) => {
  const other = await newPhone();
  await Promise.all([signIn(page, shop.cashier), signIn(other, server.admin)]);
  await Promise.all([page, other].map((phone) => openFromMenu(phone, 'Chat')));
  await button(page, 'New message').click();
  await button(page, 'Administrator').click();
  await field(page, 'Message').fill('<b>Out of</b> bags');
  await button(page, 'Send').click();

  await button(other, /^Dilnoza Karimova <b>Out of<\/b> bags.* 1$/).click();
  await field(other, 'Message').fill('On their way');
  await field(other, 'Message').press('Enter');
  await expect(text(page, 'On their way')).toBeVisible();
  await expect.poll(async () => (await shop.cashier.get('/chat/rooms')).unread).toBe(0);

  async function pick(buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Send a photo').click();
    await (await chooser).setFiles({ name: 'shelf.png', mimeType: 'image/png', buffer });
  }
  await pick(Buffer.from('not a picture'));
  await expect(text(page, /not a JPEG, PNG, WebP or GIF image/)).toBeVisible();
  await button(page, 'Remove').click();

  await page.context().setOffline(true);
  await pick(PIXEL);
  await expect(text(page, 'Not sent. No connection')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(button(other, 'Photo from Dilnoza Karimova').locator('img')).toHaveJSProperty('naturalWidth', 1);
  await expect(button(page, 'Retry')).toBeHidden();
});

test('a long room opens at its newest message and loads older ones on scroll', async ({ page, server, shop }) => {
  const say = (line: string) => server.admin.post(`/chat/rooms/${shop.branch.id}/messages`, { id: uuid(), text: line });
  for (let number = 1; number <= 110; number++) await say(`Line ${number}`);
  await signIn(page, shop.cashier);
  await openFromMenu(page, 'Chat');
  await button(page, /^Chilonzor Administrator/).click();
  await expect(text(page, 'Line 110')).toBeInViewport();
  await say('Line 111');
  await expect(text(page, 'Line 111')).toBeInViewport();

  await text(page, 'Line 110').hover();
  const olderPage = page.waitForResponse(/messages\?.*cursor=/);
  await page.mouse.wheel(0, -10_000);
  await olderPage;
  // The older page is drawn above without moving what the user was reading.
  await expect(text(page, 'Line 60')).toBeAttached();
  await expect(text(page, 'Line 62')).toBeInViewport();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(text(page, 'Line 1')).toBeInViewport({ timeout: 300 });
  }).toPass();
});
