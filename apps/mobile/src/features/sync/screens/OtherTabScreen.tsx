import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Blank } from '@/components/ui';
import { reclaimTab } from '@/services/tab';

export function OtherTabScreen() {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-page">
      <Blank icon="copy-outline" hint={t('sync.otherTab')} action={{ label: t('sync.useHere'), onPress: reclaimTab }} />
    </View>
  );
}
