export * from './claims.ts';
export * from './contract.ts';
export * from './shelf.ts';
export * from './transfer.ts';
