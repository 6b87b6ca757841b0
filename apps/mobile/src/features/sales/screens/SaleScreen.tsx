import { add, ZERO } from '@crm/core/money';
import { returnedSoFar, salesApi, type Sale, type SaleReturn } from '@crm/core/sales';
import { isLive } from '@crm/core/shifts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { RecordPills, useCanVoid, VoidSheet } from '@/components/records';
import {
  Button,
  Card,
  ErrorNotice,
  Figure,
  Hero,
  IconButton,
  LoadFailure,
  Notice,
  Row,
  RowGroup,
  Skeleton,
} from '@/components/ui';
import { useAction, useFormat } from '@/hooks';
import { printHtml, sharePdf } from '@/services/documents';
import { useApi } from '@/services/queries';
import { useBranches, useSale, useWorkingShift } from '@/services/till';
import { RefundFigures, ReturnSheet } from '../components/ReturnSheet';
import { METHOD_LOOKS } from '../constants/methods';
import { receiptPage } from '../receipt';

function ReturnCard({ saleReturn }: { saleReturn: SaleReturn }) {
  const { t } = useTranslation();
  const format = useFormat();
  const canVoid = useCanVoid()(saleReturn);
  const [isVoiding, setIsVoiding] = useState(false);
  return (
    <Card
      title={t('sales.returnAt', { time: format.dateTime(saleReturn.createdAt) })}
      action={<RecordPills record={saleReturn} />}
      className="gap-1"
    >
      {saleReturn.lines.map(({ name, qty, unit, total }, index) => (
        <Figure key={index} label={`${name} × ${format.quantity(qty, unit)}`} value={format.money(total)} />
      ))}
      {isLive(saleReturn) && <RefundFigures saleReturn={saleReturn} />}
      {canVoid && (
        <Button kind="softDanger" label={t('sales.voidReturn')} onPress={() => setIsVoiding(true)} className="mt-2" />
      )}
      {isVoiding && (
        <VoidSheet
          kind="returns"
          id={saleReturn.id}
          message={t('sales.voidReturnEffect')}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Card>
  );
}

function Receipt({ sale, returns }: { sale: Sale; returns: SaleReturn[] }) {
  const { t } = useTranslation();
  const branch = useBranches().find(({ id }) => id === sale.branchId);
  const format = useFormat(branch?.timezone);
  const [open, setOpen] = useState<'void' | 'return'>();
  const close = () => setOpen(undefined);
  const canVoid = useCanVoid()(sale) && !returns.some(isLive);
  const canReturn =
    useWorkingShift()?.branchId === sale.branchId &&
    isLive(sale) &&
    returnedSoFar(sale, returns).some(({ sold, qty }) => qty < sold.qty);
  const output = useAction(
    (send: (html: string) => Promise<void>) => send(receiptPage(sale, branch?.name ?? '', format)),
    { refresh: false },
  );

  const actions = (
    <>
      <IconButton icon="share-outline" ink="white" label={t('sales.share')} onPress={() => output.run(sharePdf)} />
      <IconButton icon="print-outline" ink="white" label={t('sales.print')} onPress={() => output.run(printHtml)} />
    </>
  );
  const footer = (canVoid || canReturn) && (
    <View className="flex-row gap-2">
      {canVoid && (
        <Button kind="softDanger" label={t('common.void')} onPress={() => setOpen('void')} className="flex-1" />
      )}
      {canReturn && <Button label={t('sales.return')} onPress={() => setOpen('return')} className="flex-1" />}
    </View>
  );

  return (
    <Screen title={t('sales.number', { number: sale.number })} actions={actions} footer={footer}>
      <ErrorNotice error={output.error} />
      <Hero
        label={format.dateTime(sale.createdAt)}
        value={format.money(sale.total)}
        icon={METHOD_LOOKS[sale.method].icon}
      />
      {sale.voided && (
        <Notice
          tone="red"
          title={t('common.voided')}
          text={`${sale.voided.reason} · ${format.dateTime(sale.voided.at)}`}
        />
      )}
      <RowGroup>
        {sale.lines.map(({ name, qty, unit, price, listPrice, total }, index) => (
          <Row
            key={index}
            title={name}
            caption={`${format.quantity(qty, unit)} × ${format.money(price)}${price === listPrice ? '' : ` · ${t('sales.listPrice', { listPrice })}`}`}
            value={format.money(total)}
          />
        ))}
      </RowGroup>
      <Card title={t('sales.payment')} action={<RecordPills record={sale} />} className="gap-1">
        {sale.payments.map(({ method, amount }) => (
          <Figure
            key={method}
            label={t(`common.${method}`)}
            value={format.money(method === 'cash' ? add(amount, sale.rounding) : amount)}
            onPress={method === 'debt' ? () => router.push(`/debts/${sale.debtId}`) : undefined}
          />
        ))}
        {sale.rounding !== ZERO && <Figure label={t('sales.rounding')} value={format.signedMoney(sale.rounding)} />}
      </Card>
      {returns.map((saleReturn) => (
        <ReturnCard key={saleReturn.id} saleReturn={saleReturn} />
      ))}
      {open === 'void' && <VoidSheet kind="sales" id={sale.id} message={t('sales.voidEffect')} onClose={close} />}
      {open === 'return' && <ReturnSheet sale={sale} returns={returns} onClose={close} />}
    </Screen>
  );
}

/** What the till holds comes first, since it knows of queued voids and returns. The server adds other shifts' returns. */
export function SaleScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const held = useSale(id);
  const fetched = useApi(salesApi.read, { params: { id } });
  const sale = held.sale ?? fetched.data;
  const returns = new Map([...(fetched.data?.returns ?? []), ...held.returns].map((one) => [one.id, one]));

  if (sale) return <Receipt sale={sale} returns={[...returns.values()]} />;
  return (
    <Screen title={t('sales.receipt')}>
      {fetched.error ? <LoadFailure error={fetched.error} onRetry={fetched.refetch} /> : <Skeleton rows={4} />}
    </Screen>
  );
}
