import { GRAMS_PER_KG, type Money } from './arithmetic.ts';

export const languages = ['en', 'ru', 'uz'] as const;
export type Language = (typeof languages)[number];

export const decimalMark = (language: Language) => (language === 'en' ? '.' : ',');

/** Groups a plain decimal such as "1250000.5". It works on the text, so no digit passes through a float. */
export function formatDecimal(value: string, language: Language): string {
  const [whole = '', fraction] = value.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, language === 'en' ? ',' : '\u00a0');
  return fraction === undefined ? grouped : grouped + decimalMark(language) + fraction;
}

export const formatMoney = (amount: Money, language: Language): string =>
  formatDecimal(amount, language).replace('-', '−');

export const formatKilograms = (grams: number, language: Language): string =>
  formatDecimal((grams / GRAMS_PER_KG).toFixed(3), language);
