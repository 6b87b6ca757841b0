import type { PaymeReceipt } from './contract.ts';

/** The Merchant API's transaction states. */
export const RECEIPT_STATE = { created: 1, paid: 2, cancelled: -1, refunded: -2 } as const;

export type ReceiptAction = 'assign' | 'retry' | 'cancel';

export function receiptAllows(receipt: PaymeReceipt): Record<ReceiptAction, boolean> {
  const { state, creditStatus, creditPending, isTest } = receipt;
  const isCreditable = state === RECEIPT_STATE.paid && !isTest && !creditPending;
  return {
    assign: isCreditable && creditStatus !== 'credited',
    retry: isCreditable && creditStatus === 'failed',
    cancel: !creditPending && creditStatus === 'credited',
  };
}
