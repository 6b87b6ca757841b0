import { done, endpoint } from '@crm/core/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/route.ts';

const health = endpoint({
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Answers 200 while the database is reachable',
  reply: done,
});

const openApi = endpoint({
  method: 'GET',
  path: '/openapi.json',
  access: 'public',
  summary: 'This document',
  reply: z.unknown(),
});

export const system: Feature = {
  routes: [
    route(health, async ({ db }) => {
      await sql`select 1`.execute(db);
      return { ok: true as const };
    }),
    route(openApi, ({ request }) => request.server.swagger()),
  ],
};
