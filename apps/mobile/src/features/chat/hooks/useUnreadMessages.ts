import { chatApi } from '@crm/core/chat';
import { useApi } from '@/services/queries';

const POLL_MS = 15_000;

export const useUnreadMessages = (): number =>
  useApi(chatApi.rooms, { query: { limit: 1 } }, { pollMs: POLL_MS }).data?.unread ?? 0;
