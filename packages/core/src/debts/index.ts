export * from './contract.ts';
export * from './ledger.ts';
export * from './rules.ts';
