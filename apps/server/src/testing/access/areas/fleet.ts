import { expect } from 'vitest';
import { paymeCaller } from '../../../../../../tools/simulators/payme.ts';
import { startFleetSimulator, type FleetSimulator } from '../../../../../../tools/simulators/yandex-fleet/index.ts';
import { eventually, newCar, newDriver } from '../../fleet.ts';
import { uuid } from '../../shop.ts';
import {
  ADMIN,
  ANYONE,
  BRANCH,
  OWNER_AND_ADMIN,
  type Expectation,
  type Expectations,
  type World,
} from '../expectation.ts';

let yandex: FleetSimulator;
const driverId = 'driver-1';
const PHONE = '+998901112233';

export async function simulate() {
  yandex = await startFleetSimulator();
  yandex.park.addDriver({ id: driverId, phone: PHONE });
  return { env: yandex.env, stop: yandex.close };
}

export function routes(world: World): Expectations {
  const admins = (request?: Expectation['request']) => ({ allowed: ADMIN, request });
  const period = { from: '2026-01-01', to: '2026-01-07' };
  const ofDriver = admins(() => ({ params: { id: driverId }, query: period }));
  const newRegister = () => ({ name: 'Park', merchantId: 'kassa', key: 'key', accountField: 'phone' });
  const register = () => world.admin.post('/payme/registers', newRegister());
  const category = async () => (await world.shop.category({ fields: ['driver'] })).id;
  const operation = () => ({ id: uuid(), driverId, amount: '10', type: 'credit' });

  const drained = () =>
    eventually(async () => {
      const { items } = await world.admin.get('/fleet/transactions');
      expect(items.filter(({ status }) => status === 'pending')).toEqual([]);
    });
  /** Makes a record and waits until its posting has failed or landed. */
  async function posted(create: () => Promise<string>, failsWith?: string) {
    await drained();
    yandex.fates.push({ failsWith });
    const id = await create();
    await drained();
    return { params: { id } };
  }
  const failed = (create: () => Promise<string>) => posted(create, 'Frozen');
  const receipt = async () =>
    paymeCaller(`${world.server.url}/api/payme/merchant/${(await register()).id}`, 'key', 'phone').pay(PHONE, 100_00);

  return {
    'GET /fleet/overview': admins(),
    'GET /fleet/drivers': admins(() => ({ query: { q: 'a' } })),
    'GET /fleet/driver-lookup': {
      allowed: BRANCH,
      request: async () => ({ query: { categoryId: await category(), q: 'a' } }),
    },
    'GET /fleet/driver-match': admins(() => ({ query: { q: PHONE } })),
    'GET /fleet/drivers/:id': ofDriver,
    'GET /fleet/drivers/:id/earnings': ofDriver,
    'GET /fleet/drivers/:id/statement': ofDriver,
    'GET /fleet/drivers/:id/orders': ofDriver,
    'GET /fleet/drivers/:id/history': ofDriver,
    'POST /fleet/drivers': admins(() => ({ body: newDriver() })),
    'GET /fleet/work-rules': admins(),
    'GET /fleet/cars': admins(),
    'POST /fleet/cars': admins(() => ({ body: newCar('01B777BB') })),
    'POST /fleet/drivers/:id/car': admins(() => ({
      params: { id: driverId },
      body: { carId: yandex.park.addCar().id },
    })),
    'GET /fleet/finances': admins(() => ({ query: period })),
    'GET /fleet/transactions': admins(),
    'POST /fleet/transactions': admins(() => ({ body: operation() })),
    'POST /fleet/transactions/:id/retry': admins(() =>
      failed(async () => (await world.admin.post('/fleet/transactions', operation())).id),
    ),
    'POST /cash-operations/:id/retry': {
      allowed: OWNER_AND_ADMIN,
      request: () =>
        failed(async () => {
          const entry = await world.record({ categoryId: await category(), amount: '10', driverId });
          return (await world.employee.post('/cash-operations', entry)).id;
        }),
    },

    'GET /payme/registers': admins(),
    'POST /payme/registers': admins(() => ({ body: newRegister() })),
    'PATCH /payme/registers/:id': admins(async () => ({
      params: { id: (await register()).id },
      body: { name: 'New' },
    })),
    'GET /payme/merchant/:registerId': { allowed: ANYONE, request: () => ({ params: { registerId: uuid() } }) },
    'POST /payme/merchant/:registerId': {
      // Only the holder of the register's key gets in, whatever session the others show.
      allowed: ADMIN,
      isRefusal: (body) => body.error?.code === -32504,
      request: async () => ({
        params: { registerId: (await register()).id },
        headers: { authorization: `Basic ${btoa('Paycom:key')}` },
        body: { id: 1, method: 'GetStatement', params: { from: 0, to: 1 } },
      }),
    },
    'GET /payme/receipts': admins(),
    'GET /payme/receipts/:id': admins(() => posted(receipt)),
    'POST /payme/receipts/:id/retry': admins(() => failed(receipt)),
    'POST /payme/receipts/:id/cancel': admins(() => posted(receipt)),
    'POST /payme/receipts/:id/assign': admins(async () => ({ ...(await failed(receipt)), body: { driverId } })),
    'GET /payme/analytics': admins(() => ({ query: period })),
  };
}
