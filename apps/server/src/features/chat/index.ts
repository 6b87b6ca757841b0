export { maySeePhoto } from './messages.ts';
export { chat } from './routes.ts';
