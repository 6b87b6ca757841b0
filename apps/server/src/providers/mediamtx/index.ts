export * from './client.ts';
export * from './process.ts';
