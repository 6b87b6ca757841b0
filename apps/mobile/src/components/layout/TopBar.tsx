import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../ui';

/** A page opened by its address has nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export function BlueBar({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="bg-bar" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View className="min-h-14 flex-row items-center px-1.5">{children}</View>
    </View>
  );
}

export function TopBar({
  title,
  actions,
  onBack = goBack,
}: {
  title: string;
  actions?: ReactNode;
  onBack?: () => void;
}) {
  const { t } = useTranslation();
  return (
    <BlueBar>
      <IconButton icon="arrow-back" ink="white" label={t('common.back')} onPress={onBack} />
      <Text variant="title" ink="white" role="heading" numberOfLines={1} className="flex-1 px-1 text-center">
        {title}
      </Text>
      <View className="min-w-11 flex-row">{actions}</View>
    </BlueBar>
  );
}
