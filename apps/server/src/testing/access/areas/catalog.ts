import { fileForm } from '../../catalog.ts';
import { uuid } from '../../shop.ts';
import { ADMIN, BRANCH, type Expectations, type World } from '../expectation.ts';

export function routes(world: World): Expectations {
  const inBranch = () => ({ query: { branchId: world.branch.id } });
  const tea = (body?: object) => ({ params: { id: world.tea.id }, body });
  const upload = () => ({ ...inBranch(), body: fileForm('name,price\nSugar,14000') });

  return {
    'GET /products': { allowed: BRANCH, request: inBranch },
    'GET /catalog/changes': { allowed: BRANCH, request: inBranch },
    'GET /products/:id': { allowed: BRANCH, request: () => tea() },
    'POST /products': {
      allowed: ADMIN,
      request: () => ({ body: { branchId: world.branch.id, name: 'Rice', price: '24000' } }),
    },
    'PATCH /products/:id': { allowed: ADMIN, request: () => tea({ pinned: true }) },
    'GET /products/:id/stock-moves': { allowed: ADMIN, request: () => tea() },
    'POST /products/:id/stock-moves': {
      allowed: ADMIN,
      request: () => tea({ id: uuid(), kind: 'receive', qty: 5, reason: 'Delivery' }),
    },
    'POST /products/import': { allowed: ADMIN, request: upload },
    'POST /products/import/preview': { allowed: ADMIN, request: upload },
    'GET /products/imports/:id': { allowed: ADMIN, request: () => ({ params: { id: uuid() } }) },
    'GET /products/export': { allowed: ADMIN, request: inBranch },
    'POST /products/copy': {
      allowed: ADMIN,
      request: () => ({ body: { fromBranchId: world.branch.id, toBranchId: world.outsider.user.branchIds[0] } }),
    },
  };
}
