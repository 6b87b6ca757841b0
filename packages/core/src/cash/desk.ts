import { z } from 'zod';
import { compare, type Money } from '../money/index.ts';
import { drawerMethod } from '../shifts/index.ts';
import { cashOperationInput, type CashCategory, type CashField, type CashOperation } from './contract.ts';

/** Those that the admin gave a place come first, in that order. The rest follow, the most used first. */
export function inDeskOrder<T extends Pick<CashCategory, 'order' | 'uses' | 'name'>>(categories: readonly T[]): T[] {
  const place = ({ order }: T) => (order === 0 ? Number.MAX_SAFE_INTEGER : order);
  return [...categories].sort((a, b) => place(a) - place(b) || b.uses - a.uses || a.name.localeCompare(b.name));
}

export type EntryLayout = Pick<
  CashCategory,
  'kind' | 'fields' | 'requiredFields' | 'tariffs' | 'templates' | 'isTransfer'
>;

/**
 * What the till demands of an entry. Only the till knows which settings the cashier saw, so only it checks
 * them. Whatever was typed into a field that this category does not show is dropped.
 */
export function entryForm({ fields, requiredFields, isTransfer }: EntryLayout) {
  const { amount, number, tariff, comment, driverId } = cashOperationInput.shape;
  const field = (name: CashField, schema: typeof comment) =>
    z
      .string()
      .nullish()
      .transform((value): string | null | undefined => (fields.includes(name) ? value : null))
      .pipe(schema)
      .refine((value) => !!value || !requiredFields.includes(name));

  return z.object({
    amount,
    method: drawerMethod.transform((method) => (isTransfer ? 'cash' : method)),
    number: field('number', number),
    tariff: field('tariff', tariff),
    comment: field('comment', comment),
    driverId: field('driver', driverId),
  });
}
export type EntryValues = z.input<ReturnType<typeof entryForm>>;
export type Entry = z.output<ReturnType<typeof entryForm>>;

/** `drawer` is null during a blind count, when even a warning would give the figure away. */
export function overdraws(
  { kind, method, amount }: Pick<CashOperation, 'kind' | 'method' | 'amount'>,
  drawer: Money | null,
): boolean {
  return kind === 'expense' && method === 'cash' && drawer !== null && compare(amount, drawer) > 0;
}
