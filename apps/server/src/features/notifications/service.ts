import type { NotificationType } from '@crm/core/notifications';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Bit, Trx } from '../../platform/database.ts';

export interface NotificationRow {
  id: string;
  userId: string;
  type: NotificationType;
  refId: string;
  params: string;
  read: Bit;
  createdAt: string;
}

declare module '../../platform/database.ts' {
  interface Tables {
    notifications: NotificationRow;
  }
}

export interface News {
  type: NotificationType;
  refId: string;
  params: Record<string, string>;
  at: Date;
  /** Skip those who have not yet read the same news, so that a long queue of late records is one message. */
  once?: boolean;
}

/** A literal, because the index of unread rows is partial and is not chosen for a bound value. */
export const UNREAD = sql.lit<Bit>(0);

/** Written in the transaction of its cause, so there is never news of something that did not happen. */
export async function notify(trx: Trx, userIds: string[], { type, refId, params, at, once }: News): Promise<void> {
  for (const userId of userIds) {
    const same = trx
      .selectFrom('notifications')
      .select('id')
      .where('read', '=', UNREAD)
      .where((eb) => eb.and({ userId, refId, type }));
    if (once && (await same.executeTakeFirst())) continue;
    await trx
      .insertInto('notifications')
      .values({
        id: randomUUID(),
        userId,
        type,
        refId,
        params: JSON.stringify(params),
        read: 0,
        createdAt: at.toISOString(),
      })
      .execute();
  }
}

/** Tells every admin but the one who caused it. */
export async function notifyAdmins(trx: Trx, causedBy: string, news: News): Promise<void> {
  const admins = await trx
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ role: 'admin', active: 1 }))
    .where('id', '!=', causedBy)
    .execute();
  await notify(
    trx,
    admins.map(({ id }) => id),
    news,
  );
}
