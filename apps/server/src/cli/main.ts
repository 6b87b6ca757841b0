#!/usr/bin/env node
import { SetupError } from '../platform/config.ts';
import { start } from './start.ts';

try {
  await start(process.env);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
