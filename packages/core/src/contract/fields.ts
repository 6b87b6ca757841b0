import { z } from 'zod';

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });

/** PostgreSQL cannot store a NUL, so no text may hold one. */
export const text = (max: number) =>
  z
    .string()
    .trim()
    .max(max)
    .refine((value) => !value.includes('\0'), 'Text cannot hold a NUL character');

export const requiredText = (max: number) => text(max).min(1);

/** Forms send an empty string for a field left blank; it is stored as null. */
export const optionalText = (max: number) =>
  text(max)
    .nullable()
    .transform((value) => (value === '' ? null : value))
    .optional();

export const reason = requiredText(500);

const isModern = (value: string) => value >= '1971' && value < '9000';

/** Always UTC with milliseconds once parsed, so that times compare and sort as text. */
export const instant = z.iso
  .datetime({ offset: true })
  .refine(isModern, 'The year is out of range')
  .transform((value) => new Date(value).toISOString());

export const day = z.iso.date().refine(isModern, 'The year is out of range');

export const period = z.object({ from: day, to: day }).refine(({ from, to }) => from <= to, {
  path: ['to'],
  error: 'The period ends before it starts',
  params: { code: 'period_reversed' },
});

/** A switch in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const pageQuery = z.object({
  cursor: text(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(1000).default(100),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const done = z.object({ ok: z.literal(true) });
