import { install } from './lib/install.js';

await install();
await import('./build.js');
// In this process, so that signals and arguments reach the server itself.
await import(new URL('../dist/server/cli/main.js', import.meta.url).href);
