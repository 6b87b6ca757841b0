import { ZERO } from '../money/index.ts';
import { dayIn } from '../time/index.ts';
import { shiftErrors, type Shift, type ShiftInput, type ShiftStatus } from './contract.ts';
import type { Mark } from './records.ts';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

const NEXT_STATUSES: Record<ShiftStatus, ShiftStatus[]> = {
  open: ['submitted'],
  submitted: ['approved', 'rejected'],
  rejected: ['submitted'],
  approved: [],
};

export const canBecome = (from: ShiftStatus, to: ShiftStatus): boolean => NEXT_STATUSES[from].includes(to);
export const isEditable = (shift: Pick<Shift, 'status'>): boolean => canBecome(shift.status, 'submitted');

export interface Stamp {
  at: string;
  marks: Mark[];
}

/** Past times stand as given. One from the future becomes the time of receipt. */
export function stamp(claimed: string | undefined, now: Date): Stamp {
  const isAhead = claimed !== undefined && Date.parse(claimed) - now.getTime() > CLOCK_TOLERANCE_MS;
  return { at: isAhead || !claimed ? now.toISOString() : claimed, marks: isAhead ? ['wrong_clock'] : [] };
}

/** A time well before a shift's opening shows that the phone's clock was set back. */
function stampWithin(shift: Shift, claimed: string | undefined, now: Date): Stamp {
  const { at, marks } = stamp(claimed, now);
  return { at, marks: Date.parse(shift.openedAt) - Date.parse(at) > CLOCK_TOLERANCE_MS ? ['wrong_clock'] : marks };
}

/** The gate that every record and void passes: only the owner writes, and a closed shift takes only what is late. */
export function admit(shift: Shift, userId: string, claimed: string | undefined, now: Date): Stamp {
  if (shift.userId !== userId) throw shiftErrors.not_your_shift();
  const { at, marks } = stampWithin(shift, claimed, now);
  if (isEditable(shift)) return { at, marks };

  const isLate = claimed !== undefined && (shift.submittedForOwner || at <= (shift.closedAt ?? ''));
  if (!isLate) throw shiftErrors.shift_closed();
  return { at, marks: shift.status === 'approved' ? [...marks, 'late', 'after_approval'] : [...marks, 'late'] };
}

export function newShift(
  input: ShiftInput,
  {
    owner,
    timezone,
    lastCount,
    now,
  }: { owner: { id: string; name: string }; timezone: string; lastCount: string | null; now: Date },
): Shift {
  const { at, marks } = stamp(input.openedAt, now);
  return {
    id: input.id,
    branchId: input.branchId,
    userId: owner.id,
    userName: owner.name,
    status: 'open',
    businessDay: dayIn(at, timezone),
    openedAt: at,
    closedAt: null,
    openingCash: input.openingCash ?? ZERO,
    lastCount,
    countedCash: null,
    version: 0,
    submittedAt: null,
    submittedForOwner: false,
    reviewedBy: null,
    reviewedAt: null,
    rejectReason: null,
    marks,
  };
}

/** Submitting closes the shift. Without a new count, the saved one stands. */
export function submitted(
  shift: Shift,
  input: { countedCash?: string; closedAt?: string; forOwner: boolean },
  now: Date,
): Shift {
  if (!isEditable(shift)) throw shiftErrors.shift_closed();
  const { at, marks } = stampWithin(shift, input.closedAt, now);
  return {
    ...shift,
    status: 'submitted',
    closedAt: at,
    countedCash: input.countedCash ?? shift.countedCash,
    version: shift.version + 1,
    submittedAt: now.toISOString(),
    submittedForOwner: input.forOwner,
    reviewedBy: null,
    reviewedAt: null,
    rejectReason: null,
    marks: [...shift.marks, ...marks],
  };
}

/** Where Sales and Cash write: the open shift or, with none, the latest rejected one. */
export function workingShift(shifts: Iterable<Shift>): Shift | undefined {
  const editable = [...shifts].filter(isEditable).sort((a, b) => b.openedAt.localeCompare(a.openedAt));
  return editable.find((shift) => shift.status === 'open') ?? editable[0];
}
