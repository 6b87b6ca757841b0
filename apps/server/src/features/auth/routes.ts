import { authApi, authErrors } from '@crm/core/auth';
import type { Context, Feature } from '../../platform/context.ts';
import { nextValue } from '../../platform/database.ts';
import { route } from '../../platform/route.ts';
import { hashPassword, passwordMatches } from './passwords.ts';
import { endSessions, startSession, tokenHashOf } from './sessions.ts';
import { throttled } from './throttle.ts';
import { toUser } from './users.ts';

async function userWithPassword(context: Context, address: string, login: string, password: string) {
  const row = await context.db
    .selectFrom('users')
    .selectAll()
    .where('login', '=', login)
    .where('active', '=', 1)
    .executeTakeFirst();
  const isRight = await throttled(context, login, address, () => passwordMatches(row?.passwordHash, password));
  return isRight ? row : undefined;
}

export const auth: Feature = {
  routes: [
    route(authApi.signIn, async (call) => {
      const row = await userWithPassword(call, call.request.ip, call.body.login, call.body.password);
      if (!row) throw authErrors.wrong_credentials();

      return call.db.transaction().execute(async (trx) => {
        // Hashing takes a while. Locking the unchanged row keeps a reset made meanwhile from missing this session.
        const unchanged = await trx
          .updateTable('users')
          .set({ passwordHash: row.passwordHash })
          .where((eb) => eb.and({ id: row.id, passwordHash: row.passwordHash, active: 1 }))
          .executeTakeFirst();
        if (!unchanged.numUpdatedRows) throw authErrors.wrong_credentials();
        const token = await startSession(trx, row.id, call.now());
        return { token, user: toUser(row), role: row.role, tillCode: String(await nextValue(trx, 'till')) };
      });
    }),

    route(authApi.signOut, async ({ db, request }) => {
      await db.deleteFrom('sessions').where('tokenHash', '=', tokenHashOf(request)).execute();
      return { ok: true as const };
    }),

    route(authApi.me, ({ user }) => user),

    route(authApi.changePassword, async (call) => {
      const { db, user, body, request } = call;
      if (!(await userWithPassword(call, request.ip, user.login, body.currentPassword)))
        throw authErrors.wrong_password();
      const passwordHash = await hashPassword(body.newPassword);
      await db.transaction().execute(async (trx) => {
        await trx.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
        await endSessions(trx, user.id, tokenHashOf(request));
      });
      return { ok: true as const };
    }),
  ],
};
