import { commonErrors, found } from '@crm/core/contract';
import { isPositive, toMinor } from '@crm/core/money';
import type { NotificationType } from '@crm/core/notifications';
import { accepted, isLate, returned, sentForReview, type Task, type TaskInput } from '@crm/core/tasks';
import { dayIn } from '@crm/core/time';
import { randomUUID } from 'node:crypto';
import type { Trx } from '../../platform/database.ts';
import type { Actor } from '../../platform/route.ts';
import { checkBranch, lockBranch } from '../branches/index.ts';
import { notify, notifyAdmins } from '../notifications/index.ts';
import { insertAdjustment } from '../payroll/index.ts';
import { activeStaff } from '../staff/index.ts';
import { findTask, toTask } from './store.ts';

function newsOf({ user, now }: Actor, { id, title, returnNote }: Task, type: NotificationType) {
  return { type, refId: id, params: { title, user: user.name, note: returnNote ?? '' }, at: now() };
}

const assigneeToTell = ({ user }: Actor, { assigneeId }: Task) =>
  assigneeId && assigneeId !== user.id ? [assigneeId] : [];

export function createTask(actor: Actor, { id = randomUUID(), ...input }: TaskInput): Promise<Task> {
  const { db, user, now } = actor;
  return db.transaction().execute(async (trx) => {
    found(await lockBranch(trx, input.branchId));
    const stored = await findTask(trx, id);
    if (stored && stored.createdBy !== user.id) throw commonErrors.id_taken();
    if (stored) return toTask(stored, now());

    const checklist = JSON.stringify(input.checklist.map(({ text }) => ({ text, done: false })));
    await trx
      .insertInto('tasks')
      .values({ ...input, id, createdBy: user.id, bonus: toMinor(input.bonus), checklist, status: 'open' })
      .execute();
    const task = toTask(found(await findTask(trx, id)), now());
    const staff = (await activeStaff(trx)).filter((one) => one.id !== user.id && one.branchIds.includes(task.branchId));
    await notify(
      trx,
      staff.map((one) => one.id),
      newsOf(actor, task, 'task_created'),
    );
    return task;
  });
}

/** Applies a rule under the branch's lock, so that of two people doing the same thing the first wins. */
export function changeTask(
  { db, user, now }: Actor,
  id: string,
  rule: (task: Task) => Task,
  followUp?: (trx: Trx, task: Task) => Promise<void>,
): Promise<Task> {
  return db.transaction().execute(async (trx) => {
    const { branchId } = found(await findTask(trx, id));
    checkBranch(user, branchId);
    await lockBranch(trx, branchId);

    const task = rule(toTask(found(await findTask(trx, id)), now()));
    const { status, assigneeId, returnNote, checklist } = task;
    await trx
      .updateTable('tasks')
      .set({ status, assigneeId, returnNote, checklist: JSON.stringify(checklist) })
      .where('id', '=', id)
      .execute();
    await followUp?.(trx, task);
    return { ...task, late: isLate(task, now()) };
  });
}

export const sendForReview = (actor: Actor, id: string) =>
  changeTask(
    actor,
    id,
    (task) => sentForReview(task, actor.user.id),
    (trx, task) => notifyAdmins(trx, actor.user.id, newsOf(actor, task, 'task_review')),
  );

export const returnTask = (actor: Actor, id: string, note: string) =>
  changeTask(
    actor,
    id,
    (task) => returned(task, note),
    (trx, task) => notify(trx, assigneeToTell(actor, task), newsOf(actor, task, 'task_returned')),
  );

export const acceptTask = (actor: Actor, id: string) =>
  changeTask(actor, id, accepted, async (trx, task) => {
    await notify(trx, assigneeToTell(actor, task), newsOf(actor, task, 'task_accepted'));
    if (!isPositive(task.bonus)) return;
    await insertAdjustment(
      { ...actor, db: trx },
      {
        id: randomUUID(),
        userId: found(task.assigneeId),
        type: 'bonus',
        amount: task.bonus,
        date: dayIn(actor.now(), task.timezone),
        reason: task.title,
        taskId: task.id,
      },
    );
  });
