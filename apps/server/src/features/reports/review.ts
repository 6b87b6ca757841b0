import { commonErrors, found, Refusal, type ReplyOf } from '@crm/core/contract';
import {
  reportErrors,
  type Count,
  type Report,
  type reviewApi,
  type ShiftEvent,
  type Submission,
} from '@crm/core/reports';
import { admit, canBecome, isEditable, shiftErrors, stamp, submitted, type Shift } from '@crm/core/shifts';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Actor } from '../../platform/route.ts';
import { checkOwner, repeatOf } from '../branches/index.ts';
import { notify, notifyAdmins } from '../notifications/index.ts';
import { creditApprovedShifts } from '../payroll/index.ts';
import { findShift, lockShift, noteLate, type ShiftWrite } from '../shifts/index.ts';
import { addEvent, findEvent } from './history.ts';
import { refreshSummary, reportOf } from './report.ts';

type Step = { shift: Shift } & Pick<ShiftEvent, 'type'> & Partial<Pick<ShiftEvent, 'reason' | 'countedCash'>>;

/** Takes one step of a shift's review under its lock, keeps it in the history once, and answers with the report. */
function takeStep(
  actor: Actor,
  shiftId: string,
  eventId: string,
  step: (write: ShiftWrite) => Promise<Step>,
): Promise<Report> {
  const { db, user, now } = actor;
  return db.transaction().execute(async (trx) => {
    const write = await lockShift(trx, shiftId);
    if (!write) throw shiftErrors.shift_unknown();
    const stored = await findEvent(trx, eventId);
    if (stored && repeatOf(user, stored).shiftId !== shiftId) throw commonErrors.id_taken();
    checkOwner(user, write.shift.userId);

    if (!stored) {
      const { shift, type, reason = null, countedCash = null } = await step(write);
      const { totals, revised } = await refreshSummary({ ...write, shift });
      if (type === 'approved') await creditApprovedShifts(trx, shift);
      const event = {
        id: eventId,
        type,
        userId: user.id,
        at: now().toISOString(),
        version: shift.version,
        reason,
        countedCash,
      };
      await addEvent(write, { ...event, totals: type === 'counted' ? null : (revised ?? totals) });
    }
    return reportOf(trx, user, found(await findShift(trx, shiftId)));
  });
}

export function saveCount(actor: Actor, shiftId: string, { id, countedCash, createdAt }: Count): Promise<Report> {
  return takeStep(actor, shiftId, id, async (write) => {
    const { marks } = admit(write.shift, actor.user.id, createdAt, actor.now());
    const isLate = marks.includes('late');
    const shift = isLate ? await noteLate(actor, write) : write.shift;
    // The count that the owner submitted with is her last word; an older one only joins the history.
    const standing = isLate && !shift.submittedForOwner ? (shift.countedCash ?? countedCash) : countedCash;
    const counted = { ...shift, countedCash: standing, marks: [...shift.marks, ...marks] };
    return { type: 'counted', countedCash, shift: counted };
  });
}

/** The owner's own submission of a shift that an admin has closed for her: it brings her count and her closing time. */
async function submitLate(actor: Actor, write: ShiftWrite, input: Submission): Promise<Shift> {
  const shift = await noteLate(actor, write);
  const { at, marks } = stamp(input.closedAt, actor.now());
  const countedCash = input.countedCash ?? shift.countedCash;
  return { ...shift, submittedForOwner: false, closedAt: at, countedCash, marks: [...shift.marks, ...marks] };
}

async function submitEditable(
  { user, now }: Actor,
  { trx, branch, shift: before }: ShiftWrite,
  input: Submission,
): Promise<Shift> {
  const forOwner = user.id !== before.userId;
  if (forOwner && !input.reason) throw reportErrors.reason_needed();
  const shift = submitted(before, { ...input, forOwner }, now());
  if (!forOwner && branch.countRequired && shift.countedCash === null) throw reportErrors.count_required();

  const news = {
    refId: shift.id,
    params: { user: user.name, branch: branch.name, reason: input.reason ?? '' },
    at: now(),
  };
  await notifyAdmins(trx, user.id, { ...news, type: 'shift_submitted' });
  if (forOwner) await notify(trx, [shift.userId], { ...news, type: 'shift_submitted_for_you' });
  return shift;
}

export function submitShift(actor: Actor, shiftId: string, input: Submission): Promise<Report> {
  return takeStep(actor, shiftId, input.id, async (write) => {
    const isOwnersLate = write.shift.submittedForOwner && write.shift.userId === actor.user.id;
    if (!isEditable(write.shift) && !isOwnersLate) throw shiftErrors.shift_closed();
    const shift = await (isEditable(write.shift) ? submitEditable : submitLate)(actor, write, input);
    return { type: 'submitted', shift, reason: input.reason, countedCash: input.countedCash };
  });
}

export interface Decision {
  status: 'approved' | 'rejected';
  version: number;
  reason?: string;
  unlessFlagged?: boolean;
}

export function decide(actor: Actor, shiftId: string, decision: Decision): Promise<Report> {
  const { status, version, reason, unlessFlagged } = decision;
  const { user, now } = actor;
  return takeStep(actor, shiftId, randomUUID(), async ({ trx, branch, shift }) => {
    if (!canBecome(shift.status, status)) throw reportErrors.not_awaiting_review();
    if (version !== shift.version) throw reportErrors.stale_version();
    // A failed record raises a flag without raising the version.
    if (unlessFlagged && found(await findShift(trx, shiftId)).flagged) throw reportErrors.report_flagged();

    const params = { branch: branch.name, reason: reason ?? '' };
    const others = shift.userId === user.id ? [] : [shift.userId];
    await notify(trx, others, { type: `shift_${status}`, refId: shift.id, params, at: now() });
    const decided = { status, reviewedBy: user.id, reviewedAt: now().toISOString(), rejectReason: reason ?? null };
    return { type: status, reason, shift: { ...shift, ...decided } };
  });
}

/** Each is decided on its own, so one that has changed since it was seen does not hold back the rest. */
export async function approveUnflagged(actor: Actor, seen: { id: string; version: number }[]) {
  const outcome: ReplyOf<typeof reviewApi.approveUnflagged> = { approved: [], skipped: [] };
  for (const { id, version } of seen) {
    try {
      await decide(actor, id, { status: 'approved', version, unlessFlagged: true });
      outcome.approved.push(id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcome.skipped.push({ id, code: error.code, message: error.message });
    }
    // SQLite answers without leaving the event loop, so the tills would wait for the whole list.
    await setImmediate();
  }
  return outcome;
}
