import { randomUUID } from 'node:crypto';
import { signIn, type Client } from './client.ts';

export const uuid = randomUUID;

export async function hire(admin: Client, branchIds: string[], fields = {}) {
  const user = {
    login: `user-${uuid().slice(0, 8)}`,
    password: 'cashier-password',
    name: 'Dilnoza Karimova',
    role: 'employee',
    branchIds,
    ...fields,
  };
  await admin.post('/users', user);
  return signIn(admin.url, user.login, user.password);
}

/** A branch with a cashier, and shorthands for what tests keep doing in one. */
export async function openShop(admin: Client, settings = {}) {
  const branch = await admin.post('/branches', { name: 'Chilonzor', timezone: 'Asia/Tashkent', ...settings });
  const cashier = await hire(admin, [branch.id]);

  return {
    branch,
    cashier,
    product: (fields = {}) => admin.post('/products', { branchId: branch.id, name: 'Tea', price: '100', ...fields }),
    category: (fields = {}) =>
      admin.post('/cash-categories', {
        branchId: branch.id,
        kind: 'expense',
        name: 'Rent',
        fields: ['amount', 'comment'],
        templates: [],
        ...fields,
      }),
    openShift: (fields = {}, by = cashier) => by.post('/shifts', { id: uuid(), branchId: branch.id, ...fields }),
  };
}

export type Shop = Awaited<ReturnType<typeof openShop>>;

/** The body of a cash sale of `qty` of one product at its catalog price. */
export function saleOf(
  shift: { id: string },
  product: { id: string; price: string },
  { qty = 1, ...fields }: Record<string, unknown> = {},
) {
  const paid = fields.payments ? {} : { method: 'cash' };
  return {
    id: uuid(),
    shiftId: shift.id,
    lines: [{ productId: product.id, qty, price: product.price }],
    ...paid,
    ...fields,
  };
}
