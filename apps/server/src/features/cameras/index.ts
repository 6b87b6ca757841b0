export { cameras } from './routes.ts';
export { runRecorder } from './command.ts';
export { addRecognition } from './recognitions.ts';
export { settingsOf } from './settings.ts';
