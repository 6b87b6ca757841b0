import { expect, test } from 'vitest';
import { signIn } from '../../testing/client.ts';
import { serverForTests } from '../../testing/setup.ts';
import { hire, openShop, uuid } from '../../testing/shop.ts';

const server = serverForTests();

test('a taken login, an unknown branch and a short password are refused', async () => {
  const { admin } = server;
  const user = { login: 'nodira', password: 'long-enough', name: 'Nodira', role: 'employee', branchIds: [] };
  expect(await admin.refusal('/users', { ...user, login: 'ADMIN' })).toBe('409 login_taken');
  expect(await admin.refusal('/users', { ...user, branchIds: [uuid()] })).toBe('404 not_found');
  expect(await admin.refusal('/users', { ...user, password: 'short' })).toBe('400 invalid_input');
  expect((await admin.get('/users')).items).toHaveLength(1);
});

test('deactivation and a new password end sessions at once, and reactivation revives none', async () => {
  const { admin } = server;
  const cashier = await hire(admin, []);
  const path = `/users/${cashier.user.id}`;
  await admin.patch(path, { active: false });
  await expect(signIn(server.url, cashier.user.login, cashier.password)).rejects.toThrow('401');
  await admin.patch(path, { active: true });
  expect((await cashier.send('GET', '/auth/me')).status).toBe(401);

  const again = await signIn(server.url, cashier.user.login, cashier.password);
  await admin.patch(path, { password: 'another-password' });
  expect((await again.send('GET', '/auth/me')).status).toBe(401);
});

test("a change of branches applies to a session that is open, and a branch's other settings stay", async () => {
  const { admin } = server;
  const { branch, cashier } = await openShop(admin, { roundingStep: '500', blindCount: true });
  const renamed = await admin.patch(`/branches/${branch.id}`, { name: 'Sergeli' });
  expect(renamed).toEqual({ ...branch, name: 'Sergeli' });
  expect((await cashier.get('/branches')).items).toEqual([renamed]);

  await admin.patch(`/users/${cashier.user.id}`, { branchIds: [] });
  expect((await cashier.get('/branches')).items).toEqual([]);
  expect((await cashier.send('GET', `/products?branchId=${branch.id}`)).status).toBe(403);
});

test('the last active admin stays, even when two remove each other at once', async () => {
  const { admin } = server;
  for (const change of [{ active: false }, { role: 'employee' }]) {
    expect(await admin.refusal(`/users/${admin.user.id}`, change, 'PATCH')).toBe('409 last_admin');
  }
  const other = await hire(admin, [], { role: 'admin' });
  const replies = await Promise.all([
    admin.send('PATCH', `/users/${other.user.id}`, { role: 'employee' }),
    other.send('PATCH', `/users/${admin.user.id}`, { role: 'employee' }),
  ]);
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  const roles = await Promise.all([admin, other].map(async (client) => (await client.get('/auth/me')).role));
  expect(roles.sort()).toEqual(['admin', 'employee']);
});
