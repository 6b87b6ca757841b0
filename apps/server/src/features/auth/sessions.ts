import type { User } from '@crm/core/staff';
import type { FastifyRequest } from 'fastify';
import { createHash, randomBytes } from 'node:crypto';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database.ts';
import { toUser } from './users.ts';

declare module '../../platform/database.ts' {
  interface Tables {
    sessions: { tokenHash: string; userId: string; expiresAt: string };
  }
}

const DAY_MS = 86_400_000;
/** A session ends after this long unused. */
const IDLE_LIFE_MS = 30 * DAY_MS;

export const digest = (token: string) => createHash('sha256').update(token).digest('base64url');
const expiryFrom = (now: Date) => new Date(now.getTime() + IDLE_LIFE_MS).toISOString();

export const tokenHashOf = (request: FastifyRequest): string =>
  digest(/^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');

export async function startSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.deleteFrom('sessions').where('userId', '=', userId).where('expiresAt', '<', now.toISOString()).execute();
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId, expiresAt: expiryFrom(now) })
    .execute();
  return token;
}

export async function endSessions(db: Database, userId: string, exceptTokenHash = ''): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', '!=', exceptTokenHash).execute();
}

export async function authenticate({ db, now }: Context, request: FastifyRequest): Promise<User | undefined> {
  const tokenHash = tokenHashOf(request);
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('expiresAt')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  const lifeLeft = row?.active ? Date.parse(row.expiresAt) - now().getTime() : 0;
  if (!row || lifeLeft <= 0) return undefined;

  // Once a day at most, so that reads stay reads.
  if (lifeLeft < IDLE_LIFE_MS - DAY_MS) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: expiryFrom(now()) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return toUser(row);
}
