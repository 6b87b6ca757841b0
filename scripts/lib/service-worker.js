import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { root } from './shell.js';

/**
 * Gives a web build the worker that keeps its files in the browser. Any change to them renames the build.
 * @param {string} output
 */
export function writeServiceWorker(output) {
  const files = readdirSync(output, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.(html|js|css|ttf|wasm|png|ico|mp3|wav)$/.test(file))
    .sort();
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(readFileSync(join(output, file)));

  const addresses = files.map((file) => `/${file.replaceAll(sep, '/')}`);
  const settings = `const BUILD = '${hash.digest('hex')}';\nconst FILES = ${JSON.stringify(addresses)};\n`;
  const code = readFileSync(join(root, 'apps/mobile/service-worker.js'), 'utf8');
  writeFileSync(join(output, 'service-worker.js'), settings + code);
}
