import { z } from 'zod';
import { isPositive, toMoney } from './arithmetic.ts';

const AMOUNT_HINT = 'Write an amount such as "150" or "150.50", at most 99999999999.99';

export const money = z
  .string()
  .regex(/^\d{1,11}(\.\d{1,2})?$/, AMOUNT_HINT)
  .transform(toMoney);

export const signedMoney = z
  .string()
  .regex(/^-?\d{1,11}(\.\d{1,2})?$/, AMOUNT_HINT)
  .transform(toMoney);

export const positiveMoney = money.refine(isPositive, {
  error: 'The amount must be above zero',
  params: { code: 'amount_zero' },
});

/** An amount in a reply. */
export const amount = z
  .string()
  .regex(/^-?\d+\.\d\d$/)
  .meta({ example: '150.00' });

export const unit = z.enum(['piece', 'kg']);

export const MAX_QUANTITY = 10_000_000;
export const quantity = z.int().min(1).max(MAX_QUANTITY);
