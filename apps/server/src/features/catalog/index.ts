export { catalog } from './routes.ts';
export { shiftStock } from './stock.ts';
export type { ProductColumns } from './store.ts';
