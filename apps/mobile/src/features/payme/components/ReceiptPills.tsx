import { RECEIPT_STATE, type PaymeReceipt } from '@crm/core/payme';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';
import { CREDIT_TONES, STATE_LABELS } from '../constants/labels';

export function ReceiptPills({ receipt: { state, creditStatus, creditPending, isTest } }: { receipt: PaymeReceipt }) {
  const { t } = useTranslation();
  const stateLabel = STATE_LABELS[state];
  return (
    <>
      {stateLabel && <Pill label={t(`payme.${stateLabel}`)} tone={state === RECEIPT_STATE.paid ? 'blue' : 'grey'} />}
      {creditPending && <Pill label={t('common.pending')} tone="orange" />}
      {!creditPending && creditStatus !== 'none' && (
        <Pill label={t(`payme.${creditStatus}`)} tone={CREDIT_TONES[creditStatus]} />
      )}
      {isTest && <Pill label={t('payme.test')} tone="purple" />}
    </>
  );
}
