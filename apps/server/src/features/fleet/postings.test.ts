import { describe, expect, it } from 'vitest';
import { eventually, fleetForTests, SEND, STATEMENT } from '../../testing/fleet.ts';
import { hire, openShop, uuid } from '../../testing/shop.ts';

const world = fleetForTests(undefined, { YANDEX_FLEET_TIMEOUT_MS: '1500' });

async function post(driver: { id: string }, fields = {}) {
  const body = { id: uuid(), driverId: driver.id, amount: '150.50', type: 'credit', ...fields };
  return (await world.admin.post('/fleet/transactions', body)).id;
}
const logged = async (id: string) =>
  (await world.admin.get('/fleet/transactions')).items.find((item) => item.id === id);
const reaches = (id: string, state: object) => eventually(async () => expect(await logged(id)).toMatchObject(state));
const retry = (id: string) => world.admin.send('POST', `/fleet/transactions/${id}/retry`, {});

describe('a quick operation', () => {
  it('moves the balance once however often it is sent, and shows in the cache and history', async () => {
    const driver = await world.driver();
    const id = uuid();
    await Promise.all([1, 2, 3].map(() => post(driver, { id })));
    await post(driver, { type: 'debit', amount: '50', comment: 'Мойка' });
    await world.settled();
    expect(driver.balance).toBe(100_50);
    await eventually(async () => expect((await world.admin.get(`/fleet/drivers/${driver.id}`)).balance).toBe('100.50'));
    const { items } = await world.admin.get(`/fleet/drivers/${driver.id}/history`);
    expect(items[0]).toMatchObject({ type: 'quick', amount: '-50.00', detail: 'Мойка', status: 'done' });
    expect((await retry(id)).status).toBe(409);
  });

  it('refuses an unknown driver', async () => {
    await expect(post({ id: 'nobody' })).rejects.toThrow('driver_unknown');
  });
});

describe.each(['repeat', 'refuse'] as const)('when the park would %s a used token', (replay) => {
  it.each([
    ['429s', Array(5).fill({ on: SEND, answer: 429 }), {}],
    ['a 504 before it is applied', [{ on: SEND, answer: 504 }], {}],
    ['a 500 after it is applied', [{ on: SEND, answer: 500, applied: true }], {}],
    ['a time-out', [{ on: SEND, answer: 'hang', applied: true }], {}],
    ['an error sent as 200', [{ on: SEND, answer: 200, applied: true }], {}],
    ['a lost reply while it is in progress', [{ on: SEND, answer: 'drop', applied: true }], { takesMs: 300 }],
    ['a status call that fails', [500, 404].map((answer) => ({ on: '/status', answer })), { takesMs: 100 }],
    [
      'a lost reply and an unreadable statement',
      [{ on: SEND, answer: 'drop', applied: true }, ...[500, 403, 429].map((answer) => ({ on: STATEMENT, answer }))],
      {},
    ],
  ])('money moves once through %s', async (_, mishaps, fate) => {
    const driver = await world.driver();
    world.yandex.options.replay = replay;
    world.yandex.mishaps.push(...mishaps.map((mishap) => ({ ...mishap })));
    world.yandex.fates.push(fate);
    await reaches(await post(driver), { status: 'done', error: null });
    expect(world.moves(driver)).toEqual([150_50]);
  });

  it('in_progress then fail shows the reason, and Retry credits under a new token', async () => {
    const driver = await world.driver();
    world.yandex.options.replay = replay;
    world.yandex.fates.push({ takesMs: 50, failsWith: 'Account is frozen' });
    const id = await post(driver);
    await reaches(id, { status: 'failed', error: 'Account is frozen', canRetry: true });
    expect(world.moves(driver)).toEqual([]);
    await Promise.all([retry(id), retry(id)]);
    await reaches(id, { status: 'done' });
    expect(world.moves(driver)).toEqual([150_50]);
  });
});

it('keeps its token through Retry while an unanswered call could still land', async () => {
  const driver = await world.driver();
  const before = world.yandex.calls.length;
  world.yandex.mishaps.push({ on: SEND, answer: 500, message: 'Billing is down', lasting: true });
  const id = await post(driver);
  await reaches(id, { status: 'failed', error: 'Billing is down' });
  world.yandex.mishaps.length = 0;
  await retry(id);
  await reaches(id, { status: 'done' });
  const sends = world.yandex.calls.slice(before).filter(({ path }) => path === SEND);
  expect([sends.length, new Set(sends.map(({ token }) => token)).size]).toEqual([5, 1]);
});

it('gives up a spent token only after the statement has stayed empty', async () => {
  const driver = await world.driver();
  world.yandex.options.replay = 'refuse';
  world.yandex.mishaps.push({ on: SEND, answer: 'drop', applied: true });
  world.yandex.fates.push({ failsWith: 'Never told to us' });
  const id = await post(driver);
  await reaches(id, { status: 'failed' });
  world.outwaitDoubt();
  await world.settled();
  await retry(id);
  await reaches(id, { status: 'done' });
  expect(world.moves(driver)).toEqual([150_50]);
});

describe('a cash entry with a driver', () => {
  async function desk(kind = 'income') {
    const shop = await openShop(world.admin);
    const [shift, category, driver] = [
      await shop.openShift(),
      await shop.category({ kind, fields: ['driver'] }),
      await world.driver(),
    ];
    const body = { id: uuid(), shiftId: shift.id, categoryId: category.id, amount: '700', driverId: driver.id };
    const path = `/cash-operations/${body.id}`;
    const shows = (state: object) =>
      eventually(async () =>
        expect((await shop.cashier.get(`/cash-operations?shiftId=${shift.id}`)).items).toMatchObject([state]),
      );
    return {
      ...shop,
      driver,
      path,
      shows,
      record: () => shop.cashier.post('/cash-operations', body),
      annul: () => shop.cashier.post(`${path}/void`, { id: uuid(), reason: 'Wrong driver' }),
    };
  }

  it.each([
    ['income', 700_00],
    ['expense', -700_00],
  ])('posts an %s once, and a void posts the reverse once', async (kind, amount) => {
    const { record, annul, shows, driver } = await desk(kind);
    expect((await record()).fleetSync).toBe('pending');
    await record();
    await shows({ fleetSync: 'done' });
    expect((await annul()).fleetSync).toBe('pending');
    await annul();
    await shows({ fleetSync: 'done' });
    expect(world.moves(driver)).toEqual([amount, -amount]);
  });

  it("fails with the park's words, and its author can retry", async () => {
    const { record, shows, driver, cashier, path, branch } = await desk();
    world.yandex.mishaps.push({ on: SEND, answer: 400, message: 'Driver is blocked' });
    await record();
    await shows({ fleetSync: 'failed', fleetError: 'Driver is blocked' });
    expect(await (await hire(world.admin, [branch.id])).refusal(`${path}/retry`, {})).toBe('403 forbidden');
    expect(await cashier.post(`${path}/retry`, {})).toMatchObject({ fleetSync: 'pending', fleetError: null });
    await shows({ fleetSync: 'done' });
    expect(await cashier.refusal(`${path}/retry`, {})).toBe('409 posting_not_failed');
    expect(world.moves(driver)).toEqual([700_00]);
  });

  it('drops the reversal of an entry that never landed', async () => {
    const { record, annul, shows, driver } = await desk();
    world.yandex.mishaps.push({ on: SEND, answer: 400 });
    const { id } = await record();
    await shows({ fleetSync: 'failed' });
    await annul();
    await shows({ fleetSync: 'none' });
    expect((await retry(id)).status).toBe(409);
    expect(world.moves(driver)).toEqual([]);
  });

  it('holds a reversal until an unanswered original has landed', async () => {
    const { record, annul, driver } = await desk();
    world.yandex.options.replay = 'refuse';
    world.yandex.mishaps.push({ on: SEND, answer: 'drop', applied: true });
    world.yandex.fates.push({ takesMs: 400 });
    await record();
    await eventually(() => expect(world.yandex.fates).toEqual([]));
    await annul();
    await world.settled();
    expect(world.moves(driver)).toEqual([700_00, -700_00]);
  });

  it('retries a reversal that failed', async () => {
    const { record, annul, shows, driver, cashier, path } = await desk();
    await record();
    await shows({ fleetSync: 'done' });
    world.yandex.fates.push({ failsWith: 'Balance too low' });
    await annul();
    await shows({ fleetSync: 'failed', fleetError: 'Balance too low' });
    await cashier.post(`${path}/retry`, {});
    await shows({ fleetSync: 'done' });
    expect(world.moves(driver)).toEqual([700_00, -700_00]);
  });

  it('is recorded and voided while the park takes nothing, and then never sent', async () => {
    const { record, annul, shows, driver } = await desk();
    world.yandex.mishaps.push({ on: SEND, answer: 429, message: 'Slow down', lasting: true });
    await record();
    await shows({ fleetSync: 'pending', fleetError: 'Slow down' });
    await annul();
    await shows({ fleetSync: 'none' });
    expect(world.moves(driver)).toEqual([]);
  });
});
