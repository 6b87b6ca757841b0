import type { Client } from '../../client.ts';
import { saleOf, uuid } from '../../shop.ts';
import { mistake } from '../../till.ts';
import { ADMIN, BRANCH, OWNER, OWNER_AND_ADMIN, STAFF, type Expectations, type World } from '../expectation.ts';

const submit = (by: Client, shift: { id: string }) => by.post(`/shifts/${shift.id}/submit`, { id: uuid() });

export function routes(world: World): Expectations {
  async function shiftWithSale(body?: object) {
    const shift = await world.shift();
    await world.employee.post('/sales', saleOf(shift, world.tea));
    return { params: { id: shift.id }, body };
  }
  async function decision(fields = {}) {
    const { id, version } = await submit(world.employee, await world.shift());
    return { params: { id }, body: { version, ...fields } };
  }

  return {
    'POST /shifts': {
      allowed: BRANCH,
      async request(by) {
        for (const open of (await by.get(`/shifts?status=open&userId=${by.user.id}`)).items) await submit(by, open);
        return { body: { id: uuid(), branchId: world.branch.id, openingCash: '100' } };
      },
    },
    'GET /shifts': { allowed: OWNER_AND_ADMIN, request: () => ({ query: { userId: world.employee.user.id } }) },
    'GET /shifts/:id': { allowed: OWNER_AND_ADMIN, request: () => shiftWithSale() },
    'GET /shifts/:id/report': { allowed: OWNER_AND_ADMIN, request: () => shiftWithSale() },
    'GET /shifts/:id/records': { allowed: OWNER_AND_ADMIN, request: () => shiftWithSale() },
    'POST /shifts/:id/count': { allowed: OWNER, request: () => shiftWithSale({ id: uuid(), countedCash: '100' }) },
    'POST /shifts/:id/submit': {
      allowed: OWNER_AND_ADMIN,
      request: () => shiftWithSale({ id: uuid(), reason: 'Went home' }),
    },
    'POST /shifts/:id/approve': { allowed: ADMIN, request: () => decision() },
    'POST /shifts/:id/reject': { allowed: ADMIN, request: () => decision({ reason: 'Count again' }) },

    'POST /sync': {
      allowed: OWNER,
      request: async () => ({ body: { items: [{ path: '/sales', body: saleOf(await world.shift(), world.tea) }] } }),
      isRefusal: (body) => body.results?.[0].status !== 200,
    },
    'GET /sync/changes': {
      allowed: BRANCH,
      request: () => shiftWithSale().then(() => ({ query: { branchId: world.branch.id } })),
    },
    // It settles only the caller's own failures, and an id that is not among them needs no settling.
    'POST /failed-records/:id/settle': { allowed: STAFF, request: () => ({ params: { id: uuid() }, body: mistake() }) },
  };
}
