import { negate, ZERO } from '@crm/core/money';
import {
  categoryKey,
  DRAWER_MOVES,
  figureOf,
  restsOnRecords,
  type CategoryTotal,
  type Figure,
  type Topic,
  type Totals,
} from '@crm/core/reports';
import type { Wording } from './hooks/useWording';

export interface ReportLine {
  key: string;
  label: string;
  value: string;
  /** A total, with its parts on the lines below or above it. */
  strong?: boolean;
  topic?: Topic;
}

export interface ReportSection {
  key: 'sales' | 'cashDesk' | 'debts' | 'drawer';
  title: string;
  lines: ReportLine[];
}

/** The body of a report, the same on screen and on paper. */
export function sectionsOf(totals: Totals, { t, format, figure: worded }: Wording): ReportSection[] {
  const line = (figure: Figure, strong = false): ReportLine => ({
    key: figure,
    ...worded(totals, figure),
    strong,
    topic: restsOnRecords(figure) ? { figure } : undefined,
  });
  const unlessZero = (figures: readonly Figure[]) =>
    figures.filter((figure) => figureOf(totals, figure) !== ZERO).map((figure) => line(figure));
  const categories = (matches: (category: CategoryTotal) => boolean): ReportLine[] =>
    totals.byCategory
      .filter(matches)
      .sort((a, b) => a.name.localeCompare(b.name))
      .map((category) => {
        const { name, count, total, kind, isTransfer } = category;
        const key = categoryKey(category);
        const value = isTransfer ? format.signedMoney(kind === 'expense' ? negate(total) : total) : format.money(total);
        return { key, label: `${name} (${count})`, value, topic: { category: key } };
      });
  const transfers = categories(({ isTransfer }) => isTransfer);

  return [
    {
      key: 'sales',
      title: t('reports.sales'),
      lines: [
        line('salesTotal', true),
        ...(['cash', 'card', 'terminal', 'debt'] as const).map((method) => line(method)),
        ...(totals.returnsTotal === ZERO ? [] : [line('returnsTotal', true)]),
      ],
    },
    {
      key: 'cashDesk',
      title: t('reports.cashDesk'),
      lines: [
        line('incomeTotal', true),
        ...categories(({ kind, isTransfer }) => kind === 'income' && !isTransfer),
        line('expenseTotal', true),
        ...categories(({ kind, isTransfer }) => kind === 'expense' && !isTransfer),
        ...(transfers.length > 0
          ? [{ key: 'transfers', label: t('reports.transfers'), value: '', strong: true }, ...transfers]
          : []),
      ],
    },
    { key: 'debts', title: t('reports.debts'), lines: [line('debtsIssued'), line('debtPayments')] },
    {
      key: 'drawer',
      title: t('reports.drawer'),
      lines: [
        line('openingCash'),
        // The moves would give a blind count's answer away.
        ...(totals.expectedCash === null ? [] : [...unlessZero(DRAWER_MOVES), line('expectedCash', true)]),
        ...(totals.countedCash === null ? [] : [line('countedCash'), line('difference', true)]),
      ],
    },
  ];
}
