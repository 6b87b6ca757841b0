export * from './fold.ts';
export * from './match.ts';
