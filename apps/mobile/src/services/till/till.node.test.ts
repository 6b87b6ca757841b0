import { shiftTotals } from '@crm/core/reports';
import { timeIn, dayIn } from '@crm/core/time';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { startServer } from '../../../../server/src/testing/server.ts';
import { hire, openShop, uuid } from '../../../../server/src/testing/shop.ts';
import { phoneErrors } from '../errors';
import { schedule } from './schedule';
import { direct, Phone, syncedPhone } from './testing/phone';

const server = await startServer();
const { admin, switches } = server;
afterAll(() => server.close());
afterEach(() => {
  Object.assign(switches, { offline: false, refusing: 0 });
  server.clock.offsetMs = 0;
  vi.useRealTimers();
});

async function atTheTill(settings = {}) {
  const shop = await openShop(admin, settings);
  const tea = await shop.product({ price: '4000', stock: 100 });
  const rent = await shop.category();
  const phone = await syncedPhone(shop.cashier);
  const shift = await phone.till.openShift();
  const report = (id = shift.id) => admin.get(`/shifts/${id}/report`);
  const stock = async () => (await admin.get(`/products/${tea.id}`)).stock;
  return { ...shop, tea, rent, phone, shift, report, stock };
}

const queueOf = (phone: Phone) => [...phone.outbox.items()].map((item) => item.failure?.code ?? item.action);
const losingReplies = (send) => send().then(() => Promise.reject(phoneErrors.offline()));

describe('with no server', () => {
  test('a whole shift is worked from a cold start, and the server ends with the figures that the phone showed', async () => {
    const { phone, shift, tea, rent, report, stock } = await atTheTill({ cashiersAddProducts: true });
    switches.offline = true;
    await phone.launch();

    const sale = await phone.sell(tea, { qty: 3 });
    const onDebt = await phone.sellOnDebt(tea, { qty: 2 });
    await phone.sell(await phone.till.addProduct({ name: 'Bread', price: '3500', barcode: '4780012345677' }));
    await phone.till.payDebt(onDebt.debtId, { amount: '1000' });
    await phone.till.takeReturn({ saleId: sale.id, lines: [{ productId: tea.id, qty: 1 }] });
    await phone.till.recordCash({ categoryId: rent.id, amount: '700' });
    await phone.till.voidRecord('sales', (await phone.sell(tea)).id, 'Rung up twice');
    await phone.till.submitShift(shift.id, { countedCash: '11800' });
    await phone.launch();

    const shown = shiftTotals(phone.view.shifts()[0], phone.view.recordsIn(shift.id));
    expect(shown).toMatchObject({ salesTotal: '23500.00', expectedCash: '11800.00', difference: '0.00' });
    expect(phone.view.stockOf(phone.shelf.get(tea.id))).toBe(96);
    expect(phone.shelf.search('bread')).toHaveLength(1);
    expect(await phone.sync()).toBe(false);

    switches.offline = false;
    expect(await phone.sync()).toBe(true);
    expect(await report()).toMatchObject({ ...shown, status: 'submitted' });
    expect(await stock()).toBe(96);
    expect(phone.view.debts()).toMatchObject([{ remaining: '7000.00' }]);
    expect([...phone.values.keys()].filter((key) => key.startsWith('outbox:'))).toEqual([]);
  });

  test('the phone refuses before money changes hands, and a double tap saves once', async () => {
    const { phone, shift, tea } = await atTheTill({ countRequired: true });
    const id = uuid();
    const [sale] = await Promise.all([phone.sellOnDebt(tea, { id }), phone.sellOnDebt(tea, { id })]);

    await expect(phone.till.payDebt(sale.debtId, { amount: '4000.01' })).rejects.toMatchObject({ code: 'overpayment' });
    await expect(phone.sell(tea, { qty: 0 })).rejects.toMatchObject({ code: 'invalid_input' });
    await expect(phone.till.openShift()).rejects.toMatchObject({ code: 'shift_already_open' });
    await expect(phone.till.submitShift(shift.id)).rejects.toMatchObject({ code: 'count_required' });
    await expect(phone.till.addProduct({ name: 'Gum', price: '1' })).rejects.toMatchObject({ code: 'forbidden' });
    expect(queueOf(phone)).toEqual(['opening', 'sale']);
  });

  test('a sale on a phone set three days back stays in its shift, with a clock flag', async () => {
    const { phone, tea, report } = await atTheTill();
    await phone.sync();
    phone.driftMs = -3 * 86_400_000;
    await phone.sell(tea);
    await phone.sync();
    expect(await report()).toMatchObject({ salesTotal: '4000.00' });
    expect(JSON.stringify((await report()).flags)).toContain('wrong_clock');
  });

  test("a phone with a wrong clock dates its shift by the server's, in the branch's zone", async () => {
    const shop = await openShop(admin);
    server.clock.set('2027-03-09T20:15:10Z');
    await server.context.db.updateTable('sessions').set({ expiresAt: '2099-01-01T00:00:00.000Z' }).execute();
    const phone = await syncedPhone(shop.cashier);
    const { openedAt, businessDay, marks } = await phone.till.openShift();
    expect([dayIn(openedAt, 'Asia/Tashkent'), timeIn(openedAt, 'Asia/Tashkent')]).toEqual(['2027-03-10', '01:15']);
    expect({ businessDay, marks }).toEqual({ businessDay: '2027-03-10', marks: [] });
  });
});

describe('on a bad link', () => {
  test('a submission never arrives without the sales before it', async () => {
    const { phone, shift, tea, report } = await atTheTill();
    await phone.sync();
    await phone.sell(tea, { qty: 3 });
    await phone.sell(tea, { qty: 2 });
    await phone.till.submitShift(shift.id);

    phone.link = (send, { input }) => losingReplies(() => send({ body: { items: input.body.items.slice(0, 1) } }));
    await phone.sync();
    expect(await report()).toMatchObject({ status: 'open', salesTotal: '12000.00' });

    phone.link = direct;
    await phone.sync();
    expect(await report()).toMatchObject({ status: 'submitted', salesTotal: '20000.00', version: 1 });
  });

  test('a lost reply and overlapping retries make one sale, one stock move and one debt', async () => {
    const { phone, tea, report, stock } = await atTheTill();
    await phone.sellOnDebt(tea);
    phone.link = losingReplies;
    await phone.sync();
    expect(queueOf(phone)).toEqual(['opening', 'sale']);

    phone.link = async (send) => (await Promise.all([send(), send()]))[0];
    await Promise.all([phone.sync(), phone.till.retry().then(phone.sync)]);
    expect(await report()).toMatchObject({ salesCount: 1, debtsIssued: '4000.00' });
    expect([await stock(), phone.view.debts().length, queueOf(phone)]).toEqual([99, 1, []]);
  });

  test("a Wi-Fi login page that answers 200 is not the server's answer", async () => {
    const { phone, tea } = await atTheTill();
    const portal = createServer((_, reply) => reply.setHeader('content-type', 'text/html').end('<h1>Log in</h1>'));
    await once(portal.listen(0, '127.0.0.1'), 'listening');
    phone.client = { ...phone.client, url: `http://127.0.0.1:${(portal.address() as any).port}` };

    await phone.sell(tea);
    await phone.sync();
    portal.close();
    expect(phone.engine.courier.problem).toMatchObject({ code: 'offline' });
    expect(queueOf(phone)).toEqual(['opening', 'sale']);
  });

  test('while requests hang a sale completes at once, and it syncs later with no word from the network', async () => {
    const { phone, tea, report } = await atTheTill();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    phone.link = () => new Promise((_, fail) => setTimeout(() => fail(phoneErrors.offline()), 20_000));
    const timer = schedule(phone.engine.courier, () => true);
    await vi.advanceTimersByTimeAsync(1000);

    const sale = await phone.sell(tea);
    await vi.advanceTimersByTimeAsync(120_000);
    expect(phone.outbox.overlay.pending.get(sale.id)).toBe('waiting');

    phone.link = direct;
    await vi.waitFor(() => vi.advanceTimersByTimeAsync(500).then(() => expect(queueOf(phone)).toEqual([])), 30_000);
    timer.stop();
    vi.useRealTimers();
    expect(await report()).toMatchObject({ salesCount: 1 });
  });

  test.each([401, 408, 429, 500, 503])('%i keeps the queue waiting', async (status) => {
    const { phone } = await atTheTill();
    switches.refusing = status;
    expect(await phone.sync()).toBe(false);
    expect(queueOf(phone)).toEqual(['opening']);
  });

  test('a refusal of the whole request fails its items, and the submission waits for their retry', async () => {
    const { phone, shift, tea, report } = await atTheTill();
    await phone.sync();
    await phone.sell(tea);
    await phone.till.submitShift(shift.id);
    switches.refusing = 403;
    await phone.sync();
    switches.refusing = 0;
    await phone.sync();
    expect(queueOf(phone)).toEqual(['refused', 'submission']);

    await phone.till.retry();
    await phone.sync();
    expect(await report()).toMatchObject({ status: 'submitted', salesTotal: '4000.00' });
  });
});

describe('a refused item', () => {
  async function overpaid(paidElsewhere: string) {
    const till = await atTheTill();
    const { phone, tea, branch, openShift } = till;
    const { debtId } = await phone.sellOnDebt(tea);
    await phone.sync();
    const other = await hire(admin, [branch.id]);
    const shiftId = (await openShift({}, other)).id;
    await other.post(`/debts/${debtId}/payments`, { id: uuid(), shiftId, amount: paidElsewhere });

    await phone.sell(tea);
    const payment = await phone.till.payDebt(debtId, { amount: '3000' });
    await phone.sell(tea);
    await phone.sync();
    return { ...till, payment };
  }

  test('waits with its message while the rest sync, and its remainder can be accepted', async () => {
    const { phone, shift, payment, report } = await overpaid('2500');
    await phone.launch();
    expect(await report()).toMatchObject({ salesCount: 3, debtPayments: '0.00' });
    expect(phone.view.recordsIn(shift.id)).toMatchObject({
      debtPayments: [],
      failed: [{ id: payment.id, amount: '3000.00', message: 'The payment is more than the 1500.00 still owed.' }],
    });
    const { remainder } = phone.till.repairsFor(phone.outbox.get(payment.id));
    expect(remainder).toEqual({ accepted: '1500.00', handedBack: '1500.00' });

    await phone.till.acceptRemainder(payment.id);
    await phone.sync();
    expect(await report()).toMatchObject({ debtPayments: '1500.00' });
    expect(phone.view.recordsIn(shift.id).failed).toEqual([]);
  });

  test('stays on the report with its reason when it is given up', async () => {
    const { phone, shift, payment } = await overpaid('4000');
    await phone.till.giveUp(payment.id, 'Handed it all back');
    await phone.sync();
    expect(queueOf(phone)).toEqual([]);
    expect((await admin.get(`/shifts/${shift.id}/records`)).failed).toMatchObject([
      { amount: '3000.00', settledReason: 'Handed it all back' },
    ]);
  });

  test('holds back the sales and the submission that rest on it, until it is given up', async () => {
    const { phone, shift, report } = await atTheTill({ cashiersAddProducts: true });
    const gum = await phone.till.addProduct({ name: 'Gum', price: '500' });
    await phone.sell(gum);
    await phone.till.submitShift(shift.id);
    await phone.outbox.rewrite([{ ...phone.outbox.get(gum.id), body: { id: gum.id } }]);
    await phone.sync();
    expect([queueOf(phone), (await report()).status]).toEqual([['invalid_input', 'sale', 'submission'], 'open']);

    await phone.till.giveUp(gum.id, 'Not ours');
    await phone.sync();
    expect([queueOf(phone), (await report()).status]).toEqual([['product_unknown'], 'submitted']);
    expect((await admin.get(`/shifts/${shift.id}/records`)).failed).toMatchObject([{ amount: '500.00' }]);
    expect(phone.shelf.search('gum')).toEqual([]);
  });

  test('frees the next shift once it is submitted again with the count that the branch now requires', async () => {
    const { phone, shift, branch, report } = await atTheTill();
    await phone.till.submitShift(shift.id);
    const next = await phone.till.openShift();
    await admin.patch(`/branches/${branch.id}`, { countRequired: true });
    await phone.sync();
    expect(queueOf(phone)).toEqual(['count_required', 'opening']);

    await phone.till.submitShift(shift.id, { countedCash: '0' });
    await phone.sync();
    expect([(await report()).status, (await report(next.id)).status]).toEqual(['submitted', 'open']);
  });

  test("moves with what rests on it to the shift that the user's other phone opened", async () => {
    const { phone, tea, openShift, report } = await atTheTill();
    await phone.till.voidRecord('sales', (await phone.sell(tea)).id, 'Mistake');
    await phone.sell(tea, { qty: 2 });
    const open = await openShift();
    await phone.sync();
    expect(queueOf(phone)).toEqual(['shift_already_open', 'sale', 'void', 'sale']);

    await phone.till.moveToOpenShift(phone.outbox.overlay.failed[0].id);
    await phone.sync();
    expect([queueOf(phone), (await report(open.id)).salesTotal]).toEqual([[], '8000.00']);
  });

  test('goes again by itself once an open shift in another branch is submitted', async () => {
    const { phone, tea, cashier, branch, report } = await atTheTill();
    await phone.sell(tea);
    const far = await admin.post('/branches', { name: 'Yunusobod', timezone: 'Asia/Tashkent' });
    await admin.patch(`/users/${cashier.user.id}`, { branchIds: [branch.id, far.id] });
    const open = await cashier.post('/shifts', { id: uuid(), branchId: far.id });
    await phone.till.refresh();
    expect([phone.view.branch().id, phone.view.workingShift().id]).toEqual([far.id, open.id]);
    expect(phone.till.repairsFor(phone.outbox.overlay.failed[0]).moveTo).toBeUndefined();

    await phone.till.submitShift(open.id);
    await phone.sync();
    expect([queueOf(phone), (await report()).salesTotal]).toEqual([[], '4000.00']);
  });
});

describe("the phone's disk", () => {
  test('holds 10,000 products and 500 queued sales across a restart', async () => {
    const { phone, tea } = await atTheTill();
    const name = (index: number) => `Печенье сдобное с изюмом и орехами №${index}`;
    const rows = Array.from({ length: 10_000 }, (_, index) => {
      return [uuid(), name(index), `A${index}`, [`${index}`], 'Сладости', 'piece', '10.00', 5, false, false];
    });
    await phone.engine.books.catalog.pull(async () => ({ rows, cursor: 'end', more: false, restart: false }));
    for (let count = 0; count < 500; count++) await phone.sell(tea);

    await phone.launch();
    expect([phone.shelf.products.length, phone.outbox.overlay.waiting]).toEqual([10_001, 501]);
  });

  test('a sale that cannot be written is refused, and a full cache gives way to it', async () => {
    const { phone, tea, shift } = await atTheTill();
    phone.write = (change, key) => {
      if (key) throw new Error('database or disk is full');
    };
    await expect(phone.sell(tea)).rejects.toMatchObject({ code: 'not_saved' });
    expect(phone.view.recordsIn(shift.id).sales).toEqual([]);

    phone.write = (change, key) => {
      if (key && [...phone.values.keys()].some((held) => held.startsWith('catalog:'))) throw new Error('disk is full');
      change();
    };
    await phone.sell(tea);
    expect(queueOf(phone)).toEqual(['opening', 'sale']);
  });

  test('stays small however many changes it follows', async () => {
    const { phone, tea } = await atTheTill();
    const { catalog } = phone.engine.books;
    for (let stock = 1; stock <= 450; stock++) {
      const rows = [[tea.id, 'Tea', '', [], null, 'piece', '10.00', stock, false, false]];
      await catalog.pull(async () => ({ rows, cursor: `${stock}`, more: false, restart: false }));
    }
    await phone.launch();
    expect(phone.shelf.get(tea.id).stock).toBe(450);
    expect(phone.values.size).toBeLessThan(100);
  });

  test("keeps each user's queue apart, and leaves alone an item from a newer version", async () => {
    const { phone, cashier, branch } = await atTheTill();
    const newer = [`outbox:${cashier.user.id}:${uuid()}`, '{"format":2}'] as const;
    phone.values.set(...newer);
    const colleague = Object.assign(new Phone(await hire(admin, [branch.id])), { values: phone.values });
    await (await colleague.launch()).sync();
    expect((await admin.get(`/shifts?branchId=${branch.id}`)).items).toEqual([]);

    await (await phone.launch()).sync();
    expect((await admin.get(`/shifts?branchId=${branch.id}`)).items).toMatchObject([{ userId: cashier.user.id }]);
    expect([phone.outbox.unreadable, phone.values.get(newer[0])]).toEqual([1, newer[1]]);
  });
});
