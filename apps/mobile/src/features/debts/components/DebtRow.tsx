import type { Debt } from '@crm/core/debts';
import { isLive } from '@crm/core/shifts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecordPills } from '@/components/records';
import { Avatar, Pill, Tap, Text } from '@/components/ui';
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
    <Tap
      onPress={() => router.push(`/debts/${debt.id}`)}
      className="flex-row items-center gap-3 rounded-2xl bg-card p-3"
    >
      <Avatar name={debt.debtorName} />
      <View className="flex-1 gap-1">
        {/* A long name pushes the sum to a line of its own instead of being broken to fit beside it. */}
        <View className="flex-row flex-wrap justify-end gap-x-2">
          <Text variant="strong" numberOfLines={2} className="max-w-full grow">
            {debt.debtorName}
          </Text>
          <Text
            variant="title"
            ink={debt.overdue ? 'red' : isOpen ? 'plain' : 'grey'}
            className={isLive(debt) ? '' : 'line-through'}
          >
            {format.money(isOpen ? debt.remaining : debt.amount)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-1">
          <Text variant="caption" className="pr-1">
            {t('debts.due', { day: format.day(debt.dueDate) })}
          </Text>
          <DebtPills debt={debt} />
        </View>
      </View>
    </Tap>
  );
}
