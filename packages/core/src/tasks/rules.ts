import { commonErrors, found } from '../contract/index.ts';
import { taskErrors, type Task } from './contract.ts';

export const isLate = ({ status, deadline }: Pick<Task, 'status' | 'deadline'>, now: Date): boolean =>
  status !== 'done' && Date.parse(deadline) < now.getTime();

export const canWorkOn = (task: Task, userId: string): boolean =>
  task.status === 'in_progress' && task.assigneeId === userId;

function checkWorker(task: Task, userId: string): void {
  if (task.status !== 'in_progress') throw taskErrors.task_not_in_progress();
  if (!canWorkOn(task, userId)) throw commonErrors.forbidden();
}

function checkInReview(task: Task): void {
  if (task.status !== 'review') throw taskErrors.task_not_in_review();
}

export function taken(task: Task, by: { id: string; name: string }): Task {
  if (task.status !== 'open') throw taskErrors.task_taken();
  return { ...task, status: 'in_progress', assigneeId: by.id, assigneeName: by.name };
}

export function ticked(task: Task, userId: string, index: number, done: boolean): Task {
  checkWorker(task, userId);
  const chosen = found(task.checklist[index]);
  return { ...task, checklist: task.checklist.map((item) => (item === chosen ? { ...item, done } : item)) };
}

export function sentForReview(task: Task, userId: string): Task {
  checkWorker(task, userId);
  if (task.checklist.some((item) => !item.done)) throw taskErrors.checklist_unfinished();
  return { ...task, status: 'review' };
}

export function accepted(task: Task): Task {
  checkInReview(task);
  return { ...task, status: 'done', returnNote: null };
}

export function returned(task: Task, returnNote: string): Task {
  checkInReview(task);
  return { ...task, status: 'in_progress', returnNote };
}
