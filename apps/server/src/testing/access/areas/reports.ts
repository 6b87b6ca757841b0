import { uuid } from '../../shop.ts';
import { ADMIN, OWNER_AND_ADMIN, type Expectations, type World } from '../expectation.ts';

export function routes(world: World): Expectations {
  return {
    'GET /reports': {
      allowed: OWNER_AND_ADMIN,
      request: () => world.shift().then(() => ({ query: { userId: world.employee.user.id } })),
    },
    'GET /reports/inbox': { allowed: ADMIN, request: () => ({ query: { branchId: world.branch.id } }) },
    'GET /reports/today': { allowed: ADMIN },
    'GET /reports/export': { allowed: ADMIN, request: () => ({ query: { from: '2024-01-01', to: '2024-01-31' } }) },
    'POST /reports/approve': {
      allowed: ADMIN,
      async request() {
        const { id, version } = await world.employee.post(`/shifts/${(await world.shift()).id}/submit`, { id: uuid() });
        return { body: { reports: [{ id, version }] } };
      },
    },
  };
}
