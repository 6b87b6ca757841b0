export * from './alerts.ts';
export * from './speaker.ts';
