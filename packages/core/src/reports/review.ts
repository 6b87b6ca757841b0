import { z } from 'zod';
import { endpoint, id, pageOf, pageQuery, period, queryFlag } from '../contract/index.ts';
import { amount, languages } from '../money/index.ts';
import { shift, shiftFilter, shiftStatus } from '../shifts/index.ts';
import { seenVersion } from './contract.ts';
import { flag } from './flags.ts';

export const ABANDONED_AFTER_HOURS = 16;
export const MAX_APPROVALS = 200;
export const MAX_EXPORT_ROWS = 100_000;

export const placedShift = shift.extend({ branchName: z.string(), timezone: z.string() });
export type PlacedShift = z.output<typeof placedShift>;

export const reportRow = placedShift.extend({ takings: amount, difference: amount.nullable(), flags: z.array(flag) });
export type ReportRow = z.output<typeof reportRow>;

export const branchToday = z.object({
  branchId: z.string(),
  name: z.string(),
  day: z.string(),
  takings: amount.describe("Of the shifts whose business day is the branch's today"),
  cashInDrawers: amount.describe('Expected in the open shifts; with none open, what the latest shift ended with'),
  openShifts: z.int(),
  waiting: z.int(),
});
export type BranchToday = z.output<typeof branchToday>;

export const exportQuery = period.safeExtend({ branchId: id.optional(), language: z.enum(languages).default('en') });
export type ExportQuery = z.output<typeof exportQuery>;

export const reviewApi = {
  list: endpoint({
    method: 'GET',
    path: '/reports',
    access: 'staff',
    summary: 'Shifts with their takings and flags, newest first; employees get their own',
    query: pageQuery.extend({ ...shiftFilter.shape, status: shiftStatus.optional() }),
    reply: pageOf(reportRow),
  }),
  inbox: endpoint({
    method: 'GET',
    path: '/reports/inbox',
    access: 'admin',
    summary: 'Reports waiting for review in all branches, flagged ones first',
    query: pageQuery.extend({ ...shiftFilter.shape, flagged: queryFlag.optional() }),
    reply: pageOf(reportRow).extend({
      waiting: z.int().describe('How many match the filters, `flagged` aside'),
      unflagged: z.int(),
      abandoned: z.array(placedShift).describe(`Up to 100 shifts open for over ${ABANDONED_AFTER_HOURS} hours`),
    }),
  }),
  approveUnflagged: endpoint({
    method: 'POST',
    path: '/reports/approve',
    access: 'admin',
    summary: 'Approve reports without flags together; one that has changed or gained a flag is left waiting',
    body: z.object({ reports: z.array(seenVersion.extend({ id })).min(1).max(MAX_APPROVALS) }),
    reply: z.object({
      approved: z.array(z.string()),
      skipped: z.array(z.object({ id: z.string(), code: z.string(), message: z.string() })),
    }),
  }),
  today: endpoint({
    method: 'GET',
    path: '/reports/today',
    access: 'admin',
    summary: "Each branch's takings, cash, open shifts and waiting reports",
    query: pageQuery,
    reply: pageOf(branchToday),
  }),
  workbook: endpoint({
    method: 'GET',
    path: '/reports/export',
    access: 'admin',
    summary: `The reports and cash entries of a period's business days as XLSX, up to ${MAX_EXPORT_ROWS} rows`,
    query: exportQuery,
  }),
};
