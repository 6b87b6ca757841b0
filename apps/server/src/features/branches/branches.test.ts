import { expect, test } from 'vitest';
import { serverForTests } from '../../testing/setup.ts';
import { uuid } from '../../testing/shop.ts';

const server = serverForTests();
const chilonzor = { name: 'Chilonzor', timezone: 'Asia/Tashkent' };

test('a repeated id makes one branch', async () => {
  const first = await server.admin.post('/branches', { ...chilonzor, id: uuid() });
  expect(await server.admin.post('/branches', { ...first, name: 'Again' })).toEqual(first);
  expect((await server.admin.get('/branches')).items).toEqual([first]);
});

test('a change keeps the settings that it leaves out, and a bad one changes nothing', async () => {
  const settings = { blindCount: true, roundingStep: '500', discountCeiling: 7.5, scalePrefix: '22' };
  const branch = await server.admin.post('/branches', { ...chilonzor, ...settings });
  const path = `/branches/${branch.id}`;
  for (const bad of [{ timezone: 'Toshkent' }, { discountCeiling: 101 }, { scalePrefix: '2x' }, { name: ' ' }])
    expect(await server.admin.refusal(path, bad, 'PATCH')).toBe('400 invalid_input');
  expect(await server.admin.patch(path, { roundingStep: '0' })).toEqual({ ...branch, roundingStep: null });
});
