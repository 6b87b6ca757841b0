export { buildServer as default } from './build-server.js';
