import { z } from 'zod';
import { byId, defineErrors, endpoint, id, instant, reason } from '../contract/index.ts';
import { amount, money } from '../money/index.ts';
import { shift } from '../shifts/index.ts';
import { flag } from './flags.ts';
import { shiftRecords } from './records.ts';
import { totals } from './totals.ts';

export const shiftEvent = z.object({
  id: z.string(),
  type: z.enum(['counted', 'submitted', 'approved', 'rejected']),
  userId: z.string(),
  userName: z.string(),
  at: z.string(),
  version: z.int(),
  reason: z.string().nullable(),
  countedCash: amount.nullable(),
  totals: totals.nullable().describe('The figures as they stood at a submission or decision'),
});
export type ShiftEvent = z.output<typeof shiftEvent>;

export const report = shift.extend({
  ...totals.shape,
  shiftId: z.string(),
  branchName: z.string(),
  timezone: z.string(),
  flags: z.array(flag),
  revised: totals.nullable().describe('The figures with what arrived after approval'),
  history: z.array(shiftEvent),
});
export type Report = z.output<typeof report>;

export const submission = z.object({
  id,
  countedCash: money.optional(),
  closedAt: instant.optional(),
  reason: reason.optional().describe("The owner's comment, or why an admin submits it for her"),
});
export type Submission = z.output<typeof submission>;

export const count = z.object({ id, countedCash: money, createdAt: instant.optional() });
export type Count = z.output<typeof count>;

export const seenVersion = z.object({ version: z.int().min(0) });

export const reportErrors = defineErrors({
  count_required: [409, 'This branch requires a count of the drawer before submitting.'],
  reason_needed: [400, "Give a reason for submitting another person's shift."],
  not_awaiting_review: [409, 'This report is not waiting for review any more.'],
  stale_version: [409, 'The report has changed since you opened it. Look at it again.'],
  report_flagged: [409, 'This report has flags, so it needs a look of its own.'],
  export_too_large: [413, 'This period has more than {{limit}} rows. Choose a shorter one, or one branch.'],
});

export const reportsApi = {
  read: endpoint({
    method: 'GET',
    path: '/shifts/:id/report',
    access: 'staff',
    summary: "A shift's totals, flags and history",
    params: byId,
    reply: report,
  }),
  records: endpoint({
    method: 'GET',
    path: '/shifts/:id/records',
    access: 'staff',
    summary: 'Every record behind a report',
    params: byId,
    reply: shiftRecords,
  }),
  count: endpoint({
    method: 'POST',
    path: '/shifts/:id/count',
    access: 'staff',
    queueable: true,
    summary: 'Save a count of the drawer',
    params: byId,
    body: count,
    reply: report,
  }),
  submit: endpoint({
    method: 'POST',
    path: '/shifts/:id/submit',
    access: 'staff',
    queueable: true,
    summary: 'Close a shift and submit its report; an admin may do so for its owner, with a reason',
    params: byId,
    body: submission,
    reply: report,
  }),
  approve: endpoint({
    method: 'POST',
    path: '/shifts/:id/approve',
    access: 'admin',
    summary: 'Approve the version of the report that was seen',
    params: byId,
    body: seenVersion,
    reply: report,
  }),
  reject: endpoint({
    method: 'POST',
    path: '/shifts/:id/reject',
    access: 'admin',
    summary: 'Send a report back to its owner',
    params: byId,
    body: seenVersion.extend({ reason }),
    reply: report,
  }),
};
