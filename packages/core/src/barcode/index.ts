export * from './gtin.ts';
export * from './scan.ts';
export * from './sightings.ts';
