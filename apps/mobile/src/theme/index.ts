export * from './fonts';
export * from './palette';
export * from './scheme';
export * from './tones';
