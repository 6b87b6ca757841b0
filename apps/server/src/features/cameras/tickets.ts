import { cameraErrors, streamsApi, type Camera } from '@crm/core/cameras';
import { fillPath, found, type Endpoint } from '@crm/core/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context.ts';
import { tokenHashOf } from '../auth/index.ts';
import { hashOf, newSecret, type CameraRow } from './store.ts';

declare module '../../platform/database.ts' {
  interface Tables {
    stream_tickets: { ticketHash: string; tokenHash: string; cameraId: string; issuedAt: string; usedAt: string };
  }
}

const MINUTE_MS = 60_000;
const IDLE_LIFE_MS = 5 * MINUTE_MS;
const WHOLE_LIFE_MS = 120 * MINUTE_MS;

export const ago = ({ now }: Context, ms: number): string => new Date(now().getTime() - ms).toISOString();

function toCamera(row: CameraRow, ticket: string): Camera {
  const address = ({ path }: Endpoint, quality?: string) =>
    `/api${fillPath(path, { ticket, quality, file: 'index.m3u8' })}`;
  return {
    id: row.id,
    branchId: row.branchId,
    name: row.name,
    liveUrl: address(streamsApi.live, 'full'),
    lowUrl: address(streamsApi.live, 'economy'),
    pictureUrl: address(streamsApi.picture),
    playbackUrl: address(streamsApi.playback),
    hasSpeaker: !!row.hasSpeaker,
    hasLowStream: !!row.lowSourceUrl,
    webPort: row.webPort,
  };
}

type Caller = Context & { request: FastifyRequest };

/** Cameras as a phone sees them: each with a new ticket, which is tied to the caller's sign-in. */
export async function withTickets({ db, now, request }: Caller, rows: CameraRow[]): Promise<Camera[]> {
  const issued = rows.map((row) => ({ row, ticket: newSecret() }));
  const time = now().toISOString();
  const shared = { tokenHash: tokenHashOf(request), issuedAt: time, usedAt: time };
  const tickets = issued.map(({ row, ticket }) => ({ ...shared, ticketHash: hashOf(ticket), cameraId: row.id }));
  if (tickets.length) await db.insertInto('stream_tickets').values(tickets).execute();
  return issued.map(({ row, ticket }) => toCamera(row, ticket));
}

export const withTicket = async (caller: Caller, row: CameraRow) => found((await withTickets(caller, [row]))[0]);

/** Checked for every segment, so signing out or losing the admin's role stops a stream that is playing. */
export async function cameraOfTicket(context: Context, ticket: string): Promise<CameraRow> {
  const { db } = context;
  const ticketHash = hashOf(ticket);
  const now = context.now().toISOString();
  const row = await db
    .selectFrom('stream_tickets')
    .innerJoin('sessions', 'sessions.tokenHash', 'stream_tickets.tokenHash')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('cameras', 'cameras.id', 'stream_tickets.cameraId')
    .selectAll('cameras')
    .select('stream_tickets.usedAt')
    .where('ticketHash', '=', ticketHash)
    .where('stream_tickets.usedAt', '>', ago(context, IDLE_LIFE_MS))
    .where('issuedAt', '>', ago(context, WHOLE_LIFE_MS))
    .where('sessions.expiresAt', '>', now)
    .where('users.role', '=', 'admin')
    .where('users.active', '=', 1)
    .executeTakeFirst();
  if (!row) throw cameraErrors.address_expired();
  if (row.usedAt < ago(context, MINUTE_MS)) {
    await db.updateTable('stream_tickets').set({ usedAt: now }).where('ticketHash', '=', ticketHash).execute();
  }
  return row;
}

export async function dropExpiredTickets(context: Context): Promise<void> {
  await context.db.deleteFrom('stream_tickets').where('usedAt', '<', ago(context, IDLE_LIFE_MS)).execute();
}
