import type { Debt } from '@crm/core/debts';
import { isLive } from '@crm/core/shifts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Screen } from '@/components/layout';
import { useCanVoid, VoidSheet } from '@/components/records';
import { Avatar, Button, Card, ErrorNotice, Figure, Hero, IconButton, Loaded, Notice, Row } from '@/components/ui';
import { useAction, useFormat } from '@/hooks';
import { DebtPills } from '../components/DebtRow';
import { InShift } from '../components/InShift';
import { PaymentHistory } from '../components/PaymentHistory';
import { PaymentSheet } from '../components/PaymentSheet';
import { useDebtDetail } from '../hooks/useDebtDetail';

function DebtSummary({ debt }: { debt: Debt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const number = debt.phone?.replace(/[^\d+]/g, '');
  const call = useAction(() => Linking.openURL(`tel:${number}`), { refresh: false });

  return (
    <>
      <Row
        leading={<Avatar name={debt.debtorName} />}
        title={debt.debtorName}
        caption={debt.phone ?? undefined}
        pills={<DebtPills debt={debt} />}
        trailing={!!number && <IconButton icon="call-outline" ink="blue" label={t('debts.call')} onPress={call.run} />}
      />
      <ErrorNotice error={call.error} />
      {debt.voided && <Notice tone="grey" text={t('common.voidedBecause', { reason: debt.voided.reason })} />}
      <Hero
        label={t('debts.remaining')}
        value={format.money(debt.remaining)}
        icon="cash-outline"
        fill={debt.overdue ? 'red' : 'blue'}
        figures={[
          { label: t('common.amount'), value: format.money(debt.amount) },
          { label: t('debts.paid'), value: format.money(debt.paid) },
        ]}
      />
      <Card className="gap-1">
        <Figure label={t('debts.dueDate')} value={format.day(debt.dueDate)} ink={debt.overdue ? 'red' : 'plain'} />
        <Figure label={t('debts.priority')} value={t(`debts.${debt.priority}`)} />
        <Figure label={t(debt.cashLent ? 'debts.cashLent' : 'debts.issued')} value={format.dateTime(debt.createdAt)} />
        {!!debt.saleId && (
          <Figure label={t('debts.openSale')} value="" onPress={() => router.push(`/sales/${debt.saleId}`)} />
        )}
      </Card>
    </>
  );
}

export function DebtScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const detail = useDebtDetail(useLocalSearchParams<{ id: string }>().id);
  const canVoid = useCanVoid();
  const [sheet, setSheet] = useState<'payment' | 'void'>();
  const close = () => setSheet(undefined);
  const isPayable = detail.isHeld && detail.data?.status === 'open';

  return (
    <Screen
      title={t('debts.debt')}
      footer={isPayable && <Button label={t('debts.acceptPayment')} onPress={() => setSheet('payment')} />}
    >
      <Loaded query={detail}>
        {(debt) => (
          <>
            <DebtSummary debt={debt} />
            <PaymentHistory payments={debt.payments} />
            {canVoid(debt) && !debt.saleId && !debt.payments.some(isLive) && (
              <Button kind="softDanger" label={t('debts.voidDebt')} onPress={() => setSheet('void')} />
            )}
            {sheet === 'payment' && (
              <InShift title={t('debts.acceptPayment')} onClose={close}>
                {() => <PaymentSheet debt={debt} onClose={close} />}
              </InShift>
            )}
            {sheet === 'void' && (
              <VoidSheet
                kind="debts"
                id={debt.id}
                message={`${debt.debtorName}, ${format.money(debt.amount)}`}
                onClose={close}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
