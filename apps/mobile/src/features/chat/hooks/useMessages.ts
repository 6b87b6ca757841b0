import { chatApi, type ChatMessage } from '@crm/core/chat';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAction } from '@/hooks';
import { api } from '@/services/api';
import { queryClient } from '@/services/queries';

const POLL_MS = 1500;
const PAGE = 50;

interface Thread {
  /** Oldest first, with no gaps. */
  messages: ChatMessage[];
  olderCursor: string | null;
}

export const threadKey = (roomId: string) => ['thread', roomId];
const threadOf = (roomId: string) => queryClient.getQueryData<Thread>(threadKey(roomId));

async function pageBefore(id: string, cursor?: string): Promise<Thread> {
  const { items, nextCursor } = await api(chatApi.messages, { params: { id }, query: { limit: PAGE, cursor } });
  return { messages: items.reverse(), olderCursor: nextCursor };
}

/** A poll asks only for what is new, however far back the user has scrolled. */
async function catchUp(id: string): Promise<Thread> {
  const before = threadOf(id);
  if (!before) return pageBefore(id);
  const after = before.messages.at(-1)?.seq ?? 0;
  const { items } = await api(chatApi.messages, { params: { id }, query: { after } });
  // An older page may have come in meanwhile.
  const { messages, olderCursor } = threadOf(id) ?? before;
  return { messages: [...messages.filter(({ seq }) => seq <= after), ...items], olderCursor };
}

async function loadOlder(id: string): Promise<void> {
  const cursor = threadOf(id)?.olderCursor;
  if (!cursor) return;
  const { messages, olderCursor } = await pageBefore(id, cursor);
  queryClient.setQueryData<Thread>(threadKey(id), (thread) =>
    thread?.olderCursor === cursor ? { messages: [...messages, ...thread.messages], olderCursor } : thread,
  );
}

/** A room's messages, kept current and marked as read while the room is on screen. */
export function useMessages(roomId: string) {
  const isFocused = useIsFocused();
  const { data, error, refetch } = useQuery({
    queryKey: threadKey(roomId),
    queryFn: () => catchUp(roomId),
    enabled: isFocused,
    refetchInterval: POLL_MS,
  });
  const older = useAction(() => loadOlder(roomId), { refresh: false });

  const seq = data?.messages.at(-1)?.seq;
  useEffect(() => {
    // A mark that is lost is sent again with the next message or visit.
    if (seq && isFocused) api(chatApi.markRead, { params: { id: roomId }, body: { seq } }).catch(() => undefined);
  }, [roomId, seq, isFocused]);

  return { messages: data?.messages, error: error ?? older.error, refetch, loadOlder: older.run };
}
