import type { Money } from '@crm/core/money';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tap, Text } from '@/components/ui';
import { useFormat } from '@/hooks';

export function DrawerStrip({ shiftId, drawer, count }: { shiftId: string; drawer: Money | null; count: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-primary py-1 pl-4 pr-1">
      <View className="flex-1">
        <Text variant="tiny" ink="white">
          {t('cash.inDrawer')}
        </Text>
        <Text variant={drawer === null ? 'label' : 'title'} ink="white" className="tabular-nums">
          {drawer === null ? t('cash.afterCount') : format.money(drawer)}
        </Text>
      </View>
      <Tap
        onPress={() => router.push(`/cash-entries?shiftId=${shiftId}`)}
        className="min-h-11 flex-row items-center gap-1 rounded-xl bg-black/15 pl-3 pr-2"
      >
        <Text variant="label" ink="white">{`${t('cash.entries')} (${count})`}</Text>
        <Icon name="chevron-forward" size={16} ink="white" />
      </Tap>
    </View>
  );
}
