import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { root } from './shell.js';

const NOT_BUILT_FROM = /^(node_modules|testing|\.expo|android|ios)$|\.test\.tsx?$|\.tsbuildinfo$/;

/** @type {(path: string) => string[]} */
const filesIn = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => (NOT_BUILT_FROM.test(name) ? [] : filesIn(join(path, name))))
    : [path];

/**
 * Runs a step unless its inputs are as they were when it last succeeded.
 * @param {string} stamp A file inside the step's output, so that deleting the output reruns the step.
 * @param {string[]} inputs
 * @param {() => Promise<unknown>} step
 */
export async function unlessFresh(stamp, inputs, step) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesIn(join(root, input))))
    hash.update(relative(root, file)).update(readFileSync(file));
  const digest = hash.digest('hex');
  const path = join(root, stamp);
  if (existsSync(path) && readFileSync(path, 'utf8') === digest) return;
  await step();
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, digest);
}
