import { describe, expect, it } from 'vitest';
import { WORK_RULE } from '../../../../../tools/simulators/yandex-fleet/index.ts';
import { eventually, fleetForTests, newCar, newDriver } from '../../testing/fleet.ts';
import { startServer } from '../../testing/server.ts';
import { openShop, uuid } from '../../testing/shop.ts';

const world = fleetForTests(({ park, options }) => {
  park.populate(210, 0);
  options.largestPage = 100;
  park.addDriver({
    id: 'gulom',
    lastName: 'Gʻulomov',
    firstName: 'Шухрат',
    phone: '+998935550011',
    status: 'offline',
    balance: -1250_50,
    carId: park.addCar({ callsign: 'AX-77' }).id,
  });
});
const found = async (q: string, path = '/fleet/drivers?', by = world.admin) =>
  (await by.get(`${path}q=${encodeURIComponent(q)}`)).items;
const match = (q: string) => world.admin.send('GET', `/fleet/driver-match?q=${encodeURIComponent(q)}`);

describe('the driver cache', () => {
  it('holds the whole park, read in smaller pages when large ones time out', async () => {
    const counts = { total: 211, onLine: 150, free: 60, busy: 90, inDebt: 1 };
    expect(await world.admin.get('/fleet/overview')).toMatchObject({ connected: true, error: null, ...counts });
    const first = await world.admin.get('/fleet/drivers?limit=200');
    const rest = await world.admin.get(`/fleet/drivers?limit=200&cursor=${first.nextCursor}`);
    expect(new Set([...first.items, ...rest.items].map((driver) => driver.driverId)).size).toBe(211);
    expect((await world.admin.get('/fleet/drivers?filter=inDebt')).items).toMatchObject([
      { driverId: 'gulom', name: 'Gʻulomov Шухрат', callSign: 'AX-77', phone: '+998935550011', balance: '-1250.50' },
    ]);
  });

  it.each(["shuhrat g'ulomov", 'гуломов', 'ax77', '555-00-11', '+998 93 555'])('finds "%s"', async (q) => {
    expect(await found(q)).toMatchObject([{ driverId: 'gulom' }]);
  });

  it('takes wildcards as text', async () => {
    expect(await found('%')).toEqual([]);
  });

  it.each(['ax 77', 'АХ-77', '+998 (93) 555-00-11', '998935550011', '93 555 00 11', '8 93 555 00 11'])(
    'matches "%s" exactly',
    async (q) => expect((await match(q)).body.driverId).toBe('gulom'),
  );

  it('refuses a partial or ambiguous match, and ignores fired drivers', async () => {
    const carId = world.yandex.park.addCar({ callsign: 'SHARED' }).id;
    const first = await world.driver({ carId, lastName: 'First' });
    await world.driver({ carId, workStatus: 'fired' });
    await world.driver({ carId: undefined });
    expect((await match('shared')).body.driverId).toBe(first.id);
    await world.driver({ carId, lastName: 'Second' });
    expect(await match('shared')).toMatchObject({
      status: 409,
      body: { message: expect.stringMatching(/First.*Second/) },
    });
    for (const q of ['AX', '555 00 11', '-']) expect((await match(q)).status).toBe(404);
  });

  it('keeps the last list while the park fails, then follows its changes', async () => {
    const leaver = await world.driver({ lastName: 'Leaver' });
    world.yandex.mishaps.push({ on: '/driver-profiles/list', answer: 403, message: 'Key revoked' });
    world.clock.offsetMs += 61_000;
    await eventually(async () => expect((await world.admin.get('/fleet/overview')).error).toBe('Key revoked'));
    expect(await found('leaver')).toHaveLength(1);

    world.yandex.park.drivers.delete(leaver.id);
    world.clock.offsetMs += 61_000;
    await eventually(async () => expect((await world.admin.get('/fleet/overview')).error).toBeNull());
    expect(await found('leaver')).toEqual([]);
  });

  it('gives a cashier names and call signs only, and only for a fleet category of her branch', async () => {
    const shop = await openShop(world.admin);
    const path = async (from: typeof shop, fields: string[]) =>
      `/fleet/driver-lookup?categoryId=${(await from.category({ fields })).id}&`;
    const lookup = await path(shop, ['driver']);
    const gulom = { id: 'gulom', name: 'Gʻulomov Шухрат', callSign: 'AX-77' };
    expect(await found('gulomov', lookup, shop.cashier)).toEqual([gulom]);
    expect(await found('935550011', lookup, shop.cashier)).toEqual([gulom]);
    expect(await found('93555', lookup, shop.cashier)).toEqual([]);
    expect((await shop.cashier.send('GET', await path(shop, ['amount']))).status).toBe(400);
    expect((await shop.cashier.send('GET', await path(await openShop(world.admin), ['driver']))).status).toBe(403);
  });
});

describe('drivers and cars', () => {
  it("adds a driver once, and shows the park's words when it refuses", async () => {
    expect((await world.admin.get('/fleet/work-rules')).items).toEqual([{ id: WORK_RULE, name: 'Standard 3%' }]);
    const input = newDriver();
    const added = await world.admin.post('/fleet/drivers', input);
    expect(added).toMatchObject({ name: 'Sobirov Anvar', phone: '+998977001234', carId: null });
    expect((await world.admin.post('/fleet/drivers', input)).driverId).toBe(added.driverId);
    expect(await world.admin.send('POST', '/fleet/drivers', { ...input, id: uuid() })).toMatchObject({
      status: 409,
      body: { code: 'fleet_refused', message: expect.stringContaining('licence already exists') },
    });
    expect(await world.admin.refusal('/fleet/drivers', { ...newDriver(), phone: '123' })).toBe(
      '400 driver_phone_invalid',
    );
  });

  it.each([true, false])('links and replaces a car (binding replaces by itself: %s)', async (bindReplaces) => {
    world.yandex.options.bindReplaces = bindReplaces;
    const { driverId } = await world.admin.post('/fleet/drivers', newDriver());
    const link = `/fleet/drivers/${driverId}/car`;
    for (const plate of [`OLD${bindReplaces}`, `NEW${bindReplaces}`]) {
      const { id } = await world.admin.post('/fleet/cars', newCar(plate));
      expect(await found(plate, '/fleet/cars?')).toMatchObject([{ id, color: 'Черный' }]);
      expect(await world.admin.post(link, { carId: id })).toMatchObject({ carId: id, callSign: plate });
    }
    expect(await world.admin.refusal(link, { carId: 'none' })).toBe('409 fleet_refused');
    const history = await world.admin.get(`/fleet/drivers/${driverId}/history`);
    expect(history.items.map((event) => event.type)).toEqual(['car_replaced', 'car_linked', 'driver_added']);
  });

  it('pages the cars', async () => {
    const first = await world.admin.get('/fleet/cars?limit=200');
    const rest = await world.admin.get(`/fleet/cars?limit=1000&cursor=${first.nextCursor}`);
    expect([first.items.length + rest.items.length, rest.nextCursor]).toEqual([world.yandex.park.cars.size, null]);
  });
});

it("reads earnings, statement, orders and finances for the days of the caller's zone", async () => {
  const { park } = world.yandex;
  const { id } = await world.driver();
  park.addRide(id, 10_000_00, 'card', Date.parse('2026-03-01T00:00:00+05:00'));
  park.addRide(id, 20_000_00, 'cash_collected', Date.parse('2026-03-01T23:59:59+05:00'));
  park.addRide(id, 99_000_00, 'card', Date.parse('2026-03-02T00:00:00+05:00'));
  park.book(id, 'partner_service_external_event_topup', 500_00, '', Date.parse('2026-03-01T12:00:00+05:00'));
  const day = '?from=2026-03-01&to=2026-03-01&timezone=Asia/Tashkent';
  const read = (tab: string, more = '') => world.admin.get(`/fleet/drivers/${id}/${tab}${day}${more}`);

  expect(await read('earnings')).toMatchObject({ total: '25500.00', secondsOnLine: 3600, complete: true });
  expect((await read('orders')).items.map((order) => order.price)).toEqual(['20000.00', '10000.00']);
  const first = await read('statement', '&limit=5&language=ru');
  expect(first.items[0]).toMatchObject({ category: 'Наличные', amount: '20000.00', at: '2026-03-01T18:59:59.000Z' });
  expect(await read('statement', `&cursor=${first.nextCursor}`)).toMatchObject({
    items: { length: 2 },
    nextCursor: null,
  });

  const finances = await world.admin.get(`/fleet/finances${day}`);
  expect(finances.owedByDrivers).toBe('1250.50');
  expect(finances.groups).toContainEqual({ id: 'partner_fees', name: 'Park fee', amount: '-900.00' });
  world.yandex.mishaps.push({ on: '/orders/list', answer: 500, message: 'Orders are down' });
  await expect(read('orders')).rejects.toThrow(/424.*Orders are down/);
});

it('says so when no park is set, and will not start with half of the settings', async () => {
  const { admin, close } = await startServer();
  expect(await admin.get('/fleet/overview')).toMatchObject({ connected: false, total: 0 });
  expect(await admin.refusal('/fleet/cars', undefined, 'GET')).toBe('409 fleet_not_connected');
  await close();
  const env = { ...world.yandex.env, YANDEX_FLEET_API_KEY: '' };
  await expect(startServer({ env })).rejects.toThrow('YANDEX_FLEET_API_KEY');
});
