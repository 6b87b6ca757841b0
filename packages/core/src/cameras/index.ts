export * from './addresses.ts';
export * from './contract.ts';
export * from './reconnect.ts';
export * from './timeline.ts';
