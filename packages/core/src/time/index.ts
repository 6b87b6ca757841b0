export * from './zones.ts';
export * from './format.ts';
