import { afterAll, beforeAll, beforeEach, expect, vi } from 'vitest';
import {
  startFleetSimulator,
  WORK_RULE,
  type FleetSimulator,
} from '../../../../tools/simulators/yandex-fleet/index.ts';
import { startServer, type TestServer } from './server.ts';
import { uuid } from './shop.ts';

export const SEND = '/v3/parks/driver-profiles/transactions';
export const STATEMENT = '/driver-profiles/transactions/list';

export const eventually = <T>(check: () => Promise<T> | T) => vi.waitFor(check, { timeout: 30_000, interval: 20 });

/** A server connected to a simulated park, for a test file. Its fields are there once the tests start. */
export function fleetForTests(prepare: (yandex: FleetSimulator) => void = () => {}, env = {}) {
  const world = {
    /** A new driver, whom the server has in its cache. */
    async driver(fields = {}) {
      const driver = world.yandex.park.addDriver(fields);
      await world.admin.get(`/fleet/drivers/${driver.id}`);
      return driver;
    },
    /** Waits until the outcome of every posting is known. */
    settled: () =>
      eventually(async () => {
        const open = world.context.db.selectFrom('fleet_postings').select('id').where('dueAt', 'is not', null);
        expect(await open.execute()).toEqual([]);
      }),
    /** The amounts that reached a driver's statement, in tiyin. */
    moves: (driver: { id: string }) =>
      world.yandex.park.entries.filter(({ driverId }) => driverId === driver.id).map(({ amount }) => amount),
    /** Lets the time pass in which an unanswered posting could still land. */
    outwaitDoubt: () => (world.clock.offsetMs += 301_000),
  } as TestServer & { yandex: FleetSimulator } & Record<'driver' | 'settled' | 'moves' | 'outwaitDoubt', any>;

  beforeAll(async () => {
    world.yandex = await startFleetSimulator();
    prepare(world.yandex);
    Object.assign(world, await startServer({ env: { ...world.yandex.env, ...env } }));
    await eventually(async () => expect((await world.admin.get('/fleet/overview')).fetchedAt).not.toBeNull());
  });
  beforeEach(() => {
    world.yandex.mishaps.length = world.yandex.fates.length = 0;
    world.yandex.options.replay = 'repeat';
  });
  afterAll(async () => {
    await world.close();
    await world.yandex.close();
  });
  return world;
}

export const newDriver = () => ({
  id: uuid(),
  lastName: 'Sobirov',
  firstName: 'Anvar',
  phone: '97 700 12 34',
  birthDate: '1990-02-03',
  licenseNumber: uuid().slice(0, 9),
  licenseCountry: 'UZB',
  licenseIssued: '2020-01-01',
  licenseExpires: '2030-01-01',
  hireDate: '2026-01-01',
  workRuleId: WORK_RULE,
});
export const newCar = (plate: string) => ({
  id: uuid(),
  brand: 'Kia',
  model: 'K5',
  color: 'black',
  year: 2022,
  plate,
  callSign: plate,
  transmission: 'automatic',
  fuel: 'petrol',
});
