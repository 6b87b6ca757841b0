import type { Client } from '../../client.ts';
import { imageForm } from '../../images.ts';
import { fineFor, kpiElement, taskFor, taskInReview } from '../../office.ts';
import { hire, uuid } from '../../shop.ts';
import {
  ADMIN,
  BRANCH,
  OWNER,
  OWNER_AND_ADMIN,
  STAFF,
  type Expectations,
  type Visitor,
  type World,
} from '../expectation.ts';

const period = { from: '2027-01-01', to: '2027-01-31' };
const BOTH_IN_THREAD: Visitor[] = ['colleague', 'employee'];

export function routes(world: World): Expectations {
  const on = ({ id }: { id: string }, body?: object) => ({ params: { id }, body });
  const openTask = (fields = {}) => world.admin.post('/tasks', taskFor(world.branch, fields));
  const ownTask = async (fields = {}) => world.employee.post(`/tasks/${(await openTask(fields)).id}/take`);
  const sentTask = () => taskInReview(world.admin, world.employee, world.branch);
  const element = () => world.admin.post('/kpi/elements', kpiElement());
  const thread = () => world.employee.post('/chat/direct', { userId: world.colleague.user.id });
  const upload = async (by: Client) => (await by.post('/media', imageForm())).key;

  return {
    'GET /tasks': { allowed: BRANCH, request: () => openTask().then(() => ({ query: { branchId: world.branch.id } })) },
    'GET /tasks/:id': { allowed: BRANCH, request: async () => on(await openTask()) },
    'POST /tasks': { allowed: ADMIN, request: () => ({ body: taskFor(world.branch) }) },
    'POST /tasks/:id/take': { allowed: BRANCH, request: async () => on(await openTask()) },
    'PUT /tasks/:id/checklist/:index': {
      allowed: OWNER,
      request: async () => ({ params: { id: (await ownTask()).id, index: 0 }, body: { done: true } }),
    },
    'POST /tasks/:id/review': { allowed: OWNER, request: async () => on(await ownTask({ checklist: [] })) },
    'POST /tasks/:id/accept': { allowed: ADMIN, request: async () => on(await sentTask()) },
    'POST /tasks/:id/return': { allowed: ADMIN, request: async () => on(await sentTask(), { note: 'Redo' }) },

    'GET /payroll': {
      allowed: OWNER_AND_ADMIN,
      request: () => ({ query: { ...period, userId: world.employee.user.id } }),
    },
    'POST /payroll/adjustments': { allowed: ADMIN, request: () => ({ body: fineFor(world.employee) }) },
    'POST /payroll/adjustments/:id/void': {
      allowed: ADMIN,
      request: async () =>
        on(await world.admin.post('/payroll/adjustments', fineFor(world.employee)), { reason: 'Mistake' }),
    },
    'GET /kpi/elements': { allowed: ADMIN },
    'POST /kpi/elements': { allowed: ADMIN, request: () => ({ body: kpiElement() }) },
    'PATCH /kpi/elements/:id': { allowed: ADMIN, request: async () => on(await element(), { target: 5 }) },
    'POST /kpi/entries': {
      allowed: ADMIN,
      request: async () => ({
        body: { userId: world.employee.user.id, date: period.from, elementId: (await element()).id, value: 5 },
      }),
    },

    'GET /analytics/products': { allowed: ADMIN, request: () => ({ query: period }) },

    'GET /chat/rooms': { allowed: STAFF },
    'GET /chat/colleagues': { allowed: STAFF },
    'POST /chat/direct': {
      allowed: STAFF,
      request: async () => ({ body: { userId: (await hire(world.admin, [])).user.id } }),
    },
    'GET /chat/rooms/:id': { allowed: BOTH_IN_THREAD, request: async () => on(await thread()) },
    'GET /chat/rooms/:id/messages': { allowed: BOTH_IN_THREAD, request: async () => on(await thread()) },
    'POST /chat/rooms/:id/messages': {
      allowed: BRANCH,
      request: () => on(world.branch, { id: uuid(), text: 'Hello' }),
    },
    'POST /chat/rooms/:id/read': { allowed: BRANCH, request: () => on(world.branch, { seq: 1 }) },
    'POST /media': { allowed: STAFF, request: () => ({ body: imageForm() }) },
    'GET /media/:key': {
      allowed: BOTH_IN_THREAD,
      async request() {
        const key = await upload(world.employee);
        await world.employee.post(`/chat/rooms/${(await thread()).id}/messages`, { id: uuid(), photoKey: key });
        return { params: { key } };
      },
    },
  };
}
