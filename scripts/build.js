import { buildServer } from './lib/build-server.js';
import { buildWeb } from './lib/build-web.js';
import { noteInstalled } from './lib/install.js';

// npm runs this as "prepare" right after installing, which `npm start` then need not repeat.
if (process.env.npm_lifecycle_event === 'prepare') await noteInstalled();
await buildServer();
await buildWeb();
