export * from './contract.ts';
export * from './figures.ts';
export * from './flags.ts';
export * from './ledger.ts';
export * from './records.ts';
export * from './review.ts';
export * from './totals.ts';
export * from './words.ts';
