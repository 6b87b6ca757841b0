import type { Debt } from '@crm/core/debts';
import { isLive } from '@crm/core/shifts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RecordPills } from '@/components/records';
import { Avatar, Pill, Row } from '@/components/ui';
import { useFormat } from '@/hooks';

export function DebtPills({ debt }: { debt: Debt }) {
  const { t } = useTranslation();
  const isOpen = debt.status === 'open';
  return (
    <>
      {debt.overdue && <Pill tone="red" label={t('debts.overdue')} />}
      {isOpen && debt.priority === 'high' && <Pill tone="purple" label={t('debts.highPriority')} />}
      {isOpen && debt.priority === 'low' && <Pill label={t('debts.lowPriority')} />}
      {!isOpen && isLive(debt) && <Pill tone="green" label={t('debts.repaid')} />}
      <RecordPills record={debt} />
    </>
  );
}

export function DebtRow({ debt }: { debt: Debt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOpen = debt.status === 'open';
  return (
    <Row
      leading={<Avatar name={debt.debtorName} />}
      title={debt.debtorName}
      caption={t('debts.due', { day: format.day(debt.dueDate) })}
      pills={<DebtPills debt={debt} />}
      value={format.money(isOpen ? debt.remaining : debt.amount)}
      valueInk={debt.overdue ? 'red' : isOpen ? 'plain' : 'grey'}
      struck={!isLive(debt)}
      onPress={() => router.push(`/debts/${debt.id}`)}
    />
  );
}
