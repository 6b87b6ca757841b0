import { z } from 'zod';
import { branch, inBranch } from '../branches/index.ts';
import { cashCategory } from '../cash/index.ts';
import { byId, defineErrors, done, endpoint, id, pageQuery, reason, text } from '../contract/index.ts';
import { amount, money } from '../money/index.ts';
import { shiftRecords } from '../reports/index.ts';
import { shift } from '../shifts/index.ts';
import { user } from '../staff/index.ts';

export const MAX_BATCH_ITEMS = 200;
export const MAX_BODY_BYTES = 4 * 1024 * 1024;

export const syncItem = z.object({
  path: text(200),
  body: z.unknown(),
  amount: money.optional().describe('What to show on the report if this is refused'),
  needs: z
    .array(id)
    .max(2100)
    .optional()
    .describe('Ids of earlier items in the batch; if one is refused, this one gets 424'),
});
export type SyncItem = z.output<typeof syncItem>;

export const syncResult = z.object({ id: z.string().nullable(), status: z.int(), body: z.unknown() });
export type SyncResult = z.output<typeof syncResult>;

export const syncErrors = defineErrors({
  not_queueable: [400, '{{path}} cannot be sent in a batch.'],
  held_back: [424, 'This rests on an item that was refused.'],
  not_tried: [503, 'An earlier item could not be saved, so this one was not tried.'],
});

/** Whether a status is the server's final "no" to a queued item. Anything else is sent again. */
export const isRefusal = (status: number): boolean =>
  status >= 400 && status < 500 && ![401, 408, 424, 429].includes(status);

/** What a till needs besides its records. It is small, so it comes whole each time. */
export const tillSetup = z.object({
  user,
  branch,
  categories: z.array(cashCategory),
  lastCount: amount.nullable(),
  /** The user's shifts here that are not approved yet, and an open one in any branch. */
  shifts: z.array(shift),
  failed: shiftRecords.shape.failed,
});
export type TillSetup = z.output<typeof tillSetup>;

export const tillRecords = shiftRecords.omit({ failed: true });
export type TillRecords = z.output<typeof tillRecords>;

export const syncApi = {
  push: endpoint({
    method: 'POST',
    path: '/sync',
    access: 'staff',
    summary: 'Run queued requests in order, each as its own route would',
    body: z.object({ items: z.array(syncItem).max(MAX_BATCH_ITEMS) }),
    reply: z.object({ results: z.array(syncResult) }),
  }),
  pull: endpoint({
    method: 'GET',
    path: '/sync/changes',
    access: 'staff',
    summary: "The user's unapproved shifts and the branch's debts, as changed since a cursor",
    query: inBranch.extend({ cursor: pageQuery.shape.cursor }),
    reply: z.object({
      setup: tillSetup,
      records: tillRecords,
      cursor: z.string(),
      more: z.boolean(),
      restart: z.boolean().describe('The cursor was from another database: drop what is held'),
      serverTime: z.string(),
    }),
  }),
  settle: endpoint({
    method: 'POST',
    path: '/failed-records/:id/settle',
    access: 'staff',
    queueable: true,
    summary: 'Give up a refused item, with a reason that stays on the report',
    params: byId,
    body: z.object({ id, reason }),
    reply: done,
  }),
};
