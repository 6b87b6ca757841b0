import { fillPath, type Endpoint } from '@crm/core/contract';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { features } from '../../features/index.ts';
import type { Client } from '../client.ts';
import { freshDatabase, startServer } from '../server.ts';
import { createWorld, type Area, type Expectations, type ValidRequest, type World } from './expectation.ts';

export const endpoints = new Map(
  features.flatMap(({ routes }) => routes).map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);

/** Every area's expectations, on one server for the test file. */
export async function prepareWalk(options: Parameters<typeof startServer>[0] = {}) {
  const files = readdirSync(new URL('areas', import.meta.url));
  const areas: Area[] = await Promise.all(files.map((file) => import(`./areas/${file.replace(/\.ts$/, '')}.ts`)));
  const world = {} as World;
  const stops: (() => unknown)[] = [];

  beforeAll(async () => {
    const simulations = await Promise.all(areas.flatMap((area) => area.simulate?.() ?? []));
    // A job runs in a process of its own, which cannot see a database in memory.
    const folder = mkdtempSync(join(tmpdir(), 'walk-'));
    const target = await freshDatabase(join(folder, 'test.db'));
    const server = await startServer({
      target,
      ...options,
      env: Object.assign({}, ...simulations.map(({ env }) => env)),
    });
    stops.push(server.close, ...simulations.map(({ stop }) => stop), () => rmSync(folder, { recursive: true }));
    Object.assign(world, await createWorld(server));
  });
  afterAll(async () => {
    for (const stop of stops) await stop();
  });
  const expectations: Expectations = Object.assign({}, ...areas.map((area) => area.routes(world)));
  return { world, expectations };
}

export async function send(by: Client, { method, path }: Endpoint, { params, query, body, headers }: ValidRequest) {
  const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
  const response = await fetch(`${by.url}/api${fillPath(path, params)}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      ...(by.token && { authorization: `Bearer ${by.token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : (body as BodyInit),
  });
  const text = await response.text();
  const isJsonReply = text && response.headers.get('content-type')?.includes('json');
  return { status: response.status, text, body: isJsonReply ? JSON.parse(text) : undefined };
}
