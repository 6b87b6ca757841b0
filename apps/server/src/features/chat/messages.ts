import type { ChatMessage, MessageInput } from '@crm/core/chat';
import { commonErrors, found } from '@crm/core/contract';
import type { Actor } from '../../platform/route.ts';
import { findImage } from '../media/index.ts';
import { isMember, visibleRoom } from './rooms.ts';
import { markRead, selectMessages } from './store.ts';

export async function sendMessage(actor: Actor, roomId: string, input: MessageInput): Promise<ChatMessage> {
  const { db, user, now } = actor;
  const { id, text = null, photoKey = null } = input;
  const room = await visibleRoom(actor, roomId);
  // Attaching someone else's key would open their photo to this room.
  if (photoKey && found(await findImage(db, photoKey)).userId !== user.id) throw commonErrors.forbidden();

  return db.transaction().execute(async (trx) => {
    await trx
      .insertInto('chat_rooms')
      .values(room)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // Locks the room, so that messages commit in the order of their numbers and a poll misses none.
    const thisRoom = trx.updateTable('chat_rooms').where('id', '=', roomId);
    const latest = await thisRoom.set({ branchId: room.branchId }).returning('seq').executeTakeFirstOrThrow();

    const stored = await selectMessages(trx).where('chat_messages.id', '=', id).executeTakeFirst();
    if (stored && (stored.senderId !== user.id || stored.roomId !== roomId)) throw commonErrors.id_taken();
    if (stored) return stored;

    const seq = latest.seq + 1;
    const message = { id, roomId, seq, senderId: user.id, text, photoKey, sentAt: now().toISOString() };
    await trx.insertInto('chat_messages').values(message).execute();
    await thisRoom.set({ seq }).execute();
    await markRead(trx, user.id, roomId, seq);
    return { ...message, senderName: user.name };
  });
}

export async function maySeePhoto({ db, user }: Actor, key: string): Promise<boolean> {
  const rooms = await db
    .selectFrom('chat_messages')
    .innerJoin('chat_rooms', 'chat_rooms.id', 'chat_messages.roomId')
    .selectAll('chat_rooms')
    .where('photoKey', '=', key)
    .execute();
  return rooms.some((room) => isMember(user, room));
}
