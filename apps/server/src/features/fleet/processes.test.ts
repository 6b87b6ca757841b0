import fc from 'fast-check';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { startFleetSimulator } from '../../../../../tools/simulators/yandex-fleet/index.ts';
import { eventually, SEND, STATEMENT } from '../../testing/fleet.ts';
import { launch, settingsFor } from '../../testing/process.ts';
import { freshDatabase, startServer } from '../../testing/server.ts';
import { uuid } from '../../testing/shop.ts';
import { queuePosting } from './postings.ts';

const MAIN = fileURLToPath(new URL('../../cli/main.ts', import.meta.url));

async function sharedSetting() {
  const folder = await mkdtemp(join(tmpdir(), 'fleet-'));
  const yandex = await startFleetSimulator();
  onTestFinished(async () => {
    await yandex.close();
    await rm(folder, { recursive: true });
  });
  yandex.park.populate(3, 0);
  const target = await freshDatabase(join(folder, 'retail-crm.db'));
  async function serve(env: Record<string, string>) {
    const server = await startServer({ target, env });
    onTestFinished(server.close);
    return server;
  }
  return { yandex, serve, target, drivers: [...yandex.park.drivers.values()] };
}

it('credits once when the server is killed between sending and hearing back', async () => {
  const { yandex, serve, target, drivers } = await sharedSetting();
  const bystander = await serve({});
  yandex.options.replay = 'refuse';
  yandex.mishaps.push({ on: SEND, answer: 'hang', applied: true });
  const command = [process.execPath, '--import', 'tsx', MAIN];
  const doomed = launch({ command, env: { ...settingsFor(target), ...yandex.env } });
  onTestFinished(() => void doomed.child.kill('SIGKILL'));

  await eventually(async () => expect((await bystander.admin.get('/fleet/overview')).total).toBe(3));
  await bystander.admin.post('/fleet/transactions', {
    id: uuid(),
    driverId: drivers[0].id,
    amount: '9',
    type: 'credit',
  });
  await eventually(() => expect(drivers[0].balance).toBe(900));
  doomed.child.kill('SIGKILL');
  await doomed.ended;

  const next = await serve(yandex.env);
  next.clock.offsetMs = 30_000;
  await eventually(async () => expect((await next.admin.get('/fleet/transactions')).items[0].status).toBe('done'));
  expect([drivers[0].balance, yandex.calls.filter(({ path }) => path === SEND).length]).toEqual([900, 1]);
});

it('does not send again what a restored backup still holds as unsent', async () => {
  const { yandex, serve, drivers } = await sharedSetting();
  const restored = await serve({});
  const cause = { id: uuid(), source: 'quick', driverId: drivers[0].id, amount: '9.00', comment: null, userId: null };
  await queuePosting(restored.context.db, { ...cause, refId: cause.id }, new Date(Date.now() - 3_600_000));
  yandex.park.book(cause.driverId, 'partner_service_external_event_topup', 900, `Quick operation [${cause.id}]`);

  const { admin } = await serve(yandex.env);
  await eventually(async () => expect((await admin.get('/fleet/transactions')).items[0].status).toBe('done'));
  expect(drivers[0].balance).toBe(900);
});

it.each(['repeat', 'refuse'] as const)('two servers keep balances exact through mixed faults (%s)', async (replay) => {
  const { yandex, serve, drivers } = await sharedSetting();
  const servers = [await serve(yandex.env), await serve(yandex.env)];
  const some = <T>(arbitrary: fc.Arbitrary<T>, numRuns: number) => fc.sample(arbitrary, { seed: 7, numRuns });
  const mishap = fc.record({
    on: fc.constantFrom(SEND, SEND, '/status', STATEMENT),
    answer: fc.constantFrom(400, 500, 504, 'drop' as const),
    applied: fc.boolean(),
  });
  yandex.options.replay = replay;
  // A 400 that takes effect is not something that the API does.
  yandex.mishaps.push(...some(mishap, 40).map((one) => ({ ...one, applied: one.applied && one.answer !== 400 })));
  yandex.fates.push(...some(fc.record({ takesMs: fc.nat(40), failsWith: fc.constantFrom('', '', 'Frozen') }), 20));

  const expected = [0, 0, 0];
  const sent = some(fc.tuple(fc.nat(2), fc.integer({ min: 1, max: 9999 }), fc.boolean()), 30);
  await Promise.all(
    sent.flatMap(([n, sums, isCredit]) => {
      expected[n] += sums * (isCredit ? 100 : -100);
      const body = { id: uuid(), driverId: drivers[n].id, amount: `${sums}`, type: isCredit ? 'credit' : 'debit' };
      return servers.map(({ admin }) => admin.post('/fleet/transactions', body));
    }),
  );

  await eventually(async () => {
    const { items } = await servers[0].admin.get('/fleet/transactions');
    if (items.every(({ status }) => status === 'done')) return;
    if (items.every(({ status }) => status !== 'pending')) {
      for (const { clock } of servers) clock.offsetMs += 301_000;
      const watched = servers[0].context.db.selectFrom('fleet_postings').select('id').where('dueAt', 'is not', null);
      await eventually(async () => expect(await watched.execute()).toEqual([]));
      for (const { id } of items)
        await Promise.all(servers.map(({ admin }) => admin.send('POST', `/fleet/transactions/${id}/retry`, {})));
    }
    throw new Error('Postings are still open.');
  });
  expect(drivers.map(({ balance }) => balance)).toEqual(expected);
  expect(yandex.park.entries).toHaveLength(30);
});

it('spaces the calls of all servers by the pause', async () => {
  const { yandex, serve } = await sharedSetting();
  const env = { ...yandex.env, YANDEX_FLEET_PAUSE_MS: '100' };
  const servers = [await serve(env), await serve(env)];
  const start = Date.now();
  await Promise.all([...servers, ...servers].map(({ admin }) => admin.get('/fleet/cars')));
  // A slow machine can only make this later. Timers may fire a millisecond early.
  expect(yandex.calls.at(-1).at - start).toBeGreaterThanOrEqual(295);
});
