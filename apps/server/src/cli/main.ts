#!/usr/bin/env node
import { prepareDemo } from '../demo/index.ts';
import { SetupError } from '../platform/config.ts';
import { start } from './start.ts';

try {
  const demo = process.argv[2] === 'demo' ? await prepareDemo(process.env) : undefined;
  await start(demo?.env ?? process.env, demo);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
