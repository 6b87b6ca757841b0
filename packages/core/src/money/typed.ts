import { defineErrors } from '../contract/index.ts';
import { compare, GRAMS_PER_KG, MAX_MONEY, type Money, type Unit } from './arithmetic.ts';
import { MAX_QUANTITY } from './schemas.ts';

export const moneyErrors = defineErrors({
  amount_unreadable: [400, '"{{text}}" is not an amount.'],
  amount_unclear: [400, '"{{text}}" is unclear. Write thousands with a space, and at most two decimals.'],
  amount_too_precise: [400, '"{{text}}" has more than two decimals.'],
  amount_too_large: [400, 'The largest amount is 99 999 999 999.99.'],
  amount_zero: [400, 'The amount must be above zero.'],
  quantity_unreadable: [400, '"{{text}}" is not a quantity.'],
});

const CURRENCY = /(?:so[ʻʼ'‘’`]?m|sum|uzs|сум|сўм|руб(?:лей|ля|ль)?|р|rub|usd|eur|[$€£₽])\.?/.source;
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'i');
const LONGEST_AMOUNT = 60;

const NUMBER_FORMS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
];

function splitNumber(text: string): { whole: string; fraction: string } | undefined {
  const parts = /\d/.test(text) ? NUMBER_FORMS.map((form) => form.exec(text)).find(Boolean) : undefined;
  return parts ? { whole: (parts[1] ?? '').replace(/\D/g, '') || '0', fraction: parts[2] ?? '' } : undefined;
}

export type DecimalMark = '.' | ',';

const withoutCurrency = (text: string) => text.replace(CURRENCY_AT_AN_END, '').trim();

/** "1,250" is a thousand and more to some and just over one to others. */
const unclearMarkIn = (bare: string) => /^[1-9]\d{0,2}([.,])\d{3}$/.exec(bare)?.[1];

/** The decimal mark that a number proves its writer uses: "," for "12,5" and for "1.250.000", none for "1,250". */
export function decimalMarkIn(typed: string): DecimalMark | undefined {
  const bare = withoutCurrency(typed.trim().slice(0, LONGEST_AMOUNT));
  const [last, previous] = (bare.match(/[.,]/g) ?? []).reverse();
  if (!last || unclearMarkIn(bare) || !splitNumber(bare)) return undefined;
  return (last === '.') === (last !== previous) ? '.' : ',';
}

/**
 * Reads an amount as people type or paste it: "1 250 000", "12,5", "1,250.50", "4 850р.".
 * "1,250" is read only when the decimal mark is known to be the point.
 */
export function readAmount(typed: string, decimalMark?: DecimalMark): Money {
  const text = typed.trim().slice(0, LONGEST_AMOUNT);
  const bare = withoutCurrency(text);
  const unclear = unclearMarkIn(bare);
  if (unclear && (decimalMark ?? unclear) === unclear) throw moneyErrors.amount_unclear({ text });
  const number = text.length < LONGEST_AMOUNT ? splitNumber(unclear ? bare.replace(unclear, '') : bare) : undefined;
  if (!number) throw moneyErrors.amount_unreadable({ text });
  if (/[1-9]/.test(number.fraction.slice(2))) throw moneyErrors.amount_too_precise({ text });
  // Nothing is left to round, and an import reads 200,000 of these.
  const amount = `${number.whole.replace(/^0+(?=\d)/, '')}.${number.fraction.padEnd(2, '0').slice(0, 2)}`;
  return amount.length < MAX_MONEY.length ? amount : withinLimit(amount);
}

/** Reads a stock level into pieces or grams. Unlike a sold quantity it may be negative, grouped, or "5.000" for five. */
export function readStock(typed: string, unit: Unit, decimalMark?: DecimalMark): number {
  const text = typed.trim().slice(0, LONGEST_AMOUNT);
  const bare = text.replace(/^[-−](.*)$|^(.*)-$|^\((.*)\)$/, '$1$2$3');
  const unclear = unclearMarkIn(bare);
  if (unclear && !decimalMark && unit === 'piece') throw moneyErrors.amount_unclear({ text });
  const number = splitNumber(unclear && decimalMark && decimalMark !== unclear ? bare.replace(unclear, '') : bare);
  const decimals = unit === 'kg' ? 3 : 0;
  if (!number || number.whole.length > 9 || /[1-9]/.test(number.fraction.slice(decimals))) {
    throw moneyErrors.quantity_unreadable({ text });
  }
  const level = Number(number.whole + number.fraction.slice(0, decimals).padEnd(decimals, '0'));
  return bare === text ? level : 0 - level;
}

export function withinLimit(amount: Money): Money {
  if (compare(amount, MAX_MONEY) > 0) throw moneyErrors.amount_too_large();
  return amount;
}

/** Reads pieces, or kilograms with up to three decimals, into pieces or grams. Zero is allowed. */
export function readQuantity(typed: string, unit: Unit): number {
  const text = typed.trim().slice(0, LONGEST_AMOUNT);
  const parts = (unit === 'kg' ? /^(\d*)(?:[.,](\d{0,3}))?$/ : /^(\d+)$/).exec(text.replace(/\s/g, ''));
  if (!parts || !/\d/.test(text)) throw moneyErrors.quantity_unreadable({ text });
  const [, whole = '', fraction = ''] = parts;
  const qty = unit === 'kg' ? Number(whole) * GRAMS_PER_KG + Number(fraction.padEnd(3, '0')) : Number(whole);
  if (qty > MAX_QUANTITY) throw moneyErrors.quantity_unreadable({ text });
  return qty;
}
