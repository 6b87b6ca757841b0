import type { Money } from '@crm/core/money';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tap, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useUnsent } from '@/services/till';

export function DrawerStrip({ shiftId, drawer, count }: { shiftId: string; drawer: Money | null; count: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const waiting = useUnsent().filter(
    ({ item }) => item.action === 'cash' && item.shiftId === shiftId && !item.failure,
  ).length;
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-primary py-1 pl-4 pr-1">
      <View className="flex-1">
        <Text variant="tiny" ink="white">
          {t('cash.inDrawer')}
        </Text>
        <Text variant={drawer === null ? 'label' : 'title'} ink="white">
          {drawer === null ? t('cash.afterCount') : format.money(drawer)}
        </Text>
      </View>
      <Tap
        onPress={() => router.push(`/cash-entries?shiftId=${shiftId}`)}
        className="min-h-11 flex-row items-center gap-1 rounded-xl bg-black/15 pl-3 pr-2"
      >
        <View>
          <Text variant="label" ink="white">{`${t('cash.entries')} (${count})`}</Text>
          {waiting > 0 && (
            <Text variant="tiny" ink="white">
              {t('cash.waiting', { waiting })}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={16} ink="white" />
      </Tap>
    </View>
  );
}
