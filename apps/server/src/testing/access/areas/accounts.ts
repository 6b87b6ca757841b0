import { signIn, type Client } from '../../client.ts';
import { uuid } from '../../shop.ts';
import { ADMIN, ANYONE, STAFF, type Expectations, type World } from '../expectation.ts';

const newUser = () => ({
  login: uuid(),
  password: 'cashier-password',
  name: 'Sardor',
  role: 'employee',
  branchIds: [],
});

/** So that signing out leaves the visitor's own session for the rest of the walk. */
async function inSpareSession(by: Client) {
  const { token } = await signIn(by.url, by.user.login, by.password);
  return { headers: { authorization: `Bearer ${token}` } };
}

export const routes = (world: World): Expectations => ({
  'GET /health': { allowed: ANYONE },
  'GET /openapi.json': { allowed: ANYONE },

  'POST /auth/login': {
    allowed: ANYONE,
    request: () => ({ body: { login: world.colleague.user.login, password: world.colleague.password } }),
  },
  'POST /auth/logout': { allowed: STAFF, request: inSpareSession },
  'GET /auth/me': { allowed: STAFF },
  'POST /auth/password': {
    allowed: STAFF,
    request: ({ password }) => ({ body: { currentPassword: password, newPassword: password } }),
  },

  'GET /users': { allowed: ADMIN },
  'POST /users': { allowed: ADMIN, request: () => ({ body: newUser() }) },
  'PATCH /users/:id': {
    allowed: ADMIN,
    request: () => ({ params: { id: world.colleague.user.id }, body: { name: 'Malika Yusupova' } }),
  },

  'GET /branches': { allowed: STAFF },
  'POST /branches': { allowed: ADMIN, request: () => ({ body: { name: 'Sergeli', timezone: 'Asia/Tashkent' } }) },
  'PATCH /branches/:id': {
    allowed: ADMIN,
    request: () => ({ params: { id: world.branch.id }, body: { discountCeiling: 5 } }),
  },

  'GET /notifications': { allowed: STAFF },
  'POST /notifications/read': { allowed: STAFF, request: () => ({ body: { ids: [uuid()] } }) },
});
