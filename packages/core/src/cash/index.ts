export * from './contract.ts';
export * from './operation.ts';
