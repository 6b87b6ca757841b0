import type { PostingStatus } from '@crm/core/fleet';
import type { texts } from '@/locales';
import type { Tone } from '@/theme';

type Label = keyof typeof texts.fleet;
export interface Look {
  label: Label;
  tone: Tone;
}

/** Keyed by the park's own words. One that is missing here is shown as it came. */
export const DRIVER_STATUSES: Partial<Record<string, Look>> = {
  offline: { label: 'offline', tone: 'grey' },
  free: { label: 'free', tone: 'green' },
  busy: { label: 'busy', tone: 'orange' },
  in_order_free: { label: 'onRide', tone: 'blue' },
  in_order_busy: { label: 'onRide', tone: 'blue' },
  not_working: { label: 'notWorking', tone: 'grey' },
  fired: { label: 'fired', tone: 'red' },
};

export const ORDER_STATUSES: Partial<Record<string, Look>> = {
  complete: { label: 'orderComplete', tone: 'green' },
  cancelled: { label: 'orderCancelled', tone: 'grey' },
  expired: { label: 'orderCancelled', tone: 'grey' },
  failed: { label: 'failed', tone: 'red' },
  driving: { label: 'onRide', tone: 'blue' },
  waiting: { label: 'onRide', tone: 'blue' },
  calling: { label: 'onRide', tone: 'blue' },
  transporting: { label: 'onRide', tone: 'blue' },
};

export const POSTING_STATUSES: Record<PostingStatus, Look> = {
  pending: { label: 'pending', tone: 'orange' },
  done: { label: 'done', tone: 'green' },
  failed: { label: 'failed', tone: 'red' },
  dropped: { label: 'dropped', tone: 'grey' },
};
