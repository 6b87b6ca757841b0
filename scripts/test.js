import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo } from './lib/build-web.js';
import { chromiumOptions } from './lib/chromium.js';
import { install } from './lib/install.js';
import { videoPrograms } from './lib/mediamtx.js';
import { postgresFolder } from './lib/postgres.js';
import { root, run } from './lib/shell.js';

// First, so that a missing program is named before minutes of other work.
chromiumOptions();
postgresFolder();
videoPrograms();
await install();
await import('./build.js');

async function bundleForPhones() {
  const output = mkdtempSync(join(tmpdir(), 'retail-crm-bundles-'));
  // Hermes has no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode);
  rmSync(output, { recursive: true });
}

async function checkSource() {
  await run('npm', ['run', 'typecheck']);
  await run('npm', ['run', 'lint']);
}

await Promise.all([checkSource(), bundleForPhones()]);
await run('vitest', ['run', '--project', '!deep']);
await run('jest', [], { cwd: join(root, 'apps/mobile') });
await run('playwright', ['test']);
