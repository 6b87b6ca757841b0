import { saleOf, uuid } from '../../shop.ts';
import { debtTerms, mistake } from '../../till.ts';
import {
  ADMIN,
  BRANCH,
  OWNER,
  OWNER_AND_ADMIN,
  type Expectation,
  type Expectations,
  type World,
} from '../expectation.ts';

export function routes(world: World): Expectations {
  const inBranch = () => ({ query: { branchId: world.branch.id } });
  const inShift = async () => ({ query: { shiftId: (await world.shift()).id } });

  const newSale = async () => saleOf(await world.shift(), world.tea);
  const sale = async () => world.employee.post('/sales', await newSale());
  const newReturn = async () =>
    world.record({ saleId: (await sale()).id, lines: [{ productId: world.tea.id, qty: 1 }] });
  const newEntry = async () => world.record({ categoryId: (await world.shop.category()).id, amount: '50' });
  const newDebt = () => world.record(debtTerms({ amount: '500' }));
  const debt = async () => world.employee.post('/debts', await newDebt());
  const newPayment = () => world.record({ amount: '100' });

  const creating = (body: () => Promise<object>): Expectation => ({
    allowed: OWNER,
    request: async () => ({ body: await body() }),
  });
  const voiding = (path: () => string | Promise<string>, body: () => Promise<object>): Expectation => ({
    allowed: OWNER,
    request: async () => ({
      params: { id: (await world.employee.post(await path(), await body())).id },
      body: mistake(),
    }),
  });

  return {
    'POST /sales': creating(newSale),
    'POST /sales/:id/void': voiding(() => '/sales', newSale),
    'GET /sales': { allowed: OWNER_AND_ADMIN, request: inShift },
    'GET /sales/:id': { allowed: BRANCH, request: async () => ({ params: { id: (await sale()).id } }) },
    'GET /sales/by-number': {
      allowed: BRANCH,
      request: async () => ({ query: { branchId: world.branch.id, number: (await sale()).number } }),
    },
    'GET /sales/best-sellers': { allowed: BRANCH, request: inBranch },
    'POST /returns': creating(newReturn),
    'POST /returns/:id/void': voiding(() => '/returns', newReturn),
    'POST /cart-removals': creating(() => world.record({ kind: 'line', name: 'Tea', amount: '100' })),

    'GET /cash-categories': { allowed: BRANCH, request: inBranch },
    'POST /cash-categories': {
      allowed: ADMIN,
      request: () => ({
        body: {
          id: uuid(),
          branchId: world.branch.id,
          kind: 'income',
          name: 'Copies',
          fields: ['amount'],
          templates: ['500'],
        },
      }),
    },
    'PATCH /cash-categories/:id': {
      allowed: ADMIN,
      request: async () => ({ params: { id: (await world.shop.category()).id }, body: { name: 'Lunch' } }),
    },
    'POST /cash-operations': creating(newEntry),
    'POST /cash-operations/:id/void': voiding(() => '/cash-operations', newEntry),
    'GET /cash-operations': { allowed: OWNER_AND_ADMIN, request: inShift },

    'POST /debts': creating(newDebt),
    'POST /debts/:id/void': voiding(() => '/debts', newDebt),
    'GET /debts': { allowed: BRANCH, request: inBranch },
    'GET /debts/:id': { allowed: BRANCH, request: async () => ({ params: { id: (await debt()).id } }) },
    'POST /debts/:id/payments': {
      allowed: OWNER,
      request: async () => ({ params: { id: (await debt()).id }, body: await newPayment() }),
    },
    'POST /debt-payments/:id/void': voiding(async () => `/debts/${(await debt()).id}/payments`, newPayment),
  };
}
