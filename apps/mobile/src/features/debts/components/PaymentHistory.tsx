import type { DebtPayment } from '@crm/core/debts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordPills, useCanVoid, VoidSheet } from '@/components/records';
import { IconButton, Row, RowGroup, Text } from '@/components/ui';
import { useFormat } from '@/hooks';

export function PaymentHistory({ payments }: { payments: DebtPayment[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const canVoid = useCanVoid();
  const [voiding, setVoiding] = useState<DebtPayment>();

  return (
    <>
      <RowGroup title={t('debts.history')}>
        {payments.length === 0 && (
          <Text ink="grey" className="p-4">
            {t('debts.noPayments')}
          </Text>
        )}
        {[...payments].reverse().map((payment) => (
          <Row
            key={payment.id}
            title={payment.method === 'return' ? t('debts.goodsReturned') : t(`common.${payment.method}`)}
            caption={[format.dateTime(payment.createdAt), payment.voided?.reason].filter(Boolean).join(' · ')}
            pills={<RecordPills record={payment} />}
            value={format.money(payment.amount)}
            valueInk="green"
            struck={!!payment.voided}
            trailing={
              payment.method !== 'return' &&
              canVoid(payment) && (
                <IconButton icon="ban-outline" label={t('debts.voidPayment')} onPress={() => setVoiding(payment)} />
              )
            }
          />
        ))}
      </RowGroup>
      {voiding && (
        <VoidSheet
          kind="debtPayments"
          id={voiding.id}
          message={`${voiding.debtorName}, ${format.money(voiding.amount)}`}
          onClose={() => setVoiding(undefined)}
        />
      )}
    </>
  );
}
