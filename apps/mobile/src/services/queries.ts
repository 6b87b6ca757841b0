import type { Endpoint, InputOf, Page, ReplyOf } from '@crm/core/contract';
import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { api } from './api';
import { useSession } from './session';

/** Server reads that the till does not keep itself. It is emptied whenever the user changes. */
export const queryClient = new QueryClient({
  // A request is always tried, so that being offline shows as an error and not as endless loading.
  defaultOptions: { queries: { networkMode: 'always', retry: false, refetchOnReconnect: true } },
});

/** Reloads what is on screen and marks the rest stale. */
export const refreshQueries = (): Promise<void> => queryClient.invalidateQueries();

export interface QueryOptions {
  enabled?: boolean;
  pollMs?: number;
  timeoutMs?: number;
}

/** A screen that is covered or in another tab rests, and refreshes when it comes back. */
function useLiveOptions({ enabled = true, pollMs }: QueryOptions) {
  return { enabled: useIsFocused() && enabled, refetchInterval: pollMs };
}

export function useApi<E extends Endpoint>(endpoint: E, input: InputOf<E>, options: QueryOptions = {}) {
  return useQuery({
    queryKey: [endpoint.path, input],
    queryFn: () => api(endpoint, input, { timeoutMs: options.timeoutMs }),
    ...useLiveOptions(options),
  });
}

type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;

/** What `List` needs to show rows that may still be loading. */
export interface Rows<Item> {
  items: readonly Item[] | undefined;
  error?: unknown;
  reload?: () => Promise<unknown>;
  loadMore?: () => void;
}

export function usePages<E extends Endpoint>(endpoint: E, input: InputOf<E>, options: QueryOptions = {}) {
  const { query } = input as { query?: object };
  const pages = useInfiniteQuery({
    queryKey: [endpoint.path, input, 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      api(endpoint, { ...input, query: { limit: 50, ...query, cursor } }) as Promise<ReplyOf<E> & Page<ItemOf<E>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...useLiveOptions(options),
  });
  const items = useMemo(() => pages.data?.pages.flatMap((page): ItemOf<E>[] => page.items), [pages.data]);
  const loadMore = () => void (pages.hasNextPage && !pages.isFetchingNextPage && pages.fetchNextPage());
  return { items, firstPage: pages.data?.pages[0], error: pages.error, reload: pages.refetch, loadMore };
}

useSession.subscribe((session, before) => {
  if (session.user?.id !== before.user?.id || session.stage === 'signedOut') queryClient.clear();
});
