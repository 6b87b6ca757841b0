import { z } from 'zod';
import { byId, day, defineErrors, endpoint, id, instant, pageOf, pageQuery } from '../contract/index.ts';
import { amount, money } from '../money/index.ts';
import { mark } from './records.ts';

export const shiftStatus = z.enum(['open', 'submitted', 'approved', 'rejected']);
export type ShiftStatus = z.output<typeof shiftStatus>;

export const shift = z.object({
  id: z.string(),
  branchId: z.string(),
  userId: z.string(),
  userName: z.string(),
  status: shiftStatus,
  businessDay: z.string(),
  openedAt: z.string(),
  closedAt: z.string().nullable(),
  openingCash: amount,
  lastCount: amount.nullable().describe("The branch's last count when this shift opened"),
  countedCash: amount.nullable(),
  version: z.int().describe('Raised by each submission and late record'),
  submittedAt: z.string().nullable(),
  submittedForOwner: z.boolean().describe("An admin submitted it, and the owner's phone has not closed it yet"),
  reviewedBy: z.string().nullable(),
  reviewedAt: z.string().nullable(),
  rejectReason: z.string().nullable(),
  marks: z.array(mark),
});
export type Shift = z.output<typeof shift>;

export const shiftInput = z.object({ id, branchId: id, openingCash: money.optional(), openedAt: instant.optional() });
export type ShiftInput = z.output<typeof shiftInput>;

export const shiftFilter = z.object({
  branchId: id.optional(),
  userId: id.optional(),
  from: day.optional(),
  to: day.optional(),
});
export type ShiftFilter = z.output<typeof shiftFilter>;

export const inShift = pageQuery.extend({ shiftId: id });

export const shiftErrors = defineErrors({
  shift_already_open: [409, 'You already have an open shift.'],
  shift_closed: [409, 'This shift has been submitted and takes no new records.'],
  shift_unknown: [404, 'This shift does not exist.'],
  not_your_shift: [403, 'Only the owner of a shift can write to it.'],
  other_branch: [409, 'This belongs to another branch than the shift.'],
});

export const shiftsApi = {
  open: endpoint({
    method: 'POST',
    path: '/shifts',
    access: 'staff',
    queueable: true,
    summary: 'Open a shift',
    body: shiftInput,
    reply: shift,
  }),
  list: endpoint({
    method: 'GET',
    path: '/shifts',
    access: 'staff',
    summary: 'List shifts, newest first; employees get their own',
    query: pageQuery.extend({ ...shiftFilter.shape, status: shiftStatus.optional() }),
    reply: pageOf(shift),
  }),
  read: endpoint({
    method: 'GET',
    path: '/shifts/:id',
    access: 'staff',
    summary: 'One shift',
    params: byId,
    reply: shift,
  }),
};
