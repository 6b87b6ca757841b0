export * from './hooks';
export type { Action, Item } from './item';
export { selectBranch, stockOf, till } from './running';
export type { VoidableKind } from './voiding';
