export { shifts } from './routes.ts';
export * from './gate.ts';
export * from './records.ts';
export * from './store.ts';
