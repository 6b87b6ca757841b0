import { expect, test } from 'vitest';
import { serverForTests } from '../../../../../server/src/testing/setup.ts';
import { openTill } from '../../../../../server/src/testing/till.ts';
import { memoryStorage, syncedPhone, type Phone } from '../../../services/till/testing/phone';
import { nextReceiptNumber } from './receiptNumbers';
import { createRegister } from './register';

const server = serverForTests();
const CASH = { method: 'cash' } as const;

async function registerOn(phone: Phone) {
  const disk = memoryStorage(phone.values, (change, key) => phone.write(change, key));
  const register = createRegister({
    key: 'cart',
    disk,
    till: phone.till,
    nextNumber: () => nextReceiptNumber(disk, 'user', '7'),
    newId: () => crypto.randomUUID(),
    now: () => new Date(),
  });
  await register.loaded;
  await new Promise(setImmediate);
  return register;
}

async function withTeaInCart() {
  const shop = await openTill(server.admin);
  const phone = await syncedPhone(shop.cashier);
  const register = await registerOn(phone);
  register.add(shop.tea, 1);
  return { ...shop, phone, register };
}

test.each([0, 1, 2, 3, 4])(
  'killed after %i writes of a payment, the tea is either sold or still in the cart',
  async (survived) => {
    const { phone, register, report } = await withTeaInCart();
    let writes = 0;
    const working = phone.write;
    phone.write = (change) => {
      if (writes++ >= survived) throw new Error('The app was killed');
      change();
    };
    const sale = await register.pay(CASH).catch(() => undefined);

    phone.write = working;
    const { lines } = (await registerOn(await phone.launch())).store.getState();
    await phone.sync();
    const { salesCount } = await report();
    expect(salesCount + lines.length).toBe(1);
    if (sale) expect(salesCount).toBe(1);
  },
);

test('a full disk keeps the cart and never says paid', async () => {
  const { phone, register } = await withTeaInCart();
  phone.write = () => {
    throw new Error('SQLITE_FULL');
  };
  await expect(register.pay(CASH)).rejects.toMatchObject({ code: 'not_saved' });
  expect(register.store.getState()).toMatchObject({ lines: [{ qty: 1 }], lastSale: undefined });
});

test('two payments at once make one sale, and an item scanned meanwhile starts the next cart', async () => {
  const { phone, register, tea, report } = await withTeaInCart();
  const payments = [register.pay(CASH), register.pay(CASH)];
  register.add(tea, 5);
  expect(await Promise.all(payments)).toMatchObject([{ number: '7-001', total: '100.00' }, undefined]);

  await phone.sync();
  expect((await report()).salesTotal).toBe('100.00');
  expect(register.store.getState().lines).toMatchObject([{ qty: 5 }]);
  expect(await register.pay(CASH)).toMatchObject({ number: '7-002' });
});

test('resuming a parked cart parks the one in hand', async () => {
  const { register, tea } = await withTeaInCart();
  register.park();
  register.add(tea, 2);
  register.resume(register.store.getState().parked[0].id);
  expect(register.store.getState()).toMatchObject({ lines: [{ qty: 1 }], parked: [{ lines: [{ qty: 2 }] }] });
});
