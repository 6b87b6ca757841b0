import { Decimal } from 'decimal.js';

/** An amount as text with exactly two decimals, such as "150.00". Equal amounts are equal strings. */
export type Money = string;
export type Unit = 'piece' | 'kg';

export const ZERO: Money = '0.00';
export const MAX_MONEY: Money = '99999999999.99';
export const GRAMS_PER_KG = 1000;

const Exact = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

/** Rounds half-up. Rounding before printing keeps "-0.00" from appearing. */
export const toMoney = (value: Decimal.Value): Money => new Exact(value).toDecimalPlaces(2).toFixed(2);

export function sum(amounts: Iterable<Money>): Money {
  let total = new Exact(0);
  for (const amount of amounts) if (amount !== ZERO) total = total.plus(amount);
  return toMoney(total);
}

export const add = (...amounts: Money[]): Money => sum(amounts);
export const subtract = (from: Money, amount: Money): Money => toMoney(new Exact(from).minus(amount));
export const negate = (amount: Money): Money => subtract(ZERO, amount);
export const compare = (a: Money, b: Money): number => new Exact(a).comparedTo(b);
export const isNegative = (amount: Money): boolean => amount.startsWith('-');
export const isPositive = (amount: Money): boolean => amount !== ZERO && !isNegative(amount);
export const absolute = (amount: Money): Money => (isNegative(amount) ? amount.slice(1) : amount);
export const smaller = (a: Money, b: Money): Money => (compare(a, b) <= 0 ? a : b);
export const atLeastZero = (amount: Money): Money => (isNegative(amount) ? ZERO : amount);

/** amount × numerator ÷ denominator, rounded once at the end. */
export const scale = (amount: Money, numerator: Decimal.Value, denominator: Decimal.Value = 1): Money =>
  toMoney(new Exact(amount).times(numerator).dividedBy(denominator));

/** Weighed goods are priced per kilogram and counted in grams. */
export const lineTotal = (price: Money, qty: number, unit: Unit): Money =>
  scale(price, qty, unit === 'kg' ? GRAMS_PER_KG : 1);

export const roundToStep = (amount: Money, step: Money): Money => toMoney(new Exact(amount).toNearest(step));

/** Databases hold whole minor units. Two decimals are guaranteed, so these only move the point. */
export const toMinor = (amount: Money): number => Number(amount.replace('.', ''));

export function fromMinor(minor: number): Money {
  const digits = String(Math.abs(minor)).padStart(3, '0');
  return `${minor < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const toMinorOrNull = (amount: Money | null | undefined) => (amount == null ? null : toMinor(amount));
export const fromMinorOrNull = (minor: number | null) => (minor === null ? null : fromMinor(minor));
