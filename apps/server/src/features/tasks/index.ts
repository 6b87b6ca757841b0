export { tasks } from './routes.ts';
