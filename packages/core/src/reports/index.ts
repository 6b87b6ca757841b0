export * from './contract.ts';
export * from './flags.ts';
export * from './records.ts';
export * from './totals.ts';
