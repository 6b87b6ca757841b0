export { insertAdjustment } from './adjustments.ts';
export { creditApprovedShifts } from './kpi.ts';
export { payroll } from './routes.ts';
