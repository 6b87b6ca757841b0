import { id as uuid } from '@crm/core/contract';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { readingOf } from '../fleet/index.ts';
import { fault } from './faults.ts';
import { methods, type Answer } from './methods.ts';
import { authorizedRegister, lockPayme } from './registers.ts';

interface MerchantRequest {
  registerId: string;
  authorization: string | undefined;
  body: unknown;
}

const withId = z.object({ id: z.union([z.number(), z.string()]) });
const envelope = z.object({ method: z.string(), params: z.unknown().optional() });

function readJson(body: unknown): unknown {
  try {
    return JSON.parse(String(body));
  } catch {
    return undefined;
  }
}

async function dispatch(context: Context, { registerId, authorization }: MerchantRequest, json: unknown) {
  const { db, now } = context;
  if (json === undefined) return fault('badJson');
  const register = await authorizedRegister(db, uuid.safeParse(registerId).data ?? '', authorization);
  if (!register) return fault('denied');
  const { data: call } = envelope.safeParse(json);
  if (!call) return fault('badRequest');
  if (!Object.hasOwn(methods, call.method)) return fault('unknownMethod', call.method);

  const hasDrivers = (await readingOf(context)).fetchedAt !== null;
  return db.transaction().execute(async (trx): Promise<Answer> => {
    await lockPayme(trx);
    return methods[call.method as keyof typeof methods]({ trx, register, now: now(), hasDrivers }, call.params);
  });
}

/** Payme reads only answers with status 200, so even our own failure is told in the body. */
export async function answerPayme(context: Context, request: MerchantRequest) {
  const json = readJson(request.body);
  const answer = await dispatch(context, request, json).catch((error: unknown) => {
    context.log.error({ err: error }, 'Payme call failed');
    return fault('ourFailure');
  });
  return { jsonrpc: '2.0', id: withId.safeParse(json).data?.id ?? null, ...answer };
}
