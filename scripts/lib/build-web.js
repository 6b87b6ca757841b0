import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { unlessFresh } from './fresh.js';
import { writeServiceWorker } from './service-worker.js';
import { root, run } from './shell.js';

const OUTPUT = join(root, 'dist/web');
const DECODER = 'zxing_reader.wasm';
/** Beyond this, brotli takes ten times longer to save a few percent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** @param {string[]} args */
export const expo = (...args) =>
  run('expo', args, {
    cwd: join(root, 'apps/mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
  });

async function exportWeb() {
  await expo('export', '--platform', 'web', '--output-dir', OUTPUT);
  // Copied from the installed package, so that it always matches the code that loads it.
  copyFileSync(fileURLToPath(import.meta.resolve(`zxing-wasm/reader/${DECODER}`)), join(OUTPUT, DECODER));
  writeServiceWorker(OUTPUT);

  for (const file of readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|css|ttf|wasm)$/.test(file)) continue;
    const bytes = readFileSync(join(OUTPUT, file));
    // Browsers ask for brotli only over HTTPS.
    writeFileSync(join(OUTPUT, `${file}.gz`), gzipSync(bytes));
    writeFileSync(join(OUTPUT, `${file}.br`), brotliCompressSync(bytes, BROTLI));
  }
}

export const buildWeb = () =>
  unlessFresh(
    'dist/web/.built',
    ['package-lock.json', 'packages/core', 'apps/mobile', 'scripts/lib/build-web.js'],
    exportWeb,
  );
