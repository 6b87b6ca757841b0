import { chatApi, type ChatMessage } from '@crm/core/chat';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { ListCell, Screen } from '@/components/layout';
import { Blank, ErrorNotice, LoadFailure, Skeleton } from '@/components/ui';
import { useApi } from '@/services/queries';
import { useUser } from '@/services/session';
import { MessageBubble, UnsentBubble } from '../components/Bubbles';
import { Composer } from '../components/Composer';
import { useMessages } from '../hooks/useMessages';
import { useUnsent, type Unsent } from '../hooks/useUnsent';

const FROM_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};
const PADDING = { paddingVertical: 8 };

type Line = ChatMessage | Unsent;

export function RoomScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const room = useApi(chatApi.room, { params: { id } }).data;
  const { messages, error, refetch, loadOlder } = useMessages(id);
  const { unsent, send } = useUnsent(id);
  const [draft, setDraft] = useState('');
  const input = useRef<TextInput>(null);
  const list = useRef<FlashListRef<Line>>(null);

  // A message whose reply was lost shows up among the room's, and is then no longer unsent.
  const lines = [...(messages ?? []), ...unsent.filter((one) => !messages?.some((sent) => sent.id === one.id))];

  function placeholder() {
    if (!messages) return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton rows={4} />;
    const action = { label: t('chat.writeFirst'), onPress: () => input.current?.focus() };
    return <Blank icon="chatbubbles-outline" hint={t('chat.noMessages')} action={action} />;
  }

  const footer = (
    <>
      {messages && <ErrorNotice error={error} />}
      <Composer
        draft={draft}
        onDraft={setDraft}
        inputRef={input}
        onSend={(content) => {
          send(content);
          list.current?.scrollToEnd({ animated: false });
        }}
      />
    </>
  );

  return (
    <Screen title={room?.name ?? t('chat.title')} scroll={false} dirty={draft.trim() !== ''} footer={footer}>
      {lines.length === 0 ? (
        <View className="p-4">{placeholder()}</View>
      ) : (
        <FlashList
          CellRendererComponent={ListCell}
          ref={list}
          data={lines}
          keyExtractor={(line) => line.id}
          getItemType={(line) => (line.text ? 'text' : 'photo')}
          renderItem={({ item }) =>
            'seq' in item ? (
              <MessageBubble message={item} isOwn={item.senderId === user.id} withName={room?.kind !== 'direct'} />
            ) : (
              <UnsentBubble message={item} />
            )
          }
          maintainVisibleContentPosition={FROM_BOTTOM}
          onStartReached={loadOlder}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={PADDING}
        />
      )}
    </Screen>
  );
}
