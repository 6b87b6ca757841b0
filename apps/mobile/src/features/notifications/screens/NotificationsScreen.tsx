import { notificationsApi, type Notification } from '@crm/core/notifications';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { List, Screen } from '@/components/layout';
import { Button, ErrorNotice, IconTile, Pill, Tap, Text } from '@/components/ui';
import { useAction, useFormat } from '@/hooks';
import { usePages } from '@/services/queries';
import { markRead, markReadInPassing } from '../hooks/useFeed';
import { NEWS_LOOKS, newsHref, newsText } from '../news';

function NewsRow({ news }: { news: Notification }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone } = NEWS_LOOKS[news.type];
  function open() {
    if (!news.read) markReadInPassing({ ids: [news.id] });
    router.push(newsHref(news));
  }

  return (
    <Tap onPress={open} className="flex-row items-center gap-3 rounded-2xl bg-card p-3">
      <IconTile name={icon} tone={news.read ? 'grey' : tone} round />
      <View className="flex-1 gap-0.5">
        <Text variant={news.read ? 'body' : 'strong'} numberOfLines={4}>
          {newsText(news)}
        </Text>
        <View className="min-h-6 flex-row items-center justify-between gap-2">
          <Text variant="caption">{format.dateTime(news.createdAt)}</Text>
          {!news.read && <Pill tone="blue" label={t('notifications.new')} />}
        </View>
      </View>
    </Tap>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const feed = usePages(notificationsApi.list, { query: {} });
  const unread = feed.firstPage?.unread ?? 0;
  const readAll = useAction(() => markRead({}), { refresh: false });
  const header = unread > 0 && (
    <>
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="label" ink="grey" className="px-1">
          {t('notifications.unread', { number: unread })}
        </Text>
        <Button
          kind="link"
          icon="checkmark-done"
          label={t('notifications.markAll')}
          busy={readAll.isBusy}
          onPress={readAll.run}
        />
      </View>
      <ErrorNotice error={readAll.error} />
    </>
  );

  return (
    <Screen title={t('notifications.title')} scroll={false}>
      <List
        rows={feed}
        keyOf={({ id }) => id}
        row={(news) => <NewsRow news={news} />}
        header={header}
        blank={{ icon: 'notifications-outline', hint: t('notifications.empty') }}
      />
    </Screen>
  );
}
