import type { DebtorBalance, debtTermsForm } from '@crm/core/debts';
import { isPositive } from '@crm/core/money';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { TextField } from '@/components/form';
import { Avatar, IconButton, Pill, Row, type RowProps } from '@/components/ui';
import { useDebtorBalances } from '@/services/till';
import { useDebtorSearch } from '../hooks/useDebtorSearch';

export type TermsValues = z.input<typeof debtTermsForm>;
export type TermsControl = Control<TermsValues, unknown, unknown>;

const SUGGESTED = { recent: 2, matching: 4 };
const nameOf = (debtor: DebtorBalance) => debtor.name;

function DebtorRow({ debtor, ...row }: { debtor: DebtorBalance } & Pick<RowProps, 'onPress' | 'trailing'>) {
  const { t } = useTranslation();
  const owes = isPositive(debtor.owed) ? t('debts.owes', { sum: debtor.owed }) : t('debts.owesNothing');
  return (
    <View className="rounded-2xl border border-border">
      <Row
        leading={<Avatar name={debtor.name} />}
        title={debtor.name}
        caption={[owes, debtor.phone].filter(Boolean).join('\n')}
        pills={debtor.overdue && <Pill tone="red" label={t('debts.overdue')} />}
        {...row}
      />
    </View>
  );
}

/** One field both finds a debtor and names a new one, so that nobody is entered twice for want of looking. */
export function DebtorPicker({ control }: { control: TermsControl }) {
  const { t } = useTranslation();
  const debtors = useDebtorBalances();
  const debtorId = useController({ control, name: 'debtorId' }).field;
  const name = useController({ control, name: 'debtorName' }).field;
  const phone = useController({ control, name: 'phone' }).field;
  const found = useDebtorSearch(debtors, nameOf, name.value);
  const chosen = debtors.find(({ id }) => id === debtorId.value);

  function choose(debtor?: DebtorBalance) {
    debtorId.onChange(debtor?.id ?? null);
    name.onChange(debtor?.name ?? '');
    phone.onChange(debtor?.phone ?? '');
  }

  return (
    <>
      {chosen ? (
        <DebtorRow
          debtor={chosen}
          trailing={<IconButton icon="close" label={t('debts.otherDebtor')} onPress={choose} />}
        />
      ) : (
        <View className="gap-2">
          <TextField
            control={control}
            name="debtorName"
            label={t('debts.debtorName')}
            autoCapitalize="words"
            autoComplete="off"
          />
          {found.slice(0, name.value ? SUGGESTED.matching : SUGGESTED.recent).map((debtor) => (
            <DebtorRow key={debtor.id} debtor={debtor} onPress={() => choose(debtor)} />
          ))}
        </View>
      )}
      <TextField control={control} name="phone" label={t('common.phone')} inputMode="tel" autoComplete="off" />
    </>
  );
}
