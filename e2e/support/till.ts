import { expect, type Page } from '@playwright/test';
import type { Shop } from '../../apps/server/src/testing/shop.ts';
import { openShift, signIn } from './app.ts';

export const cartLines = (page: Page) => page.getByRole('list', { name: 'Cart' }).getByRole('listitem');
export const cartTotal = (page: Page) => page.getByTestId('cart-total');

export async function startSelling(page: Page, { cashier }: Shop) {
  await signIn(page, cashier);
  await openShift(page);
}

/** The cashier's shift as the server has it, once it holds that many sales. */
export async function salesOnServer({ cashier }: Shop, count: number) {
  const read = async () => {
    const [shift] = (await cashier.get('/shifts')).items;
    return shift ? (await cashier.get(`/sales?shiftId=${shift.id}`)).items.reverse() : [];
  };
  await expect.poll(read).toHaveLength(count);
  return read();
}
