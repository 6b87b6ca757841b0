import { fleetErrors, type FleetDriver } from '@crm/core/fleet';
import { sql } from 'kysely';
import { setImmediate as breathe, setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database.ts';
import { ParkError, type ParkClient } from '../../providers/yandex-fleet/index.ts';
import { cachedDriver, toDriver, toDriverRow, type DriverRow } from './drivers.ts';
import { askPark, parkOf, timeFromNow, type Park } from './park.ts';

interface ReadingRow {
  parkId: string;
  dueAt: string;
  fetchedAt: string | null;
  error: string | null;
}

declare module '../../platform/database.ts' {
  interface Tables {
    fleet_readings: ReadingRow;
  }
}

const PAGE = 500;
/** Also the most rows written at once, which keeps a reading from holding up a sale. */
const SMALL_PAGE = 100;
const TRIES = 4;

async function store(db: Database, rows: DriverRow[]): Promise<void> {
  // In id order, so that two writers cannot deadlock.
  const sorted = [...new Map(rows.map((row) => [row.id, row])).values()].sort((a, b) => (a.id < b.id ? -1 : 1));
  for (let start = 0; start < sorted.length; start += SMALL_PAGE) {
    const chunk = sorted.slice(start, start + SMALL_PAGE);
    const columns = Object.keys(chunk[0] ?? {}).filter((column) => column !== 'id' && column !== 'stale');
    await db
      .insertInto('fleet_drivers')
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)])))
          .whereRef('fleet_drivers.fetchedAt', '<=', 'excluded.fetchedAt'),
      )
      .execute();
    await breathe();
  }
}

async function readPage({ db, now }: Context, client: ParkClient, limit: number, offset: number, ids?: string[]) {
  const askedAt = now().toISOString();
  const { total, driver_profiles } = await client.drivers(limit, offset, ids);
  const rows = driver_profiles.map((driver) => toDriverRow(driver, askedAt));
  await store(db, rows);
  return { total, rows };
}

export async function rereadDriver(context: Context, client: ParkClient, id: string): Promise<FleetDriver> {
  const { rows } = await readPage(context, client, 1, 0, [id]);
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw fleetErrors.driver_unknown();
  return toDriver(row);
}

/** From the cache, or from the park if the driver is newer than that. */
export async function knownDriver(context: Context, id: string): Promise<FleetDriver> {
  return (await cachedDriver(context.db, id)) ?? askPark(context, (client) => rereadDriver(context, client, id));
}

async function readEveryone(context: Context, park: Park, note: (change: Partial<ReadingRow>) => Promise<unknown>) {
  const startedAt = context.now().toISOString();
  let [limit, offset, failures] = [PAGE, 0, 0];
  for (let isLast = false; !isLast;) {
    try {
      const { total, rows } = await readPage(context, park.client, limit, offset);
      offset += rows.length;
      isLast = rows.length === 0 || offset >= total;
      failures = 0;
    } catch (error) {
      if (!(error instanceof ParkError) || error.isRefusal || ++failures === TRIES) throw error;
      // Large pages are known to time out.
      if (!error.isThrottled) limit = SMALL_PAGE;
      await sleep(park.pauseMs * 2 ** failures, undefined, { signal: park.signal }).catch(() => undefined);
    }
    await note({ dueAt: timeFromNow(context, park.refreshMs) });
  }
  await context.db.deleteFrom('fleet_drivers').where('fetchedAt', '<', startedAt).execute();
  await note({ fetchedAt: startedAt, error: null });
}

/** Whichever process finds the reading due takes it, by moving its time on. */
async function readIfDue(context: Context, park: Park): Promise<void> {
  const { db, now, log } = context;
  const reading = await findReading(db, park);
  if (reading && reading.dueAt > now().toISOString()) return;
  const dueAt = timeFromNow(context, park.refreshMs);
  const taken = await db
    .insertInto('fleet_readings')
    .values({ parkId: park.id, dueAt, fetchedAt: null, error: null })
    .onConflict((conflict) =>
      conflict
        .column('parkId')
        .doUpdateSet({ dueAt })
        .where('fleet_readings.dueAt', '=', reading?.dueAt ?? ''),
    )
    .returning('parkId')
    .executeTakeFirst();
  if (!taken) return;

  const note = (change: Partial<ReadingRow>) =>
    db.updateTable('fleet_readings').set(change).where('parkId', '=', park.id).execute();
  await readEveryone(context, park, note).catch((error: unknown) => {
    if (!(error instanceof ParkError)) throw error;
    if (park.signal?.aborted) return note({ dueAt: now().toISOString() });
    log.warn({ reason: error.message }, 'could not read the drivers');
    return note({ error: error.message });
  });
}

async function readStale(context: Context, park: Park): Promise<void> {
  const { db } = context;
  const stale = await db.selectFrom('fleet_drivers').select('id').where('stale', '=', 1).limit(SMALL_PAGE).execute();
  if (stale.length === 0) return;
  const ids = stale.map(({ id }) => id);
  // Cleared first, so that a posting that lands meanwhile marks its driver again.
  await db.updateTable('fleet_drivers').set({ stale: 0 }).where('id', 'in', ids).execute();
  await readPage(context, park.client, SMALL_PAGE, 0, ids).catch((error: unknown) => {
    // The next full reading brings these balances too.
    if (!(error instanceof ParkError)) throw error;
  });
}

export async function refreshDrivers(context: Context, park: Park): Promise<void> {
  await readIfDue(context, park);
  await readStale(context, park);
}

const findReading = (db: Database, park: Park) =>
  db.selectFrom('fleet_readings').selectAll().where('parkId', '=', park.id).executeTakeFirst();

const FIRST_READING_WAIT_MS = 3000;

/** How fresh the cache is. A server that has just met its park is given a moment, so as not to show it empty. */
export async function readingOf(context: Context) {
  const park = parkOf(context);
  const deadline = Date.now() + FIRST_READING_WAIT_MS;
  for (;;) {
    const { fetchedAt = null, error = null } = (park && (await findReading(context.db, park))) ?? {};
    if (!park || fetchedAt || error || Date.now() > deadline) return { connected: !!park, fetchedAt, error };
    await sleep(50);
  }
}
