import { expect, test } from 'vitest';
import { ANYONE, SECRET_COST } from './expectation.ts';
import { endpoints, prepareWalk, send } from './walk.ts';

const { world, expectations } = await prepareWalk();

test('every route has an expectation, and every expectation a route', () => {
  expect(Object.keys(expectations).sort()).toEqual([...endpoints.keys()].sort());
});

test.each(Object.entries(expectations))('%s answers only those it is for', async (name, expectation) => {
  const { allowed, request, statuses, isRefusal } = expectation;
  const refused = ANYONE.filter((visitor) => !allowed.includes(visitor));
  const [first = 'admin'] = allowed;
  // The refused send the very request that then succeeds, so it was not its content that stopped them.
  const shared = (await request?.(world[first])) ?? {};

  for (const visitor of [...refused, ...allowed]) {
    const isAllowed = allowed.includes(visitor);
    const valid = isAllowed && visitor !== first ? ((await request?.(world[visitor])) ?? {}) : shared;
    const sent = isAllowed
      ? valid
      : { ...valid, headers: { ...valid.headers, authorization: `Bearer ${world[visitor].token}` } };
    const { status, text, body } = await send(world[visitor], endpoints.get(name)!, sent);
    const said = `${visitor} got ${status} ${text.slice(0, 300)}`;

    if (statuses?.[visitor]) expect(status, said).toBe(statuses[visitor]);
    else if (isRefusal) expect(isRefusal(body), said).toBe(!isAllowed);
    else if (isAllowed) expect(status, said).toBeLessThan(300);
    else expect(['nobody', 'deactivated'].includes(visitor) ? [401] : [403, 404], said).toContain(status);

    expect(text, said).not.toMatch(/\$argon2|passwordHash|tokenHash|cashier-password|admin-password/);
    if (visitor === 'admin' || name === 'GET /openapi.json') continue;
    expect(text, said).not.toMatch(/"(costs?|profit)"/);
    expect(text, said).not.toContain(`"${SECRET_COST}"`);
  }
});
