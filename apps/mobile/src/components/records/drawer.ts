import { overdraws, type CashOperation } from '@crm/core/cash';
import type { Money } from '@crm/core/money';
import { shiftTotals, totalsFor } from '@crm/core/reports';
import { drawerMethod, type Shift } from '@crm/core/shifts';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '@/services/i18n';
import { useUser } from '@/services/session';
import { useBranch, useShiftRecords } from '@/services/till';
import { confirm } from '../ui';

export function useMethodOptions() {
  const { t } = useTranslation();
  return drawerMethod.options.map((value) => ({ value, label: t(`common.${value}`) }));
}

/** What the drawer should hold, or null while a blind count withholds it. */
export function useDrawer(shift: Shift): Money | null {
  const records = useShiftRecords(shift.id);
  const totals = useMemo(() => shiftTotals(shift, records), [shift, records]);
  return totalsFor(useUser(), { blindCount: useBranch()?.blindCount ?? true }, totals).expectedCash;
}

/** Asks only when the entry would take more than the drawer holds. */
export async function confirmOverdraft(entry: Pick<CashOperation, 'kind' | 'method' | 'amount'>, drawer: Money | null) {
  if (!overdraws(entry, drawer)) return true;
  return confirm({
    title: i18n.t('common.overdraftTitle'),
    message: i18n.t('common.overdraft', { amount: entry.amount, drawer }),
    confirmLabel: i18n.t('common.saveAnyway'),
  });
}
