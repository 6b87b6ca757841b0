import { chatErrors, type ChatRoom } from '@crm/core/chat';
import { commonErrors, found } from '@crm/core/contract';
import type { User } from '@crm/core/staff';
import { randomUUID } from 'node:crypto';
import type { Actor } from '../../platform/route.ts';
import { visibleBranch, worksIn } from '../branches/index.ts';
import { selectMessages, type RoomRow } from './store.ts';

/** An admin is in every branch's room, but not in other people's direct rooms. */
export const isMember = (user: User, room: RoomRow): boolean =>
  room.branchId ? worksIn(user, room.branchId) : [room.firstUserId, room.secondUserId].includes(user.id);

/** A branch has its room from the start; the row is written only when the room is first used. */
const emptyBranchRoom = (id: string): RoomRow => ({ id, branchId: id, firstUserId: null, secondUserId: null, seq: 0 });

export async function visibleRoom(actor: Actor, id: string): Promise<RoomRow> {
  const room = await actor.db.selectFrom('chat_rooms').selectAll().where('id', '=', id).executeTakeFirst();
  if (!room) return emptyBranchRoom((await visibleBranch(actor, id)).id);
  if (!isMember(actor.user, room)) throw commonErrors.forbidden();
  return room;
}

export type NamedRoom = Pick<ChatRoom, 'id' | 'kind' | 'name' | 'branchId' | 'userId' | 'unread'> & {
  seq: number;
  lastAt: string;
};

/** All of a user's rooms. There are at most as many as branches and colleagues. */
export async function roomsOf({ db, user }: Actor): Promise<NamedRoom[]> {
  const branches = await db.selectFrom('branches').select(['id', 'name']).execute();
  const rows = await db
    .selectFrom('chat_rooms as room')
    .leftJoin('chat_messages as last', (join) =>
      join.onRef('last.roomId', '=', 'room.id').onRef('last.seq', '=', 'room.seq'),
    )
    .leftJoin('chat_reads as seen', (join) => join.onRef('seen.roomId', '=', 'room.id').on('seen.userId', '=', user.id))
    .leftJoin('users as other', (join) =>
      join.on((eb) =>
        eb(
          'other.id',
          '=',
          eb.case().when('firstUserId', '=', user.id).then(eb.ref('secondUserId')).else(eb.ref('firstUserId')).end(),
        ),
      ),
    )
    .select(['room.id', 'room.seq', 'seen.seq as seen', 'last.sentAt', 'other.id as userId', 'other.name'])
    .where((eb) =>
      eb.or([eb('branchId', 'is not', null), eb('firstUserId', '=', user.id), eb('secondUserId', '=', user.id)]),
    )
    .execute();

  const byId = new Map(rows.map((row) => [row.id, row]));
  function progress(id: string) {
    const { seq = 0, seen, sentAt } = byId.get(id) ?? {};
    return { id, seq, unread: seq - (seen ?? 0), lastAt: sentAt ?? '' };
  }
  return [
    ...branches
      .filter(({ id }) => worksIn(user, id))
      .map(({ id, name }): NamedRoom => ({ ...progress(id), kind: 'branch', name, branchId: id, userId: null })),
    ...rows.flatMap(({ id, name, userId }): NamedRoom[] =>
      name === null ? [] : [{ ...progress(id), kind: 'direct', name, branchId: null, userId }],
    ),
  ];
}

export async function withLastMessage({ db }: Actor, { seq, lastAt, ...room }: NamedRoom): Promise<ChatRoom> {
  const last = await selectMessages(db).where('roomId', '=', room.id).where('seq', '=', seq).executeTakeFirst();
  return { ...room, lastMessage: last ?? null };
}

export async function describeRoom(actor: Actor, id: string): Promise<ChatRoom> {
  return withLastMessage(actor, found((await roomsOf(actor)).find((room) => room.id === id)));
}

export async function directRoomId({ db, user }: Actor, otherId: string): Promise<string> {
  if (otherId === user.id) throw chatErrors.chat_with_self();
  found(await db.selectFrom('users').select('id').where('id', '=', otherId).where('active', '=', 1).executeTakeFirst());
  const [firstUserId, secondUserId] = user.id < otherId ? [user.id, otherId] : [otherId, user.id];
  const { id } = await db
    .insertInto('chat_rooms')
    .values({ id: randomUUID(), branchId: null, firstUserId, secondUserId, seq: 0 })
    // An update that changes nothing, so that a room which exists is returned too.
    .onConflict((conflict) => conflict.columns(['firstUserId', 'secondUserId']).doUpdateSet({ firstUserId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
