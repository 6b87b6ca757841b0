import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { sqliteFileIn } from '../platform/database.ts';
import { signIn } from '../testing/client.ts';
import { contentsAt } from '../testing/contents.ts';
import { install } from '../testing/installation.ts';

test(
  'the demo keeps to its own folder, and its whole chain moves to PostgreSQL and back',
  { timeout: 240_000 },
  async () => {
    const real = await install('postgres');
    const first = await real.start({ args: ['demo'], env: { DATA_DIR: 'real' } });
    expect(first.output()).toMatch(/demo-password[^]*admin[^]*dilnoza/);
    const admin = await signIn(first.url, 'admin', 'demo-password');
    const { items: shifts } = await admin.get('/shifts?limit=1000');
    expect(new Set(shifts.map((shift) => shift.businessDay)).size).toBeGreaterThanOrEqual(42);
    expect(shifts.map((shift) => shift.status)).toEqual(expect.arrayContaining(['submitted', 'approved', 'rejected']));
    const reportsOn = (api) => Promise.all(shifts.slice(0, 20).map(({ id }) => api.get(`/shifts/${id}/report`)));
    const reports = await reportsOn(admin);
    expect((await first.stop()).code).toBe(0);

    const second = await real.start({ args: ['demo'] });
    expect((await second.as(admin).get('/shifts?limit=1000')).items).toEqual(shifts);
    await second.stop();
    expect(readdirSync(real.folder)).toEqual(['data-demo']);
    expect(await contentsAt(real.target)).toEqual({});

    const demo = await install('sqlite', { kind: 'sqlite', file: sqliteFileIn(join(real.folder, 'data-demo')) });
    const original = await contentsAt(demo.target, ['epoch']);
    const file = join(real.folder, 'copy');
    for (const [from, to] of [
      [demo, real],
      [real, await install()],
    ]) {
      expect((await from.run(['backup', file])).code).toBe(0);
      expect((await to.run(['restore', file])).code).toBe(0);
      expect(await contentsAt(to.target, ['epoch'])).toEqual(original);
    }
    expect(await reportsOn((await real.start()).as(admin))).toEqual(reports);
  },
);
