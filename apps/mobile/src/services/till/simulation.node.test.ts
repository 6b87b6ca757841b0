import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { simulate, startWorld } from './testing/simulation';

const world = await startWorld();
afterAll(() => world.close());

const seen = new Set<string>();

test.each(Array.from({ length: 20 }, (_, index) => index + 1))(
  'schedule %i ends with everything stored once or visibly failed',
  async (seed) => {
    for (const what of (await simulate(world, seed)).keys()) seen.add(what);
  },
);

test('the schedules reach every fault and repair', () => {
  const expected = ['kill', 'restart', '401', 'not saved', 'moved', 'remainder', 'given up', 'retried', 'submit'];
  expect([...seen]).toEqual(expect.arrayContaining(expected));
});

test('it catches a server that stores a repeated sale as a new one', async () => {
  const sent = new Set<string>();
  async function forgetful(send, { input }) {
    if (!input?.body) return send();
    const { items } = input.body;
    const renamed = items.map((item) => {
      const isRepeat = item.path === '/sales' && !item.body.debt && sent.has(item.body.id);
      sent.add(item.body.id);
      return isRepeat ? { ...item, body: { ...item.body, id: randomUUID() } } : item;
    });
    const { results } = await send({ body: { items: renamed } });
    return { results: results.map((result, index) => ({ ...result, id: items[index].body.id })) };
  }

  await expect(simulate(world, 21, forgetful)).rejects.toThrow(/is stored, but no cashier made it/);
});
