export * from './fold.ts';
export * from './match.ts';
export * from './sieve.ts';
