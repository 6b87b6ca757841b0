export * from './classes.ts';
export * from './contract.ts';
export * from './weeks.ts';
