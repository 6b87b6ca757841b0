export * from './contract.ts';
export * from './shelf.ts';
