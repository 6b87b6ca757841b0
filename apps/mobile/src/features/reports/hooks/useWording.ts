import { absolute, isNegative, ZERO, type Money } from '@crm/core/money';
import { figureOf, reportWords, type Figure, type Flag, type PlacedShift, type Totals } from '@crm/core/reports';
import { dayIn } from '@crm/core/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks';

export const differenceTone = (difference: Money) =>
  difference === ZERO ? 'green' : isNegative(difference) ? 'red' : 'orange';

/** How a report's figures, flags and times read in the user's language, in its own branch's zone. */
export function useWording(timezone?: string) {
  const { t } = useTranslation();
  const format = useFormat(timezone);
  const names = reportWords[format.language];

  const amount = (figure: Figure, value: Money | null) =>
    value === null ? '—' : figure === 'difference' ? format.signedMoney(value) : format.money(value);

  return {
    t,
    format,
    names,
    amount,
    figure: (totals: Totals, figure: Figure) => ({
      label: names.figure[figure],
      value: amount(figure, figureOf(totals, figure)),
    }),
    verdict: (difference: Money) =>
      difference === ZERO
        ? t('reports.matches')
        : t(isNegative(difference) ? 'reports.short' : 'reports.over', { amount: absolute(difference) }),
    flagName: ({ code, count }: Flag) => (count === undefined ? names.flag[code] : `${names.flag[code]} (${count})`),
    flagSentence: ({ code, amount = ZERO }: Flag, shift: PlacedShift) =>
      t(`reports.flag_${code}`, { amount, opening: shift.openingCash, last: shift.lastCount ?? ZERO }),
    hours: ({ openedAt, closedAt, businessDay, timezone: zone }: PlacedShift) => {
      if (!closedAt) return format.dateTime(openedAt);
      const end = dayIn(closedAt, zone) === businessDay ? format.time(closedAt) : format.dateTime(closedAt);
      return `${format.dateTime(openedAt)} – ${end}`;
    },
  };
}

export type Wording = ReturnType<typeof useWording>;
