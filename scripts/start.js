import { install } from './lib/install.js';
import { obtainMediaMtx } from './lib/mediamtx.js';

await install();
await import('./build.js');
if (['demo', 'recorder'].includes(process.argv[2] ?? '')) process.env.MEDIAMTX = obtainMediaMtx() ?? '';
// In this process, so that signals and arguments reach the server itself.
await import(new URL('../dist/server/cli/main.js', import.meta.url).href);
