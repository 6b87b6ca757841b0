export { syncFeature } from './routes.ts';
