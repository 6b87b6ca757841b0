import { fillTemplate } from '@crm/core/contract';
import { notificationsApi, notificationTexts, type Notification } from '@crm/core/notifications';
import type { Feature } from '../../platform/context.ts';
import { fromJson } from '../../platform/database.ts';
import { paginate } from '../../platform/paging.ts';
import { route } from '../../platform/route.ts';
import { UNREAD, type NotificationRow } from './service.ts';

function toNotification(row: NotificationRow): Notification {
  const params = fromJson<Record<string, string>>(row.params);
  return { ...row, params, read: !!row.read, text: fillTemplate(notificationTexts[row.type], params) };
}

export const notifications: Feature = {
  routes: [
    route(notificationsApi.list, async ({ db, user, query }) => {
      const own = db.selectFrom('notifications').where('userId', '=', user.id);
      const page = await paginate(own.selectAll(), query, {
        by: ['createdAt', 'id'],
        descending: true,
        item: toNotification,
      });
      const { unread } = await own
        .select((eb) => eb.fn.countAll<number>().as('unread'))
        .where('read', '=', UNREAD)
        .executeTakeFirstOrThrow();
      return { ...page, unread };
    }),

    route(notificationsApi.markRead, async ({ db, user, body }) => {
      let unread = db
        .updateTable('notifications')
        .set({ read: 1 })
        .where('userId', '=', user.id)
        .where('read', '=', UNREAD);
      if (body.ids) unread = unread.where('id', 'in', body.ids);
      if (body.refId) unread = unread.where('refId', '=', body.refId);
      await unread.execute();
      return { ok: true as const };
    }),
  ],
};
