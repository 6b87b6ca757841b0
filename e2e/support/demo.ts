import type { Page } from '@playwright/test';
import { loginOf, PASSWORD, SHOPS } from '../../apps/server/src/demo/chain.ts';
import { signIn as signInByApi, type Client } from '../../apps/server/src/testing/client.ts';
import { button, visit } from './app.ts';

export const ownerOf = (url: string) => signInByApi(url, 'admin', PASSWORD);
export const cashierOf = (url: string) => signInByApi(url, loginOf(SHOPS[0].staff[0]), PASSWORD);

async function firstId(client: Client, path: string) {
  const reply = await client.get(path);
  const [first] = reply.items ?? reply;
  return encodeURIComponent(first.id ?? first.driverId);
}

/** The address of each screen, with a record of the demo where it shows one. */
export async function screensOf(owner: Client, cashier: Client) {
  const inBranch = `branchId=${cashier.user.branchIds[0]}`;
  const shift = await firstId(cashier, '/shifts');
  const product = await firstId(owner, `/products?${inBranch}`);
  const camera = await firstId(owner, `/cameras?${inBranch}`);
  return {
    till: [
      ...['/sales', '/cash', '/debts', '/tasks', '/more', '/scanner', '/receipts', '/cash-entry', '/cash-entries'],
      `/sales/${await firstId(cashier, `/sales?shiftId=${shift}`)}`,
      `/debts/${await firstId(cashier, `/debts?${inBranch}`)}`,
      `/tasks/${await firstId(cashier, `/tasks?${inBranch}`)}`,
      `/chat/${await firstId(cashier, '/chat/rooms')}`,
      ...['/chat', '/chat/new', '/shifts', `/shifts/${shift}/records`, '/notifications', '/payroll', '/sync'],
      '/settings',
    ],
    office: [
      ...['/more', '/review', `/shifts/${shift}`, '/analytics', '/kpi', '/payroll', '/branches', '/staff'],
      ...['/catalog', '/catalog/new', '/catalog/import', `/catalog/${product}`, `/catalog/${product}/edit`],
      ...['/cash-categories', `/cash-categories/new?${inBranch}`],
      ...['/cameras', `/cameras/${camera}`, `/cameras/${camera}/recordings`, `/cameras/${camera}/recognitions`],
      ...['/fleet', `/fleet/${await firstId(owner, '/fleet/drivers')}`],
      ...['/payme', `/payme/${await firstId(owner, '/payme/receipts')}`],
      ...['/branches?add=1', '/staff?add=1'],
    ],
  };
}

export async function fillCart(page: Page, cashier: Client) {
  await visit(page, '/sales');
  const { items } = await cashier.get(`/products?branchId=${cashier.user.branchIds[0]}`);
  for (const { name } of items.filter(({ pinned, unit }) => pinned && unit === 'piece').slice(0, 3))
    await page.getByRole('button', { name }).first().click();
  await button(page, 'Pay').waitFor();
}
