import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useLatestNews } from '../hooks/useFeed';

export function Bell() {
  const { t } = useTranslation();
  const unread = useLatestNews()?.unread ?? 0;
  const label = unread > 0 ? t('notifications.bell', { number: unread }) : t('notifications.title');
  return (
    <IconButton
      icon="notifications-outline"
      ink="white"
      label={label}
      count={unread}
      onPress={() => router.push('/notifications')}
    />
  );
}
