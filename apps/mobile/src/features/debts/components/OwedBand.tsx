import type { Debt } from '@crm/core/debts';
import { sum } from '@crm/core/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useFormat } from '@/hooks';

const owedOn = (debts: Debt[]) => sum(debts.map((debt) => debt.remaining));

export function OwedBand({ open, overdue }: { open: Debt[]; overdue: Debt[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-tint-red p-3">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-danger">
        <Icon name="cash-outline" ink="white" />
      </View>
      <View className="flex-1">
        <Text variant="label" ink="red">
          {t('debts.totalOwed')}
        </Text>
        <Text variant="heading" ink="red">
          {format.money(owedOn(open))}
        </Text>
        {overdue.length > 0 && (
          <Text variant="caption" ink="red">
            {t('debts.overdueTotal', { sum: owedOn(overdue) })}
          </Text>
        )}
      </View>
    </View>
  );
}
