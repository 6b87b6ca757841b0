export { reports } from './routes.ts';
export { failedIn, recordsIn } from './records.ts';
export { refreshSummary } from './report.ts';
