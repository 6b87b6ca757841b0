export { backUp } from './backup.ts';
export { backups } from './daily.ts';
export { restore } from './restore.ts';
