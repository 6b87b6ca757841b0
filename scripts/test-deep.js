import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { root, run, stop } from './lib/shell.js';

const [folder, ...filters] = process.argv.slice(2);
if (!folder) stop('Usage: npm run test:deep -- DATA_FOLDER [test name ...]');

const REAL_DATA = resolve(process.env.INIT_CWD ?? '.', folder);
const missing = ['catalog-50k.csv.gz', 'sales-bakery.csv.gz'].find((file) => !existsSync(join(REAL_DATA, file)));
if (missing) stop(`${REAL_DATA} has no ${missing}.`);

await run('node', ['scripts/build.js']);
await run('vitest', ['run', '--project', 'deep', '--no-file-parallelism', ...filters], { env: { REAL_DATA } });
if (filters.length === 0) {
  const env = { SWEEP: '1' };
  await run('playwright', ['test', 'accessibility'], { env });
  await run('jest', ['app.native'], { env, cwd: join(root, 'apps/mobile') });
}
