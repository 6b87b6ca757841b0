export * from './contract.ts';
export * from './gate.ts';
export * from './records.ts';
