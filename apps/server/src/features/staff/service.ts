import { found } from '@crm/core/contract';
import { staffErrors, type User } from '@crm/core/staff';
import { randomUUID } from 'node:crypto';
import { bit, nextValue, type Database, type Trx } from '../../platform/database.ts';
import { endSessions, forgetFailures, hashPassword, toUser } from '../auth/index.ts';
import { readBranch } from '../branches/index.ts';

type NewUser = Omit<User, 'id' | 'active'> & { password: string };

/** One change to the staff at a time, so that two admins cannot remove each other. */
function changeStaff<T>(db: Database, change: (trx: Trx) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (trx) => {
    await nextValue(trx, 'staff');
    return change(trx);
  });
}

async function checkedColumns(trx: Trx, user: User) {
  const namesake = await trx
    .selectFrom('users')
    .select('id')
    .where('login', '=', user.login)
    .where('id', '!=', user.id)
    .executeTakeFirst();
  if (namesake) throw staffErrors.login_taken({ login: user.login });
  for (const branchId of user.branchIds) await readBranch(trx, branchId);
  const { login, name, role } = user;
  return { login, name, role, branchIds: JSON.stringify([...new Set(user.branchIds)]), active: bit(user.active) };
}

async function insertUser(trx: Trx, fields: Omit<NewUser, 'password'>, passwordHash: string): Promise<User> {
  const user = { id: randomUUID(), ...fields, active: true };
  await trx
    .insertInto('users')
    .values({ id: user.id, passwordHash, ...(await checkedColumns(trx, user)) })
    .execute();
  return user;
}

export async function createUser(db: Database, { password, ...fields }: NewUser): Promise<User> {
  const passwordHash = await hashPassword(password);
  return changeStaff(db, (trx) => insertUser(trx, fields, passwordHash));
}

/** Creates the login "admin" if there are no users, and says whether it did. */
export function createFirstAdmin(db: Database, password: string): Promise<boolean> {
  return changeStaff(db, async (trx) => {
    if (await trx.selectFrom('users').select('id').limit(1).executeTakeFirst()) return false;
    await insertUser(
      trx,
      { login: 'admin', name: 'Administrator', role: 'admin', branchIds: [] },
      await hashPassword(password),
    );
    return true;
  });
}

export async function activeStaff(db: Database): Promise<User[]> {
  return (await db.selectFrom('users').selectAll().where('active', '=', 1).orderBy('name').execute()).map(toUser);
}

export async function updateUser(
  db: Database,
  id: string,
  { password, ...change }: Partial<NewUser & { active: boolean }>,
): Promise<User> {
  const passwordHash = password === undefined ? undefined : await hashPassword(password);
  return changeStaff(db, async (trx) => {
    const row = found(await trx.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst());
    const user = { ...toUser(row), ...change };
    await trx
      .updateTable('users')
      .set({ passwordHash, ...(await checkedColumns(trx, user)) })
      .where('id', '=', id)
      .execute();

    if (!(await activeStaff(trx)).some(({ role }) => role === 'admin')) throw staffErrors.last_admin();
    if (passwordHash || !user.active) await endSessions(trx, id);
    if (passwordHash) await forgetFailures(trx, user.login);
    return user;
  });
}
