import type { Database } from '../../platform/database.ts';

/** A branch's room, which has the branch's id, or the direct room of two users, the lower id first. */
export interface RoomRow {
  id: string;
  branchId: string | null;
  firstUserId: string | null;
  secondUserId: string | null;
  /** The number of its latest message. */
  seq: number;
}

interface MessageRow {
  id: string;
  roomId: string;
  seq: number;
  senderId: string;
  text: string | null;
  photoKey: string | null;
  sentAt: string;
}

declare module '../../platform/database.ts' {
  interface Tables {
    chat_rooms: RoomRow;
    chat_messages: MessageRow;
    chat_reads: { userId: string; roomId: string; seq: number };
  }
}

export const selectMessages = (db: Database) =>
  db
    .selectFrom('chat_messages')
    .innerJoin('users', 'users.id', 'chat_messages.senderId')
    .selectAll('chat_messages')
    .select('users.name as senderName');

/** The mark only moves forward, so a phone that lags cannot make read messages unread. */
export async function markRead(db: Database, userId: string, roomId: string, seq: number): Promise<void> {
  await db
    .insertInto('chat_reads')
    .values({ userId, roomId, seq })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'roomId']).doUpdateSet({ seq }).where('chat_reads.seq', '<', seq),
    )
    .execute();
}
