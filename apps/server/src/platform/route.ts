import { commonErrors, type Endpoint, type ParsedOf, type ReplyOf } from '@crm/core/contract';
import type { User } from '@crm/core/staff';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Context } from './context.ts';

/** A signed-in user acting on the server. Services take this. */
export interface Actor extends Context {
  user: User;
}

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

export type Call<E extends Endpoint> = (E['access'] extends 'public' ? Context : Actor) & ParsedOf<E> & Exchange;

export interface RawCall extends Context, Exchange {
  user: User | undefined;
  params: unknown;
  query: unknown;
  body: unknown;
}

export interface Route {
  endpoint: Endpoint;
  /** Checks the role and the input, then runs the handler. HTTP and `POST /sync` both come through here. */
  run: (call: RawCall) => Promise<unknown>;
}

const MAX_DEPTH = 12;
const MAX_LIST = 5000;

/** zod would visit every item of a huge list before saying that it is too long. */
function checkShape(value: unknown, depth: number): void {
  if (typeof value !== 'object' || value === null) return;
  const children = Object.values(value);
  if (depth > MAX_DEPTH) throw commonErrors.too_large({ limit: `${MAX_DEPTH} levels of nesting` });
  if (children.length > MAX_LIST) throw commonErrors.too_large({ limit: `${MAX_LIST} items in a list` });
  for (const child of children) checkShape(child, depth + 1);
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  checkShape(value, 0);
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, 3)
    .map(({ path, message }) => [path.join('.'), message].filter(Boolean).join(': '));
  throw commonErrors.invalid_input({ detail: problems.join('; ') });
}

export function checkAccess({ access }: Endpoint, user: User | undefined): void {
  if (access === 'public') return;
  if (!user) throw commonErrors.not_signed_in();
  if (access === 'admin' && user.role !== 'admin') throw commonErrors.forbidden();
}

export function route<E extends Endpoint>(
  endpoint: E,
  handler: (call: Call<E>) => Promise<ReplyOf<E>> | ReplyOf<E>,
): Route {
  return {
    endpoint,
    async run(call) {
      checkAccess(endpoint, call.user);
      const parsed = {
        ...call,
        params: endpoint.params && parseInput(endpoint.params, call.params),
        query: endpoint.query && parseInput(endpoint.query, call.query),
        body: endpoint.body && parseInput(endpoint.body, call.body ?? {}),
      };
      return handler(parsed as unknown as Call<E>);
    },
  };
}
