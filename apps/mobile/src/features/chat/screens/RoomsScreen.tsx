import { chatApi, type ChatRoom } from '@crm/core/chat';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { List, Screen } from '@/components/layout';
import { Avatar, CountBadge, IconTile, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { usePages } from '@/services/queries';

const POLL_MS = 2500;

function RoomRow({ room: { id, kind, name, unread, lastMessage: last } }: { room: ChatRoom }) {
  const { t } = useTranslation();
  const format = useFormat();
  const author = last && kind === 'branch' ? `${last.senderName}: ` : '';
  return (
    <Row
      leading={kind === 'branch' ? <IconTile name="storefront-outline" round /> : <Avatar name={name} />}
      title={name}
      caption={last ? author + (last.text ?? t('chat.photo')) : t('chat.noMessages')}
      trailing={
        last && (
          <View className="items-end gap-1">
            <Text variant="tiny" ink="grey">
              {format.dateTime(last.sentAt)}
            </Text>
            <CountBadge count={unread} />
          </View>
        )
      }
      onPress={() => router.push(`/chat/${id}`)}
    />
  );
}

export function RoomsScreen() {
  const { t } = useTranslation();
  const rooms = usePages(chatApi.rooms, { query: {} }, { pollMs: POLL_MS });
  return (
    <Screen title={t('chat.title')} scroll={false}>
      <List
        rows={rooms}
        keyOf={({ id }) => id}
        row={(room) => <RoomRow room={room} />}
        blank={{ icon: 'chatbubbles-outline', hint: t('chat.noRooms') }}
        add={{ label: t('chat.newThread'), onPress: () => router.push('/chat/new') }}
      />
    </Screen>
  );
}
