import { found } from '@crm/core/contract';
import { taken, tasksApi, ticked } from '@crm/core/tasks';
import type { ExpressionBuilder } from 'kysely';
import type { Feature } from '../../platform/context.ts';
import type { Tables } from '../../platform/database.ts';
import { paginate } from '../../platform/paging.ts';
import { route } from '../../platform/route.ts';
import { checkBranch, visibleBranch } from '../branches/index.ts';
import { acceptTask, changeTask, createTask, returnTask, sendForReview } from './service.ts';
import { findTask, selectTasks, toTask } from './store.ts';

export const tasks: Feature = {
  routes: [
    route(tasksApi.list, async (call) => {
      const { db, user, now, query } = call;
      const { branchId, status } = query;
      if (branchId) await visibleBranch(call, branchId);
      function onBoard(eb: ExpressionBuilder<Tables, 'tasks'>) {
        if (branchId) return eb('branchId', '=', branchId);
        return user.role === 'admin' ? eb.and([]) : eb.or(user.branchIds.map((id) => eb('branchId', '=', id)));
      }

      const board = selectTasks(db).where(onBoard);
      const page = await paginate(status ? board.where('status', '=', status) : board, query, {
        by: ['deadline', 'id'],
        descending: status === 'done',
        item: (row) => toTask(row, now()),
      });
      const columns = await db
        .selectFrom('tasks')
        .select((eb) => ['status' as const, eb.fn.countAll<number>().as('count')])
        .where(onBoard)
        .groupBy('status')
        .execute();
      const counts = { open: 0, in_progress: 0, review: 0, done: 0 };
      for (const column of columns) counts[column.status] = column.count;
      return { ...page, counts };
    }),

    route(tasksApi.read, async ({ db, user, now, params }) => {
      const row = found(await findTask(db, params.id));
      checkBranch(user, row.branchId);
      return toTask(row, now());
    }),

    route(tasksApi.create, (call) => createTask(call, call.body)),
    route(tasksApi.take, (call) => changeTask(call, call.params.id, (task) => taken(task, call.user))),
    route(tasksApi.tick, (call) =>
      changeTask(call, call.params.id, (task) => ticked(task, call.user.id, call.params.index, call.body.done)),
    ),
    route(tasksApi.review, (call) => sendForReview(call, call.params.id)),
    route(tasksApi.accept, (call) => acceptTask(call, call.params.id)),
    route(tasksApi.return, (call) => returnTask(call, call.params.id, call.body.note)),
  ],
};
