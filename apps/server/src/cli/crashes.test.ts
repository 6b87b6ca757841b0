import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../../scripts/lib/postgres.js';
import { clientFor } from '../testing/client.ts';
import { install, keepSelling, KINDS } from '../testing/installation.ts';
import { BUILT_COMMAND } from '../testing/process.ts';
import { saleOf } from '../testing/shop.ts';
import { openTill } from '../testing/till.ts';

type Api = ReturnType<typeof clientFor>;
type Till = Awaited<ReturnType<typeof openTill>>;

async function storedSales(api: Api, { shift, tea }: Till): Promise<string[]> {
  const ids = (await api.get(`/shifts/${shift.id}/records`)).sales.map((sale) => sale.id);
  expect((await api.get(`/shifts/${shift.id}/report`)).salesTotal).toBe(`${ids.length * 100}.00`);
  expect((await api.get(`/products/${tea.id}`)).stock).toBe(10 - ids.length);
  return ids.sort();
}

/** What was acknowledged is there, and sending everything again, as a phone would, stores each sale once. */
async function expectNothingLostOrDoubled(
  api: Api,
  till: Till,
  { sent, saved }: { sent: { id: string }[]; saved: string[] },
) {
  expect(await storedSales(api, till)).toEqual(expect.arrayContaining(saved));
  for (const sale of sent) await api.post('/sales', sale);
  expect(await storedSales(api, till)).toEqual(sent.map(({ id }) => id).sort());
}

test.each(KINDS)('on %s, SIGKILL in the middle of a shift loses nothing that was acknowledged', async (kind) => {
  const { start } = await install(kind);
  const first = await start();
  const till = await openTill(await first.admin());
  const load = keepSelling(till, Array(8).fill(till.cashier));
  await load.untilMoreSaved(80);
  await first.stop('SIGKILL');
  await load.stop();

  await expectNothingLostOrDoubled((await start()).as(till.cashier), till, load);
});

test('two processes start together on one PostgreSQL, and outlive its restart and the death of one', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const { start } = await install('postgres', { kind: 'postgres', url: postgres.url });
  const [one, two] = await Promise.all([start(), start()]);
  expect((one.output() + two.output()).match(/Sign in as/g)).toHaveLength(1);

  const till = await openTill(await one.admin());
  const [onOne, onTwo] = [one.as(till.cashier), two.as(till.cashier)];
  const tills = [onOne, onTwo, onOne, onTwo, onOne, onTwo];
  const raced = saleOf(till.shift, till.tea);
  await Promise.all(tills.map((api) => api.post('/sales', raced)));

  const load = keepSelling(till, tills);
  await load.untilMoreSaved(40);
  postgres.restart();
  await load.untilMoreSaved(40);
  for (const api of [onOne, onTwo])
    await expect.poll(() => api.get('/health'), { timeout: 10_000 }).toEqual({ ok: true });
  await one.stop('SIGKILL');
  await load.untilMoreSaved(40);
  await load.stop();

  await expectNothingLostOrDoubled(onTwo, till, { sent: [raced, ...load.sent], saved: [raced.id, ...load.saved] });
});

test('a full disk gives an error and never a false "saved"', async () => {
  const { start } = await install();
  // Writes past this file size fail, as they do on a full disk.
  const cramped = await start({ command: ['sh', '-c', 'ulimit -f 4096; exec "$@"', 'sh', ...BUILT_COMMAND] });
  const till = await openTill(await cramped.admin());

  const sent = Array.from({ length: 100 }, () => saleOf(till.shift, till.tea));
  const statuses: number[] = [];
  for (const sale of sent) statuses.push((await till.cashier.send('POST', '/sales', sale)).status);
  expect(new Set(statuses)).toEqual(new Set([200, 500]));
  const { results } = await till.cashier.post('/sync', { items: [{ path: '/sales', body: sent.at(-1) }] });
  expect(results[0].status).toBe(500);
  await cramped.stop('SIGKILL');

  const saved = sent.filter((_, index) => statuses[index] === 200).map(({ id }) => id);
  await expectNothingLostOrDoubled((await start()).as(till.cashier), till, { sent, saved });
});
