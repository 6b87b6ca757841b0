import { addDays, dayIn } from '@crm/core/time';
import { describe, expect, it } from 'vitest';
import { paymeCaller, paymeId } from '../../../../../tools/simulators/payme.ts';
import { eventually, fleetForTests, SEND } from '../../testing/fleet.ts';

const world = fleetForTests();
const KEY = 'key:with-a-colon';
const TIYIN = 50_000_25;

async function setUp(fields = {}) {
  const input = { name: 'Park', merchantId: paymeId(), key: KEY, accountField: 'callsign', ...fields };
  const register = await world.admin.post('/payme/registers', { minAmount: '1000', maxAmount: '5000000', ...input });
  const endpoint = `${world.url}/api/payme/merchant/${register.id}`;
  const payme = paymeCaller(endpoint, KEY, 'callsign');
  const driver = await world.driver();
  const code = async (method: string, params: unknown, credentials?: string) =>
    (await payme.call(method, params, credentials)).error?.code;
  /** Three at once and one more afterwards, which must all get the same answer. */
  async function insist(method: string, params: unknown) {
    const answers = await Promise.all([1, 2, 3].map(() => payme.call(method, params)));
    const { result, error } = await payme.call(method, params);
    expect(error).toBeUndefined();
    for (const answer of answers) expect(answer.result).toEqual(result);
    return result;
  }
  return { register, endpoint, payme, driver, code, insist, pay: () => payme.pay(driver.phone, TIYIN) };
}

const receipt = (id: string) => world.admin.get(`/payme/receipts/${id}`);
const reaches = (id: string, creditStatus: string, more = {}) =>
  eventually(async () => expect(await receipt(id)).toMatchObject({ creditStatus, creditPending: false, ...more }));
const act = (id: string, action: string, body = {}) =>
  world.admin.send('POST', `/payme/receipts/${id}/${action}`, body);

describe("Payme's sandbox", () => {
  it('scenario 1: refusals, then a payment cancelled before it is performed', async () => {
    const { payme, driver, code, insist } = await setUp();
    const order = payme.order(driver.phone, TIYIN);
    for (const name of ['CheckPerform', 'Create', 'Perform', 'Cancel', 'Check'])
      for (const wrong of ['Paycom:key', `Other:${KEY}`, ''])
        expect(await code(`${name}Transaction`, order, wrong)).toBe(-32504);
    for (const method of ['CheckPerformTransaction', 'CreateTransaction']) {
      for (const amount of [999_99, 5_000_000_01, 0, -5, 100_000.5])
        expect(await code(method, { ...order, amount })).toBe(-31001);
      expect((await payme.call(method, payme.order('nobody', TIYIN))).error).toEqual({
        code: -31050,
        message: { en: expect.any(String), ru: expect.any(String), uz: expect.any(String) },
        data: 'callsign',
      });
    }
    expect(await insist('CheckPerformTransaction', order)).toEqual({ allow: true });
    const created = await insist('CreateTransaction', order);
    expect(created).toEqual({ state: 1, transaction: expect.any(String), create_time: expect.any(Number) });
    const unset = { perform_time: 0, cancel_time: 0, reason: null };
    expect(await insist('CheckTransaction', order)).toEqual({ ...created, ...unset });
    expect(await code('CreateTransaction', payme.order(driver.phone, TIYIN))).toBeUndefined();

    const cancelled = await insist('CancelTransaction', { id: order.id, reason: 3 });
    expect(await insist('CheckTransaction', order)).toEqual({
      ...created,
      ...unset,
      ...cancelled,
      state: -1,
      reason: 3,
    });
    expect([await code('PerformTransaction', order), await code('CreateTransaction', order)]).toEqual([-31008, -31008]);
    await world.settled();
    expect(world.moves(driver)).toEqual([]);
  });

  it('scenario 2: a payment credits its exact sum once, and its refund takes it back once', async () => {
    const { payme, driver, code, insist } = await setUp();
    const order = payme.order(driver.phone, TIYIN);
    await insist('CreateTransaction', order);
    const performed = await insist('PerformTransaction', { id: order.id });
    expect(await insist('CheckTransaction', order)).toMatchObject({ ...performed, state: 2, cancel_time: 0 });
    expect(await code('CreateTransaction', order)).toBe(-31008);
    await reaches(order.id, 'credited', { amount: '50000.25', driverId: driver.id });

    const refunded = await insist('CancelTransaction', { id: order.id, reason: 5 });
    expect(await insist('CheckTransaction', order)).toMatchObject({ ...performed, ...refunded, state: -2, reason: 5 });
    await reaches(order.id, 'cancelled');
    expect(world.moves(driver)).toEqual([TIYIN, -TIYIN]);
    expect((await act(order.id, 'assign', { driverId: driver.id })).status).toBe(409);
  });
});

describe('the Merchant API', () => {
  it('answers malformed calls with its own codes and status 200', async () => {
    const { payme, code, endpoint } = await setUp();
    for (const type of ['application/json', 'text/plain', 'multipart/form-data', 'nonsense'])
      for (const body of ['{"method":', '']) expect((await payme.send(body, undefined, type)).error?.code).toBe(-32700);
    expect((await payme.send('null')).error?.code).toBe(-32600);
    expect(await code('CreateTransaction', { id: 5 })).toBe(-32600);
    expect((await payme.call('toString', {})).error).toMatchObject({ code: -32601, data: 'toString' });
    for (const name of ['Perform', 'Cancel', 'Check'])
      expect(await code(`${name}Transaction`, { id: paymeId(), reason: 1 })).toBe(-31003);
    expect((await (await fetch(endpoint)).json()).error.code).toBe(-32300);
    const stranger = paymeCaller(`${world.url}/api/payme/merchant/unknown`, KEY, 'callsign');
    expect((await stranger.call('CheckTransaction', {})).error?.code).toBe(-32504);
  });

  it('expires a transaction 12 hours after Payme made it', async () => {
    const { payme, driver, code, insist } = await setUp();
    const order = payme.order(driver.phone, TIYIN, world.context.now().getTime() - 43_100_000);
    await insist('CreateTransaction', order);
    world.clock.offsetMs += 101_000;
    expect(await code('PerformTransaction', order)).toBe(-31008);
    expect(await insist('CheckTransaction', order)).toMatchObject({ state: -1, reason: 4 });
  });

  it("lists a register's own transactions, oldest first with both ends, and keeps fiscal data", async () => {
    const [{ payme, driver, code, insist }, other] = [await setUp(), await setUp()];
    const from = Date.now();
    const ids = [];
    for (const offset of [2, 3, 0, -1]) ids.push(await payme.pay(driver.phone, TIYIN, from + offset));
    await other.payme.pay(driver.phone, TIYIN, from);
    expect((await insist('GetStatement', { from, to: from + 2 })).transactions).toMatchObject([
      { id: ids[2], time: from, amount: TIYIN, account: { callsign: driver.phone }, state: 2 },
      { id: ids[0] },
    ]);
    expect(await other.code('CancelTransaction', { id: ids[0], reason: 5 })).toBe(-31003);

    const fiscal = { id: ids[0], type: 'PERFORM', fiscal_data: { receipt_id: 7 } };
    expect(await insist('SetFiscalData', fiscal)).toEqual({ success: true });
    expect(await code('SetFiscalData', { ...fiscal, id: paymeId() })).toBe(-32001);
    expect(await code('SetFiscalData', { ...fiscal, type: 'OTHER' })).toBe(-32602);
    await world.settled();
  });

  it('never returns a key, and lets Payme change it', async () => {
    const { code, register } = await setUp();
    expect(JSON.stringify([register, await world.admin.get('/payme/registers')])).not.toMatch(/key/i);
    expect(await code('ChangePassword', { password: 'next' })).toBeUndefined();
    expect(await code('GetStatement', { from: 0, to: 1 })).toBe(-32504);
    expect(await code('GetStatement', { from: 0, to: 1 }, 'Paycom:next')).toBeUndefined();
  });

  it('fixes the driver at Create, and refuses a shared call sign', async () => {
    const { payme, code } = await setUp();
    const carId = world.yandex.park.addCar({ callsign: 'MOVES' }).id;
    const first = await world.driver({ carId });
    const order = payme.order('moves', TIYIN);
    await payme.call('CreateTransaction', order);
    const second = await world.driver({ carId });
    expect(await code('CheckPerformTransaction', order)).toBe(-31051);
    await payme.call('PerformTransaction', order);
    await reaches(order.id, 'credited');
    expect([first.balance, second.balance]).toEqual([TIYIN, 0]);
  });

  it('credits nobody from a test register, which goes live only with a new key', async () => {
    const { pay, driver, register, code } = await setUp({ isTest: true });
    const id = await pay();
    expect((await act(id, 'assign', { driverId: driver.id })).status).toBe(409);
    const path = `/payme/registers/${register.id}`;
    expect(await world.admin.refusal(path, { isTest: false, key: KEY }, 'PATCH')).toBe('400 register_needs_key');
    await world.admin.patch(path, { isTest: false, key: 'live' });
    expect(await code('CheckTransaction', { id })).toBe(-32504);
    await world.settled();
    expect(world.moves(driver)).toEqual([]);
  });
});

describe('credits', () => {
  it('answers Perform while the park is down, and credits when it is back', async () => {
    const { pay, driver } = await setUp();
    world.yandex.mishaps.push({ on: '', answer: 'drop', lasting: true });
    const id = await pay();
    expect(await receipt(id)).toMatchObject({ state: 2, creditStatus: 'none', creditPending: true });
    for (const action of ['retry', 'cancel', 'assign'])
      expect((await act(id, action, { driverId: driver.id })).status).toBe(409);
    world.yandex.mishaps.length = 0;
    await reaches(id, 'credited');
    expect(world.moves(driver)).toEqual([TIYIN]);
  });

  it("acceptance 12: Retry of a failed credit shows the provider's text, or credits", async () => {
    const { pay, driver } = await setUp();
    world.yandex.fates.push({ takesMs: 30, failsWith: 'Frozen' }, { failsWith: 'Still frozen' });
    const id = await pay();
    await reaches(id, 'failed', { creditError: 'Frozen' });
    expect((await act(id, 'cancel')).status).toBe(409);
    expect((await act(id, 'retry')).body).toMatchObject({ creditStatus: 'failed', creditPending: true });
    await reaches(id, 'failed', { creditError: 'Still frozen' });
    await act(id, 'retry');
    await reaches(id, 'credited', { creditError: null });
    expect((await act(id, 'retry')).status).toBe(409);
    expect(world.moves(driver)).toEqual([TIYIN]);
  });

  it('settles a credit in flight before its refund reverses it', async () => {
    const { pay, payme, driver } = await setUp();
    world.yandex.mishaps.push({ on: SEND, answer: 'drop', applied: true });
    world.yandex.fates.push({ takesMs: 300 });
    const id = await pay();
    await eventually(() => expect(world.yandex.fates).toEqual([]));
    await payme.refund(id);
    await reaches(id, 'cancelled');
    expect(world.moves(driver)).toEqual([TIYIN, -TIYIN]);
  });

  it('never credits a failed receipt once it is refunded', async () => {
    const { pay, payme, driver } = await setUp();
    world.yandex.fates.push({ failsWith: 'Frozen' });
    const id = await pay();
    await reaches(id, 'failed');
    await payme.refund(id);
    await reaches(id, 'cancelled');
    expect((await act(id, 'retry')).status).toBe(409);
    expect(world.moves(driver)).toEqual([]);
  });

  it('Cancel credit debits once and refunds nobody, and a later refund debits nothing', async () => {
    const { pay, payme, driver } = await setUp();
    const id = await pay();
    await reaches(id, 'credited');
    world.yandex.fates.push({ failsWith: 'Balance too low' });
    await act(id, 'cancel');
    await reaches(id, 'credited', { creditError: 'Balance too low' });
    const statuses = (await Promise.all([act(id, 'cancel'), act(id, 'cancel')])).map(({ status }) => status);
    expect(statuses.sort()).toEqual([200, 409]);
    await reaches(id, 'cancelled', { state: 2 });
    await payme.refund(id);
    await world.settled();
    expect(world.moves(driver)).toEqual([TIYIN, -TIYIN]);
  });

  it('moves a payment to another driver, and counts it for that one', async () => {
    const { payme, driver } = await setUp();
    const other = await world.driver();
    const first = addDays(dayIn(Date.now(), 'Asia/Tashkent'), 2);
    const last = addDays(first, 2);
    world.clock.set(`${first}T23:58:00+05:00`);
    const paidAt = world.context.now().getTime();
    const id = await payme.pay(driver.phone, TIYIN, paidAt);
    await reaches(id, 'credited');
    expect((await act(id, 'assign', { driverId: other.id })).status).toBe(409);
    await act(id, 'cancel');
    await reaches(id, 'cancelled');
    await act(id, 'assign', { driverId: other.id });
    await reaches(id, 'credited', { driverId: other.id });
    expect([driver.balance, other.balance]).toEqual([0, TIYIN]);

    world.clock.set(`${last}T00:00:00+05:00`);
    await payme.pay(driver.phone, 2000_00, paidAt + 2 * 86_400_000);
    await payme.refund(await payme.pay(driver.phone, TIYIN, paidAt + 2 * 86_400_000));
    expect(await world.admin.get(`/payme/analytics?from=${first}&to=${last}`)).toMatchObject({
      total: '52000.25',
      count: 2,
      days: [{ amount: '50000.25' }, { amount: '0.00' }, { date: last, amount: '2000.00' }],
      topDrivers: [{ driverId: other.id }, { driverId: driver.id, amount: '2000.00', count: 1 }],
    });
  });
});
