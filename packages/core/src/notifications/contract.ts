import { z } from 'zod';
import { done, endpoint, id, pageOf, pageQuery } from '../contract/index.ts';

/** The English text of each type. The app shows its own translation, filled with the same `params`. */
export const notificationTexts = {
  shift_opened: '{{user}} opened a shift at {{branch}}',
  shift_submitted: '{{user}} submitted a report at {{branch}}',
  shift_submitted_for_you: '{{user}} submitted your shift at {{branch}}: {{reason}}',
  shift_changed: "A late record changed {{user}}'s report at {{branch}}",
  shift_approved: 'Your report at {{branch}} was approved',
  shift_rejected: 'Your report at {{branch}} was rejected: {{reason}}',
  barcode_shared: '"{{name}}" was added at the till with the barcode of "{{other}}"',
  task_created: 'New task: {{title}}',
  task_review: '{{user}} sent "{{title}}" for review',
  task_accepted: '"{{title}}" was accepted',
  task_returned: '"{{title}}" was returned: {{note}}',
};
export type NotificationType = keyof typeof notificationTexts;

export const notification = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(Object.keys(notificationTexts) as NotificationType[]),
  refId: z.string().describe('The shift, task or product, as the type says'),
  text: z.string(),
  params: z.record(z.string(), z.string()),
  read: z.boolean(),
  createdAt: z.string(),
});
export type Notification = z.output<typeof notification>;

export const notificationsApi = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    access: 'staff',
    summary: "The user's feed, newest first",
    query: pageQuery,
    reply: pageOf(notification).extend({ unread: z.int() }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    access: 'staff',
    summary: 'Mark as read these notifications, those about one record, or all of them',
    body: z.object({ ids: z.array(id).min(1).max(1000).optional(), refId: id.optional() }),
    reply: done,
  }),
};
