import { z } from 'zod';
import { byId, endpoint, id, instant, reason } from '../contract/index.ts';

/** What the server noticed about a record on receiving it. */
export const mark = z.enum([
  'late',
  'after_approval',
  'wrong_clock',
  'price_changed',
  'odd_rounding',
  'category_changed',
]);
export type Mark = z.output<typeof mark>;

export const drawerMethod = z.enum(['cash', 'card', 'terminal']);

/** What every money record has. None is edited or deleted: a mistake is voided and stays visible. */
export const shiftRecord = z.object({
  id: z.string(),
  shiftId: z.string(),
  userId: z.string(),
  createdAt: z.string(),
  marks: z.array(mark),
  voided: z.object({ reason: z.string(), userId: z.string(), at: z.string() }).nullable(),
});
export type ShiftRecord = z.output<typeof shiftRecord>;

export const recordInput = z.object({ id, shiftId: id, createdAt: instant.optional() });
export type RecordInput = z.output<typeof recordInput>;

export const voidInput = z.object({ id, reason, createdAt: instant.optional() });
export type VoidInput = z.output<typeof voidInput>;

export const isLive = (record: Pick<ShiftRecord, 'voided'>): boolean => record.voided === null;

export const voidEndpoint = <Reply extends z.ZodType>(collection: string, what: string, reply: Reply) =>
  endpoint({
    method: 'POST',
    path: `/${collection}/:id/void`,
    access: 'staff',
    queueable: true,
    summary: `Void ${what}`,
    params: byId,
    body: voidInput,
    reply,
  });
