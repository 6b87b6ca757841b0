import { paymeApi, type CreditStatus } from '@crm/core/payme';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/layout';
import { ChipChoice, Row } from '@/components/ui';
import { useFormat } from '@/hooks';
import { usePages } from '@/services/queries';
import { ReceiptPills } from './ReceiptPills';

const FILTERS = ['failed', 'credited', 'cancelled'] as const;
const POLL_MS = 5000;

export function Receipts() {
  const { t } = useTranslation();
  const format = useFormat();
  const [creditStatus, setCreditStatus] = useState<CreditStatus>();
  const options = [
    { value: undefined, label: t('common.all') },
    ...FILTERS.map((value) => ({ value, label: t(`payme.${value}`) })),
  ];
  return (
    <List
      rows={usePages(paymeApi.receipts, { query: { creditStatus } }, { pollMs: POLL_MS })}
      header={<ChipChoice options={options} value={creditStatus} onChange={setCreditStatus} />}
      keyOf={({ id }) => id}
      row={(receipt) => (
        <Row
          title={receipt.driverName ?? receipt.account}
          caption={`${format.dateTime(receipt.createTime)} · ${receipt.registerName}`}
          pills={<ReceiptPills receipt={receipt} />}
          value={format.money(receipt.amount)}
          onPress={() => router.push(`/payme/${encodeURIComponent(receipt.id)}`)}
        />
      )}
      blank={{ icon: 'receipt-outline', hint: t(creditStatus ? 'payme.noSuchReceipts' : 'payme.noReceipts') }}
    />
  );
}
