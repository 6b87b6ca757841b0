import { z } from 'zod';
import { ApiError } from './park.ts';

export const PARK_ID = 'simulated-park';

/** What a handler sees of a request. */
export interface Call {
  body: unknown;
  query: unknown;
  token: unknown;
  language: unknown;
}

/** Handlers by "METHOD path". */
export type Handlers = Record<string, (call: Call) => unknown>;

export function valid<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new ApiError(400, z.prettifyError(parsed.error), 'bad_request');
  return parsed.data;
}

export const ourPark = z.literal(PARK_ID);
export const name = z.string().min(1);
export const limitUpTo = (max: number) => z.int().min(1).max(max);
export const instant = z.iso.datetime({ offset: true }).transform(Date.parse);
export const span = z.object({ from: instant, to: instant });

/** Runs a create once for each token. What the real API does with a repeat is not documented, so both are offered. */
export function tokenKeeper(options: { replay: 'repeat' | 'refuse' }) {
  const answers = new Map<string, unknown>();
  return (given: unknown, create: () => unknown): unknown => {
    const token = valid(z.string().regex(/^[ -~]{16,64}$/, 'X-Idempotency-Token is required'), given);
    if (!answers.has(token)) answers.set(token, create());
    else if (options.replay === 'refuse') throw new ApiError(400, 'The token has been used', 'duplicate_token');
    return answers.get(token);
  };
}
export type Once = ReturnType<typeof tokenKeeper>;
