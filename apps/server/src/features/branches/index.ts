export { branches } from './routes.ts';
export * from './access.ts';
export * from './changes.ts';
export { toBranch, type BranchRow } from './store.ts';
