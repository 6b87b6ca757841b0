import { formatDecimal, formatKilograms, formatMoney, isPositive, type Money, type Unit } from '@crm/core/money';
import { dayIn, formatDay, timeIn, type Day } from '@crm/core/time';
import { createContext, useContext, useMemo } from 'react';
import { now } from '@/services/clock';
import { i18n } from '@/services/i18n';
import { usePreferences } from '@/services/preferences';

/** The current branch's timezone. */
export const TimezoneContext = createContext('UTC');

/** Numbers in the user's language, and times in the current branch's zone unless another is given. */
export function useFormat(otherTimezone?: string) {
  const language = usePreferences((preferences) => preferences.language);
  const branchTimezone = useContext(TimezoneContext);
  const timezone = otherTimezone ?? branchTimezone;

  return useMemo(() => {
    const today = () => dayIn(now(), timezone);
    const day = (date: Day) =>
      formatDay(date, language, date.slice(0, 4) === today().slice(0, 4) ? 'D MMM' : 'D MMM YYYY');
    const number = (value: number | string) => formatDecimal(String(value), language);
    const quantity = (qty: number, unit: Unit) =>
      unit === 'kg' ? i18n.t('common.kilograms', { value: formatKilograms(qty, language) }) : number(qty);
    const inStock = i18n.t('common.inStock');
    return {
      language,
      timezone,
      today,
      day,
      number,
      money: (amount: Money) => formatMoney(amount, language),
      signedMoney: (amount: Money) => (isPositive(amount) ? '+' : '') + formatMoney(amount, language),
      /** For chips, where round sums are the rule and room is short. */
      shortMoney: (amount: Money) => formatMoney(amount.replace(/\.00$/, ''), language),
      quantity,
      stock: (qty: number, unit: Unit) => `${inStock} ${quantity(qty, unit)}`,
      month: (date: Day) => formatDay(date, language, 'MMMM YYYY'),
      time: (instant: string) => timeIn(instant, timezone),
      dateTime: (instant: string) => `${day(dayIn(instant, timezone))}, ${timeIn(instant, timezone)}`,
    };
  }, [language, timezone]);
}

export type Format = ReturnType<typeof useFormat>;
