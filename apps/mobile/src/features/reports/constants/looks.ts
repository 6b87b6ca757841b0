import type { FlagCode, ShiftEvent } from '@crm/core/reports';
import type { ShiftStatus } from '@crm/core/shifts';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export interface Look {
  name: IconName;
  tone: Tone;
}

export const STATUS_TONES: Record<ShiftStatus, Tone> = {
  open: 'blue',
  submitted: 'purple',
  approved: 'green',
  rejected: 'red',
};

/** Red is money that may be missing, orange wants a look, and grey is only context. */
export const FLAG_LOOKS: Record<FlagCode, Look> = {
  shortage: { name: 'trending-down', tone: 'red' },
  surplus: { name: 'trending-up', tone: 'orange' },
  not_counted: { name: 'help-circle-outline', tone: 'grey' },
  opening_differs: { name: 'swap-vertical', tone: 'orange' },
  voids: { name: 'close-circle-outline', tone: 'orange' },
  returns: { name: 'return-down-back', tone: 'orange' },
  price_changed: { name: 'pricetag-outline', tone: 'orange' },
  odd_rounding: { name: 'calculator-outline', tone: 'orange' },
  category_changed: { name: 'albums-outline', tone: 'grey' },
  cart_removals: { name: 'trash-outline', tone: 'grey' },
  debts_without_sale: { name: 'book-outline', tone: 'orange' },
  late_records: { name: 'time-outline', tone: 'orange' },
  failed_records: { name: 'cloud-offline-outline', tone: 'red' },
  wrong_clock: { name: 'alarm-outline', tone: 'grey' },
  self_reviewed: { name: 'person-outline', tone: 'grey' },
};

export const EVENT_LOOKS: Record<ShiftEvent['type'] | 'opened', Look> = {
  opened: { name: 'storefront-outline', tone: 'blue' },
  counted: { name: 'calculator-outline', tone: 'grey' },
  submitted: { name: 'paper-plane-outline', tone: 'purple' },
  approved: { name: 'checkmark', tone: 'green' },
  rejected: { name: 'arrow-undo-outline', tone: 'red' },
};
