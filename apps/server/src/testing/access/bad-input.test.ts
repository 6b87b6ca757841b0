import { fillPath, type Endpoint } from '@crm/core/contract';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { expect, test } from 'vitest';
import type { z } from 'zod';
import type { Client } from '../client.ts';
import { contentsOf } from '../contents.ts';
import type { ValidRequest } from './expectation.ts';
import { endpoints, prepareWalk, send } from './walk.ts';

const { world, expectations } = await prepareWalk();

const AWKWARD_TEXT = ['a\0b', `'"; -- %_\\ \u{1F600}`, 'x'.repeat(3000)];
const AWKWARD_JSON = [...AWKWARD_TEXT, '\ud800', null, { a: [] }, -1, 1e18];
const FORGED_CURSORS = [['x'], ['x', 'y'], [1e30, 1.5], ['x', 1.5, 'y']].map((values) =>
  Buffer.from(JSON.stringify(values)).toString('base64url'),
);

const json = (text: string) => new Blob([text], { type: 'application/json' });
const BROKEN_BODIES = [
  json('{"id":'),
  json('[]'),
  json('"text"'),
  json('{"__proto__":{"role":"admin"}}'),
  json(`{"a":${'['.repeat(5000)}${']'.repeat(5000)}}`),
  json(JSON.stringify({ a: Array(6000).fill(0) })),
  new Blob(['a=1'], { type: 'application/x-www-form-urlencoded' }),
];
const BROKEN_UPLOADS = [
  json('{}'),
  new FormData(),
  new Blob(['--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut'], {
    type: 'multipart/form-data; boundary=b',
  }),
];

/** The request with one field at a time made awkward, and whether the route's schema would still take it. */
function* variantsOf(endpoint: Endpoint, valid: ValidRequest) {
  for (const part of ['params', 'query', 'body'] as const) {
    const schema = endpoint[part] as z.ZodObject | undefined;
    for (const field of Object.keys(schema?.shape ?? {})) {
      for (const value of part === 'body' ? AWKWARD_JSON : field === 'cursor' ? FORGED_CURSORS : AWKWARD_TEXT) {
        const changed = { ...(valid[part] as object), [field]: value };
        const label = `${field} = ${JSON.stringify(value).slice(0, 30)}`;
        yield { label, request: { ...valid, [part]: changed }, isWellFormed: schema!.safeParse(changed).success };
      }
    }
  }
  const bodies = endpoint.upload ? BROKEN_UPLOADS : endpoint.body ? BROKEN_BODIES : [];
  for (const [index, body] of bodies.entries()) {
    yield { label: `broken body ${index}`, request: { ...valid, body }, isWellFormed: false };
  }
}

/** Announces 100 MB and sends none of it: the answer must not wait for the body. */
async function statusOfHugeBody(by: Client, { method, path }: Endpoint, { params, headers }: ValidRequest) {
  const request = httpRequest(`${by.url}/api${fillPath(path, params)}`, {
    method,
    agent: false,
    headers: {
      authorization: `Bearer ${by.token}`,
      ...headers,
      'content-type': 'application/json',
      'content-length': 1e8,
    },
  });
  request.flushHeaders();
  const [{ statusCode }] = await once(request, 'response');
  request.destroy();
  return statusCode;
}

/** Leaves out what the workers write in their own time. */
async function storedRecords() {
  const { counters, fleet_drivers, fleet_readings, fleet_postings, ...rest } = await contentsOf(
    world.server.context.db,
    ['fleetSync', 'fleetError', 'creditStatus', 'creditPending', 'creditError'],
  );
  return rest;
}

test.each(Object.entries(expectations))('%s refuses bad input and changes nothing', async (name, expectation) => {
  const endpoint = endpoints.get(name)!;
  const by = world[expectation.allowed.at(-1)!];
  const valid = (await expectation.request?.(by)) ?? {};
  const variants = [...variantsOf(endpoint, valid)];

  const before = await storedRecords();
  for (const { label, request } of variants.filter((variant) => !variant.isWellFormed)) {
    const { status, body, text } = await send(by, endpoint, request);
    const said = `${label} got ${status} ${text.slice(0, 200)}`;
    if (status === 200 && expectation.isRefusal) expect(expectation.isRefusal(body), said).toBe(true);
    else expect([Math.floor(status / 100), body], said).toMatchObject([4, { code: /./, message: /./ }]);
  }
  if (endpoint.method !== 'GET') expect(await statusOfHugeBody(by, endpoint, valid)).toBe(413);
  expect(await storedRecords()).toEqual(before);

  for (const { label, request } of variants.filter((variant) => variant.isWellFormed)) {
    const { status, text } = await send(by, endpoint, request);
    expect(status, `${label} got ${text.slice(0, 200)}`).toBeLessThan(500);
  }
});
