export * from './hooks';
export type { Action, Failure, Item } from './item';
export { countQueuedByOthers } from './outbox';
export { selectBranch, stockOf, till } from './running';
export type { VoidableKind } from './voiding';
