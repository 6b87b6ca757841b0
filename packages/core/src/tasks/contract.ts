import { z } from 'zod';
import {
  byId,
  defineErrors,
  endpoint,
  id,
  instant,
  optionalText,
  pageOf,
  pageQuery,
  reason,
  requiredText,
} from '../contract/index.ts';
import { amount, money } from '../money/index.ts';

export const MAX_CHECKLIST = 50;

export const taskStatus = z.enum(['open', 'in_progress', 'review', 'done']);
export type TaskStatus = z.output<typeof taskStatus>;

export const task = z.object({
  id: z.string(),
  branchId: z.string(),
  timezone: z.string().describe("The branch's, for showing the deadline"),
  title: z.string(),
  description: z.string().nullable(),
  bonus: amount,
  deadline: z.string(),
  late: z.boolean(),
  checklist: z.array(z.object({ text: z.string(), done: z.boolean() })),
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  status: taskStatus,
  returnNote: z.string().nullable(),
});
export type Task = z.output<typeof task>;

export const taskInput = z.object({
  id: id.optional(),
  branchId: id,
  title: requiredText(200),
  description: optionalText(2000),
  bonus: money,
  deadline: instant,
  checklist: z.array(z.object({ text: requiredText(200) })).max(MAX_CHECKLIST),
});
export type TaskInput = z.output<typeof taskInput>;

export const taskReturn = z.object({ note: reason });

export const taskErrors = defineErrors({
  task_taken: [409, 'This task has already been taken.'],
  task_not_in_progress: [409, 'This task is not in progress.'],
  task_not_in_review: [409, 'This task is not waiting for review.'],
  checklist_unfinished: [409, 'Tick every checklist item first.'],
});

const onTask = { method: 'POST', params: byId, reply: task } as const;

export const tasksApi = {
  list: endpoint({
    method: 'GET',
    path: '/tasks',
    access: 'staff',
    summary: 'List tasks by deadline: earliest first, or latest first for those done',
    query: pageQuery.extend({ branchId: id.optional(), status: taskStatus.optional() }),
    reply: pageOf(task).extend({ counts: z.record(taskStatus, z.int()) }),
  }),
  read: endpoint({ ...onTask, method: 'GET', path: '/tasks/:id', access: 'staff', summary: 'One task' }),
  create: endpoint({
    method: 'POST',
    path: '/tasks',
    access: 'admin',
    summary: "Put a task on a branch's board",
    body: taskInput,
    reply: task,
  }),
  take: endpoint({ ...onTask, path: '/tasks/:id/take', access: 'staff', summary: 'Take an open task' }),
  tick: endpoint({
    method: 'PUT',
    path: '/tasks/:id/checklist/:index',
    access: 'staff',
    summary: "Tick or untick an item of one's own task",
    params: byId.extend({ index: z.coerce.number<number>().int().min(0) }),
    body: z.object({ done: z.boolean() }),
    reply: task,
  }),
  review: endpoint({
    ...onTask,
    path: '/tasks/:id/review',
    access: 'staff',
    summary: "Send one's own task for review",
  }),
  accept: endpoint({
    ...onTask,
    path: '/tasks/:id/accept',
    access: 'admin',
    summary: 'Accept a task and pay its bonus',
  }),
  return: endpoint({
    ...onTask,
    path: '/tasks/:id/return',
    access: 'admin',
    summary: 'Send a task back to its assignee',
    body: taskReturn,
  }),
};
