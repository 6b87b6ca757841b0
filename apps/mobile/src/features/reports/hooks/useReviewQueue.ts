import { MAX_APPROVALS, reviewApi } from '@crm/core/reports';
import type { ShiftFilter } from '@crm/core/shifts';
import { create } from 'zustand';
import { api } from '@/services/api';
import { useApi } from '@/services/queries';
import { useUser } from '@/services/session';
import type { ReportView } from '../types';

export const INBOX_POLL_MS = 30_000;

/** Outside the inbox's screen, so that moving from report to report stays within its filters. */
export const useInboxFilter = create<{ filter: ShiftFilter }>(() => ({ filter: {} }));

/** The report after this one in the inbox, so that one passed over does not come straight back. */
export async function nextToReview({ shift, flags }: ReportView): Promise<string | undefined> {
  const { filter } = useInboxFilter.getState();
  const { items } = await api(reviewApi.inbox, { query: { ...filter, limit: MAX_APPROVALS } });
  const place = (row: { flags: unknown[]; openedAt: string }) => `${Math.sign(row.flags.length)}${row.openedAt}`;
  return (items.find((row) => place(row) <= place({ ...shift, flags })) ?? items[0])?.id;
}

/** How many reports wait for an admin, in all branches. */
export function useWaitingCount(): number {
  const isAdmin = useUser().role === 'admin';
  return (
    useApi(reviewApi.inbox, { query: { limit: 1 } }, { enabled: isAdmin, pollMs: INBOX_POLL_MS }).data?.waiting ?? 0
  );
}
