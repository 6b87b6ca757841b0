import { pino } from 'pino';
import { describe, expect, onTestFinished, test } from 'vitest';
import { clientFor, signIn } from '../../testing/client.ts';
import { contentsOf } from '../../testing/contents.ts';
import { startServer } from '../../testing/server.ts';
import { serverForTests } from '../../testing/setup.ts';
import { hire } from '../../testing/shop.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const logLines: string[] = [];
const server = serverForTests({ log: pino({ level: 'debug' }, { write: (line) => void logLines.push(line) }) });

const statusOf = async (client: { send: typeof server.nobody.send }) => (await client.send('GET', '/auth/me')).status;
const attempt = async (login: string, password: string, from: string, on = server) =>
  (await on.nobody.send('POST', '/auth/login', { login, password }, { 'x-forwarded-for': from })).status;
const guesses = (count: number, guess: (index: number) => Promise<number>) =>
  Promise.all(Array.from({ length: count }, (_, index) => guess(index)));

describe('sessions', () => {
  test('a wrong password and an unknown login get the same answer, and a login ignores case', async () => {
    const { user, password } = await hire(server.admin, []);
    const wrong = await server.nobody.send('POST', '/auth/login', { login: user.login, password: 'not-the-password' });
    expect(wrong).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } });
    expect(await server.nobody.send('POST', '/auth/login', { login: 'stranger', password })).toEqual(wrong);
    expect((await signIn(server.url, user.login.toUpperCase(), password)).user).toEqual(user);
  });

  test('no password or token is stored or logged, and a stored hash opens nothing', async () => {
    const cashier = await hire(server.admin, [], { password: 'first-secret' });
    await cashier.post('/auth/password', { currentPassword: 'first-secret', newPassword: 'second-secret' });
    // A login is not kept either while it may be a password typed into the wrong field.
    await attempt('third-secret', 'fourth-secret', '192.0.2.1');
    const broken = await fetch(`${server.url}/api/auth/login?token=${cashier.token}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"password": fifth-secret}',
    });

    const { db } = server.context;
    expect(logLines.join()).toContain('/api/auth/password');
    for (const text of [logLines.join(), JSON.stringify(await contentsOf(db)), await broken.text()]) {
      expect(text).not.toContain('-secret');
      expect(text).not.toContain(cashier.token);
    }
    const { tokenHash } = await db.selectFrom('sessions').select('tokenHash').executeTakeFirstOrThrow();
    expect(await statusOf(clientFor(server.url, tokenHash))).toBe(401);
  });

  test("signing out ends one session, and changing one's password ends the others", async () => {
    const first = await hire(server.admin, []);
    const [second, third] = await Promise.all([1, 2].map(() => signIn(server.url, first.user.login, first.password)));
    await third.post('/auth/logout');
    expect(await Promise.all([first, second, third].map(statusOf))).toEqual([200, 200, 401]);

    const newPassword = 'another-password';
    expect(await first.refusal('/auth/password', { currentPassword: 'wrong', newPassword })).toBe('403 wrong_password');
    await first.post('/auth/password', { currentPassword: first.password, newPassword });
    expect(await Promise.all([first, second].map(statusOf))).toEqual([200, 401]);
    expect(await attempt(first.user.login, first.password, '192.0.2.2')).toBe(401);
    expect(await attempt(first.user.login, newPassword, '192.0.2.2')).toBe(200);
  });

  test('a session lasts while it is used, and ends after 30 idle days', async () => {
    const [used, idle] = [await hire(server.admin, []), await hire(server.admin, [])];
    server.clock.offsetMs += 29 * DAY_MS;
    expect(await Promise.all([used, server.admin].map(statusOf))).toEqual([200, 200]);
    server.clock.offsetMs += 2 * DAY_MS;
    expect(await Promise.all([used, idle].map(statusOf))).toEqual([200, 401]);
  });
});

describe('failed sign-ins', () => {
  test('stop that address from trying that login for 15 minutes, and nobody else', async () => {
    const { user, password } = await hire(server.admin, []);
    expect(await guesses(8, () => attempt(user.login, 'guess', '198.51.100.1'))).toEqual(Array(8).fill(401));
    expect(await attempt(user.login, password, '198.51.100.1')).toBe(429);
    // The proxy appends the address that it saw to whatever the caller claimed.
    expect(await attempt(user.login, password, '198.51.100.77, 198.51.100.1')).toBe(429);
    expect(await attempt(user.login, password, '198.51.100.2')).toBe(200);
    server.clock.offsetMs += 15 * MINUTE_MS;
    expect(await attempt(user.login, password, '198.51.100.1')).toBe(200);
  });

  test('are limited for one login from many addresses, until its password is reset', async () => {
    const cashier = await hire(server.admin, []);
    const { id, login } = cashier.user;
    await guesses(30, (index) => attempt(login, 'guess', `203.0.113.${index % 3 ? index : 0}`));
    await guesses(3, (index) => attempt(login, 'guess', `203.0.113.${100 + index}`));
    expect(await attempt(login, cashier.password, '203.0.113.200')).toBe(429);
    expect(await statusOf(cashier)).toBe(200);
    await server.admin.patch(`/users/${id}`, { password: 'a-new-password' });
    expect(await attempt(login, 'a-new-password', '203.0.113.0')).toBe(200);
  });

  test('are limited for one address trying many logins, even all at once', async () => {
    const statuses = await guesses(80, (index) => attempt(`guess-${index}`, 'guess', '198.51.100.9'));
    expect(statuses.filter((status) => status === 401)).toHaveLength(60);
    expect(statuses.filter((status) => status === 429)).toHaveLength(20);
  });

  test('count against the connection when its X-Forwarded-For is not from a trusted proxy', async () => {
    const direct = await startServer({ env: { TRUST_PROXY: '192.0.2.0/24' } });
    onTestFinished(direct.close);
    await guesses(8, (index) => attempt('admin', 'guess', `203.0.113.${index}`, direct));
    expect(await attempt('admin', direct.admin.password, '203.0.113.99', direct)).toBe(429);
  });
});
