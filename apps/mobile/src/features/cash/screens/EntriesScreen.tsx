import type { CashOperation } from '@crm/core/cash';
import type { Money } from '@crm/core/money';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack, List, Screen } from '@/components/layout';
import { IconTile, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { till, useShiftRecords, useTillSetup } from '@/services/till';
import { EntryRow, signedAmount } from '../components/EntryRow';
import { EntrySheet } from '../components/EntrySheet';
import { iconOf, toneOf } from '../constants/looks';
import { useEntryGroups } from '../hooks/useEntryGroups';

function GroupHeading({ entry, subtotal }: { entry: CashOperation; subtotal: Money }) {
  const { t } = useTranslation();
  const format = useFormat();
  const category = useTillSetup()?.categories.find(({ id }) => id === entry.categoryId);
  return (
    <View role="heading" className="flex-row items-center gap-3 pr-3 pt-2">
      <IconTile name={iconOf(category?.icon)} tone={toneOf(entry)} round />
      <View className="flex-1">
        <Text variant="title" numberOfLines={2}>
          {entry.categoryName}
        </Text>
        <Text variant="caption">{t(entry.isTransfer ? 'cash.transfer' : `cash.${entry.kind}`)}</Text>
      </View>
      <Text variant="title">{format.signedMoney(signedAmount({ ...entry, amount: subtotal }))}</Text>
    </View>
  );
}

export function EntriesScreen() {
  const { t } = useTranslation();
  const entries = useShiftRecords(useLocalSearchParams<{ shiftId?: string }>().shiftId).cashOperations;
  const [openId, setOpenId] = useState<string>();
  const open = entries.find(({ id }) => id === openId);

  return (
    <Screen title={t('cash.shiftEntries')} scroll={false}>
      <List
        rows={{ items: useEntryGroups(entries), reload: () => till.refresh() }}
        keyOf={({ key }) => key}
        getItemType={({ subtotal }) => (subtotal ? 'heading' : 'entry')}
        row={({ entry, subtotal }) =>
          subtotal ? (
            <GroupHeading entry={entry} subtotal={subtotal} />
          ) : (
            <EntryRow entry={entry} onPress={() => setOpenId(entry.id)} />
          )
        }
        blank={{
          icon: 'wallet-outline',
          hint: t('cash.noEntries'),
          action: { label: t('common.add'), onPress: goBack },
        }}
      />
      {open && <EntrySheet entry={open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
