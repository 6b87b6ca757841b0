import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { unlessFresh } from './fresh.js';
import { root } from './shell.js';

const SOURCE = join(root, 'apps/server/src');
const OUTPUT = join(root, 'dist/server');

async function bundle() {
  const esbuild = await import('esbuild');
  const jobs = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.job.ts'));
  rmSync(OUTPUT, { recursive: true, force: true });
  await esbuild.build({
    entryPoints: ['cli/main.ts', ...jobs].map((file) => join(SOURCE, file)),
    outbase: SOURCE,
    outdir: OUTPUT,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['better-sqlite3', '@node-rs/argon2', 'pg-native'],
    // The bundled CommonJS libraries call require for Node's own modules.
    banner: {
      js: "import { createRequire as requireFor } from 'node:module'; const require = requireFor(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

export const buildServer = () =>
  unlessFresh(
    'dist/server/.built',
    ['package-lock.json', 'packages/core', 'apps/server', 'tools', 'scripts/lib/build-server.js'],
    bundle,
  );
