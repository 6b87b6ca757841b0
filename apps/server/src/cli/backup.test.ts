import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { contentsAt } from '../testing/contents.ts';
import { install, keepSelling, KINDS } from '../testing/installation.ts';
import { openTill } from '../testing/till.ts';

test.each(KINDS)('a backup of %s taken while selling is whole, and phones start their copies afresh', async (kind) => {
  const source = await install(kind);
  const file = join(source.folder, 'copy');
  const till = await openTill(await (await source.start()).admin());
  const feed = `/catalog/changes?branchId=${till.branch.id}`;
  const { cursor } = await till.cashier.get(feed);

  const load = keepSelling(till, [till.cashier]);
  await load.untilMoreSaved(20);
  const savedBefore = [...load.saved];
  expect((await source.run(['backup', file])).code).toBe(0);
  await load.stop();
  expect(load.saved).toHaveLength(load.sent.length);
  expect(statSync(file).mode & 0o777).toBe(0o600);

  const copy = await install(kind === 'sqlite' ? 'postgres' : 'sqlite');
  expect((await copy.run(['restore', file])).code).toBe(0);
  const cashier = (await copy.start()).as(till.cashier);
  const { sales } = await cashier.get(`/shifts/${till.shift.id}/records`);
  expect(sales.map((sale) => sale.id)).toEqual(expect.arrayContaining(savedBefore));
  expect((await cashier.get(`/products/${till.tea.id}`)).stock).toBe(10 - sales.length);
  expect((await cashier.get(`${feed}&cursor=${cursor}`)).restart).toBe(true);
});

test('restore refuses a damaged file and a database in use, and backup spares a file that is no backup', async () => {
  const source = await install();
  const file = join(source.folder, 'copy');
  await openTill(await (await source.start()).admin());
  for (const round of ['new', 'replaced']) expect((await source.run(['backup', file])).code, round).toBe(0);

  const before = await contentsAt(source.target);
  expect(await source.run(['restore', file])).toEqual({ code: 1, output: expect.stringContaining('is in use') });
  expect(await source.run(['backup', 'retail-crm.db'])).toEqual({
    code: 1,
    output: expect.stringContaining('is not a backup'),
  });
  expect(await source.run(['backup', 'no/such/folder'])).toEqual({
    code: 1,
    output: expect.stringMatching(/^The backup to .* failed.*\n$/),
  });
  expect(await contentsAt(source.target)).toEqual(before);

  const good = readFileSync(file);
  const text = gunzipSync(good).toString();
  const empty = await install();
  for (const [bytes, message] of [
    [good.subarray(0, -4), 'is damaged'],
    [good.map((byte, index) => (index === good.length - 6 ? byte ^ 1 : byte)), 'is damaged'],
    [gzipSync(text.replace(/^\[.*\n/m, '')), 'is damaged'],
    [Buffer.alloc(0), 'is damaged'],
    [gzipSync(text.replace(/"version":"[^"]+"/, '"version":"9999-future"')), 'newer release'],
  ] as const) {
    writeFileSync(file, bytes);
    expect(await empty.run(['restore', file])).toEqual({ code: 1, output: expect.stringContaining(message) });
  }
  expect(await empty.run(['restore', 'missing'])).toEqual({
    code: 1,
    output: expect.stringMatching(/^Cannot read missing/),
  });
  expect(readdirSync(empty.folder)).toEqual([]);
});
