import { RECEIPT_STATE } from '@crm/core/payme';

export const CREDIT_TONES = { none: 'grey', credited: 'green', failed: 'red', cancelled: 'grey' } as const;

export const STATE_LABELS: Partial<Record<number, 'awaiting' | 'paid' | 'notPaid' | 'refunded'>> = {
  [RECEIPT_STATE.created]: 'awaiting',
  [RECEIPT_STATE.paid]: 'paid',
  [RECEIPT_STATE.cancelled]: 'notPaid',
  [RECEIPT_STATE.refunded]: 'refunded',
};
