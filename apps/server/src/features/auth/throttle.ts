import { authErrors } from '@crm/core/auth';
import type { Context } from '../../platform/context.ts';
import { nextValue, type Database } from '../../platform/database.ts';
import { digest } from './sessions.ts';

declare module '../../platform/database.ts' {
  interface Tables {
    sign_in_failures: { key: string; count: number; expiresAt: string };
  }
}

const WINDOW_MS = 15 * 60_000;

/** Not the login itself, which may be a password typed into the wrong field. */
const loginKey = (login: string) => `login ${digest(login)}`;

/** The pair's limit is lowest, so that a stranger's guesses stop long before they lock the owner out. */
const limitsFor = (login: string, address: string) =>
  new Map([
    [`${loginKey(login)} from ${address}`, 8],
    [loginKey(login), 30],
    [`address ${address}`, 60],
  ]);

async function checkLimits(db: Database, limits: Map<string, number>, now: Date): Promise<void> {
  const rows = await db
    .selectFrom('sign_in_failures')
    .selectAll()
    .where('key', 'in', [...limits.keys()])
    .where('expiresAt', '>', now.toISOString())
    .execute();
  const reached = rows.find(({ key, count }) => count >= (limits.get(key) ?? Infinity));
  if (!reached) return;
  throw authErrors.too_many_attempts({ minutes: Math.ceil((Date.parse(reached.expiresAt) - now.getTime()) / 60_000) });
}

async function countFailure(db: Database, keys: string[], now: Date): Promise<void> {
  const expiresAt = new Date(now.getTime() + WINDOW_MS).toISOString();
  await db.deleteFrom('sign_in_failures').where('expiresAt', '<=', now.toISOString()).execute();
  await db
    .insertInto('sign_in_failures')
    .values(keys.map((key) => ({ key, count: 1, expiresAt })))
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ count: eb('sign_in_failures.count', '+', 1) })),
    )
    .execute();
}

/** Tries a password, counting failures by login and by address. */
export async function throttled(
  { db, now }: Context,
  login: string,
  address: string,
  attempt: () => Promise<boolean>,
): Promise<boolean> {
  const limits = limitsFor(login, address.slice(0, 64));
  await checkLimits(db, limits, now());
  const isRight = await attempt();
  // Guesses sent all at once pass the first check together, so their answers leave one at a time, after a second.
  await db.transaction().execute(async (trx) => {
    await nextValue(trx, 'sign-in');
    await checkLimits(trx, limits, now());
    if (!isRight) await countFailure(trx, [...limits.keys()], now());
  });
  return isRight;
}

/** A new password starts with a clean slate. */
export async function forgetFailures(db: Database, login: string): Promise<void> {
  await nextValue(db, 'sign-in');
  await db
    .deleteFrom('sign_in_failures')
    .where('key', 'like', `${loginKey(login)}%`)
    .execute();
}
