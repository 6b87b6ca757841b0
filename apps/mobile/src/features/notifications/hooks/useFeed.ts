import { notificationsApi } from '@crm/core/notifications';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { api } from '@/services/api';
import { queryClient } from '@/services/queries';
import { useUser } from '@/services/session';

const POLL_MS = 10_000;
const LATEST = { query: { limit: 20 } };
const FEED_KEY = [notificationsApi.list.path];

/** The head of the feed. One caller polls it, and the others share what it brings. */
export function useLatestNews({ polls = false } = {}) {
  return useQuery({
    queryKey: [...FEED_KEY, 'latest', useUser().id],
    queryFn: () => api(notificationsApi.list, LATEST),
    refetchInterval: polls && POLL_MS,
    refetchIntervalInBackground: true,
  }).data;
}

export async function markRead(which: { ids?: string[]; refId?: string }): Promise<void> {
  await api(notificationsApi.markRead, { body: which });
  await queryClient.invalidateQueries({ queryKey: FEED_KEY });
}

/** For when the user has moved on. If it fails, the news just stays unread. */
export const markReadInPassing = (which: Parameters<typeof markRead>[0]): void =>
  void markRead(which).catch(() => undefined);

/** Looking at a record reads the news about it. */
export function useReadOnSight(refId: string): void {
  const isFocused = useIsFocused();
  const unread = useLatestNews()?.unread ?? 0;
  useEffect(() => {
    if (isFocused && unread > 0) markReadInPassing({ refId });
  }, [isFocused, unread, refId]);
}
