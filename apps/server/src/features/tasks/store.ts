import { fromMinor } from '@crm/core/money';
import { isLate, type Task, type TaskStatus } from '@crm/core/tasks';
import { fromJson, type Database } from '../../platform/database.ts';

interface TaskColumns {
  id: string;
  branchId: string;
  createdBy: string;
  title: string;
  description: string | null;
  bonus: number;
  deadline: string;
  checklist: string;
  assigneeId: string | null;
  status: TaskStatus;
  returnNote: string | null;
}

declare module '../../platform/database.ts' {
  interface Tables {
    tasks: TaskColumns;
  }
}

type TaskRow = TaskColumns & Pick<Task, 'timezone' | 'assigneeName'>;

export const selectTasks = (db: Database) =>
  db
    .selectFrom('tasks')
    .selectAll()
    .select((eb) => [
      eb
        .selectFrom('branches')
        .select('timezone')
        .whereRef('branches.id', '=', 'branchId')
        .$asScalar()
        .$notNull()
        .as('timezone'),
      eb.selectFrom('users').select('name').whereRef('users.id', '=', 'assigneeId').as('assigneeName'),
    ]);

export const findTask = (db: Database, id: string): Promise<TaskRow | undefined> =>
  selectTasks(db).where('id', '=', id).executeTakeFirst();

export function toTask({ createdBy, ...row }: TaskRow, now: Date): Task {
  return { ...row, bonus: fromMinor(row.bonus), checklist: fromJson(row.checklist), late: isLate(row, now) };
}
