import type { Page, PageQuery } from '@crm/core/contract';
import {
  carColors,
  fleetErrors,
  type CarInput,
  type DriverEvent,
  type DriverInput,
  type FleetCar,
  type FleetDriver,
  type PostingStatus,
} from '@crm/core/fleet';
import { fromMinorOrNull } from '@crm/core/money';
import { sql } from 'kysely';
import { createHash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Database } from '../../platform/database.ts';
import { decodeCursor, encodeCursor, paginate } from '../../platform/paging.ts';
import { parseInput, type Actor } from '../../platform/route.ts';
import type { ParkClient } from '../../providers/yandex-fleet/index.ts';
import { fullPhone, toCar } from './drivers.ts';
import { rereadDriver } from './refresh.ts';

type EventRow = Pick<DriverEvent, 'id' | 'type' | 'detail' | 'createdAt'> & { driverId: string; userId: string };

declare module '../../platform/database.ts' {
  interface Tables {
    fleet_events: EventRow;
  }
}

async function noteEvent({ db, user, now }: Actor, event: Omit<EventRow, 'userId' | 'createdAt'>): Promise<void> {
  await db
    .insertInto('fleet_events')
    .values({ ...event, userId: user.id, createdAt: now().toISOString() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

/** The same form sent twice has one token; a corrected one has another. */
const tokenFor = (input: object) => createHash('sha256').update(JSON.stringify(input)).digest('hex');

export async function addDriver(actor: Actor, client: ParkClient, input: DriverInput): Promise<FleetDriver> {
  const phone = fullPhone(input.phone);
  if (!phone) throw fleetErrors.driver_phone_invalid();
  const { contractor_profile_id: driverId } = await client.addDriver({ ...input, phone }, tokenFor(input));
  await noteEvent(actor, { id: input.id, driverId, type: 'driver_added', detail: null });
  return rereadDriver(actor, client, driverId);
}

export async function addCar(client: ParkClient, input: CarInput): Promise<FleetCar> {
  const { vehicle_id: id } = await client.addCar(input, tokenFor(input));
  const { callSign, brand, model, year, plate } = input;
  return { id, callSign, brand, model, year, plate, color: carColors[input.color] };
}

export async function listCars(client: ParkClient, query: PageQuery & { q?: string }): Promise<Page<FleetCar>> {
  const offset = query.cursor ? parseInput(z.int().min(0), decodeCursor(query.cursor, 1)[0]) : 0;
  const { total, cars } = await client.cars(query.limit, offset, query.q);
  const next = offset + cars.length;
  return { items: cars.map(toCar), nextCursor: cars.length > 0 && next < total ? encodeCursor([next]) : null };
}

const nameOf = (car: FleetCar) => `${car.brand} ${car.model} ${car.plate}`;

/** The old car is taken away only if binding the new one left it in place, so a refusal never leaves a driver with none. */
export async function linkCar(actor: Actor, client: ParkClient, driverId: string, carId: string): Promise<FleetDriver> {
  const before = await rereadDriver(actor, client, driverId);
  if (before.carId === carId) return before;

  await client.bindCar(driverId, carId);
  let after = await rereadDriver(actor, client, driverId);
  if (before.carId && after.carId === before.carId) {
    await client.unbindCar(driverId, before.carId);
    await client.bindCar(driverId, carId);
    after = await rereadDriver(actor, client, driverId);
  }
  if (after.car?.id !== carId) throw fleetErrors.car_not_linked();

  const detail = before.car ? `${nameOf(before.car)} → ${nameOf(after.car)}` : nameOf(after.car);
  await noteEvent(actor, { id: randomUUID(), driverId, type: before.car ? 'car_replaced' : 'car_linked', detail });
  return after;
}

export function historyOf(db: Database, driverId: string, page: PageQuery): Promise<Page<DriverEvent>> {
  const changes = db
    .selectFrom('fleet_events')
    .select(['id', 'createdAt', 'type', 'detail', sql<string | null>`"userId"`.as('userId')])
    .select([sql<number | null>`null`.as('amount'), sql<PostingStatus | null>`null`.as('status')])
    .where('driverId', '=', driverId);
  const postings = db
    .selectFrom('fleet_postings')
    .select(['id', 'createdAt', 'source as type', 'comment as detail', 'userId', 'amount', 'status'])
    .where('driverId', '=', driverId);
  const events = db
    .selectFrom(changes.unionAll(postings).as('event'))
    .leftJoin('users', 'users.id', 'event.userId')
    .selectAll('event')
    .select('users.name as userName');
  return paginate(events, page, {
    by: ['event.createdAt', 'event.id'],
    descending: true,
    item: ({ userId, ...event }) => ({ ...event, amount: fromMinorOrNull(event.amount) }),
  });
}
