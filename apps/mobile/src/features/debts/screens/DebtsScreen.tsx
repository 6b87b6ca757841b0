import type { Debt } from '@crm/core/debts';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '@/components/form';
import { List, Screen } from '@/components/layout';
import { ChipChoice } from '@/components/ui';
import { till, useDebts, useTillReady } from '@/services/till';
import { DebtRow } from '../components/DebtRow';
import { InShift } from '../components/InShift';
import { NewDebtSheet } from '../components/NewDebtSheet';
import { OwedBand } from '../components/OwedBand';
import { useDebtorSearch } from '../hooks/useDebtorSearch';

const FILTERS = ['open', 'overdue', 'closed'] as const;
const nameOf = (debt: Debt) => debt.debtorName;

export function DebtsScreen() {
  const { t } = useTranslation();
  const debts = useDebts();
  const isReady = useTillReady();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);

  const lists = useMemo(
    () => ({
      open: debts.filter((debt) => debt.status === 'open'),
      overdue: debts.filter((debt) => debt.overdue),
      closed: debts.filter((debt) => debt.status === 'closed').reverse(),
    }),
    [debts],
  );
  const shown = useDebtorSearch(lists[filter], nameOf, query);
  const filters = FILTERS.map((value) => ({ value, label: t(`debts.${value}`), count: lists[value].length }));
  const stopAdding = () => setIsAdding(false);

  return (
    <Screen scroll={false}>
      <List
        rows={{ items: isReady ? shown : undefined, reload: () => till.refresh() }}
        keyOf={(debt) => debt.id}
        row={(debt) => <DebtRow debt={debt} />}
        blank={{ icon: 'people-outline', hint: query ? t('common.nothingFound') : t(`debts.none_${filter}`) }}
        add={{ label: t('debts.newDebt'), onPress: () => setIsAdding(true) }}
        header={
          debts.length > 0 && (
            <>
              <OwedBand open={lists.open} overdue={lists.overdue} />
              <SearchBox value={query} onChangeText={setQuery} />
              <ChipChoice options={filters} value={filter} onChange={setFilter} />
            </>
          )
        }
      />
      {isAdding && (
        <InShift title={t('debts.newDebt')} onClose={stopAdding}>
          {(shift) => <NewDebtSheet shift={shift} onClose={stopAdding} />}
        </InShift>
      )}
    </Screen>
  );
}
