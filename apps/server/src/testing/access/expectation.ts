import type { Client } from '../client.ts';
import type { TestServer } from '../server.ts';
import { hire, openShop, uuid } from '../shop.ts';

/** "employee" owns the records of a request, "colleague" works beside her, and "outsider" in another branch. */
export type Visitor = 'nobody' | 'deactivated' | 'outsider' | 'colleague' | 'employee' | 'admin';

export const ADMIN: Visitor[] = ['admin'];
export const OWNER: Visitor[] = ['employee'];
export const OWNER_AND_ADMIN: Visitor[] = ['employee', 'admin'];
export const BRANCH: Visitor[] = ['colleague', 'employee', 'admin'];
export const STAFF: Visitor[] = ['outsider', ...BRANCH];
export const ANYONE: Visitor[] = ['nobody', 'deactivated', ...STAFF];

export interface ValidRequest {
  params?: Record<string, string | number>;
  query?: Record<string, string>;
  /** JSON, a FormData, or a Blob with its type. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Expectation {
  /** These get 2xx. The others get 401 without a session, and 403 or 404 with one. */
  allowed: Visitor[];
  /** Makes the records that a valid request needs. Called again after each success; `by` is the first to try it. */
  request?: (by: Client) => ValidRequest | Promise<ValidRequest>;
  /** For a visitor whose right answer is another status. */
  statuses?: Partial<Record<Visitor, number>>;
  /** For a protocol that refuses with 200: says whether this reply is a refusal. */
  isRefusal?: (body: any) => boolean;
}

/** Keyed like "POST /sales/:id/void". */
export type Expectations = Record<string, Expectation>;

/** A file in `areas` exports `routes`, and `simulate` if the server needs a provider. */
export interface Area {
  routes: (world: World) => Expectations;
  simulate?: () => Promise<{ env: Record<string, string>; stop: () => unknown }>;
}

/** A cost that no reply to an employee may hold. */
export const SECRET_COST = '61.37';

export async function createWorld(server: TestServer) {
  const { admin } = server;
  const shop = await openShop(admin);
  const { branch, cashier: employee } = shop;
  const [colleague, deactivated, { cashier: outsider }] = await Promise.all([
    hire(admin, [branch.id]),
    hire(admin, [branch.id]),
    openShop(admin),
  ]);
  await admin.patch(`/users/${deactivated.user.id}`, { active: false });

  /** The employee's open shift, opened now if she has none. */
  const shift = async () => (await employee.get('/shifts?status=open')).items[0] ?? shop.openShift();
  return {
    ...{ server, shop, branch, admin, employee, colleague, outsider, deactivated, shift },
    nobody: server.nobody as Client,
    tea: await shop.product({ cost: SECRET_COST, stock: 10 }),
    /** The body of a new record in that shift. */
    record: async (fields = {}) => ({ id: uuid(), shiftId: (await shift()).id, ...fields }),
  };
}

/** Its fields are there once the tests start, so read them inside `request`. */
export type World = Awaited<ReturnType<typeof createWorld>>;
