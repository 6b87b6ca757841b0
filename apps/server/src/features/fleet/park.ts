import { fleetErrors } from '@crm/core/fleet';
import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { readSettings } from '../../platform/config.ts';
import type { Context } from '../../platform/context.ts';
import { createParkClient, ParkError, type ParkClient } from '../../providers/yandex-fleet/index.ts';

const whole = (fallback: number) => z.coerce.number().int().min(1).max(3_600_000).default(fallback);
const headerValue = z.string().regex(/^[!-~]+$/, 'expected printable ASCII with no spaces');

export const parkSettings = z
  .object({
    YANDEX_FLEET_PARK_ID: headerValue.optional().describe('Id of the taxi park; without it the fleet is off'),
    YANDEX_FLEET_API_KEY: headerValue.optional().describe("The park's API key"),
    YANDEX_FLEET_CLIENT_ID: headerValue.optional().describe('Client id of that key, if not taxi/park/<park id>'),
    YANDEX_FLEET_URL: z
      .url({ protocol: /^https?$/ })
      .default('https://fleet-api.taxi.yandex.net')
      .describe('Address of the Fleet API'),
    YANDEX_FLEET_PAUSE_MS: whole(500).describe('Least time between two calls to the park, by all server processes'),
    YANDEX_FLEET_TIMEOUT_MS: whole(10_000).describe('How long to wait for an answer from the park'),
    YANDEX_FLEET_REFRESH_MS: whole(60_000).describe('Time between two readings of the driver list'),
    YANDEX_FLEET_SETTLE_MS: whole(300_000).describe('How long an unanswered posting may take to reach the statement'),
  })
  .refine((given) => !given.YANDEX_FLEET_PARK_ID === !given.YANDEX_FLEET_API_KEY, {
    path: ['YANDEX_FLEET_API_KEY'],
    error: 'set it together with YANDEX_FLEET_PARK_ID',
  });

export interface Park {
  id: string;
  client: ParkClient;
  pauseMs: number;
  timeoutMs: number;
  refreshMs: number;
  settleMs: number;
  /** Aborted when the server stops. */
  signal?: AbortSignal;
}

const NEXT_CALL = 'fleet_next_call';

/** The limit is the park's, so processes book their calls in one shared row. */
async function awaitTurn({ db }: Context, pauseMs: number, longestMs: number, signal?: AbortSignal): Promise<void> {
  const now = Date.now();
  const booked = await db
    .insertInto('counters')
    .values({ name: NEXT_CALL, value: now + pauseMs })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({ value: sql`case when counters.value > ${now} then counters.value else ${now} end + ${pauseMs}` })
        .where('counters.value', '<=', now + longestMs),
    )
    .returning('value')
    .executeTakeFirst();
  if (!booked) throw new ParkError(429, 'Too many calls are waiting for the park');
  await sleep(Math.max(0, booked.value - pauseMs - Date.now()), undefined, { signal }).catch(() => {
    throw new ParkError(429, 'The server is stopping');
  });
}

export function parkOf(context: Context, signal?: AbortSignal): Park | undefined {
  const settings = readSettings(parkSettings, context.env);
  const { YANDEX_FLEET_PARK_ID: id, YANDEX_FLEET_API_KEY: apiKey } = settings;
  if (!id || !apiKey) return undefined;
  const { YANDEX_FLEET_PAUSE_MS: pauseMs, YANDEX_FLEET_TIMEOUT_MS: timeoutMs } = settings;
  const client = createParkClient({
    url: settings.YANDEX_FLEET_URL,
    parkId: id,
    clientId: settings.YANDEX_FLEET_CLIENT_ID ?? `taxi/park/${id}`,
    apiKey,
    timeoutMs,
    pace: () => awaitTurn(context, pauseMs, timeoutMs, signal),
    signal,
  });
  const { YANDEX_FLEET_REFRESH_MS: refreshMs, YANDEX_FLEET_SETTLE_MS: settleMs } = settings;
  return { id, client, pauseMs, timeoutMs, refreshMs, settleMs, signal };
}

/** Calls the park for someone who is waiting, and passes its error text on to them. */
export async function askPark<T>(context: Context, ask: (client: ParkClient) => Promise<T>): Promise<T> {
  const park = parkOf(context);
  if (!park) throw fleetErrors.fleet_not_connected();
  try {
    return await ask(park.client);
  } catch (error) {
    if (!(error instanceof ParkError)) throw error;
    throw fleetErrors[error.isRefusal ? 'fleet_refused' : 'fleet_unavailable']({ detail: error.message });
  }
}

export const timeFromNow = ({ now }: Context, ms: number): string => new Date(now().getTime() + ms).toISOString();
