import { ZERO } from '@crm/core/money';
import { cashRefundOf, newReturn, returnedSoFar, type Sale, type SaleReturn } from '@crm/core/sales';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorNotice, Figure, Sheet, Text } from '@/components/ui';
import { useAction, useFormat } from '@/hooks';
import { newId } from '@/services/ids';
import { till, useDebt } from '@/services/till';
import { QuantitySheet } from './QuantitySheet';
import { Stepper } from './Stepper';

/** What the cashier hands back, and by which method. */
export function RefundFigures({ saleReturn }: { saleReturn: SaleReturn }) {
  const { t } = useTranslation();
  const format = useFormat();
  const refunds = { ...saleReturn.refunds, cash: cashRefundOf(saleReturn) };
  return (['debt', 'cash', 'card', 'terminal'] as const)
    .filter((method) => refunds[method] !== ZERO)
    .map((method) => (
      <Figure key={method} strong label={t(`sales.back_${method}`)} value={format.money(refunds[method])} />
    ));
}

interface ReturnSheetProps {
  sale: Sale;
  returns: SaleReturn[];
  onClose: () => void;
}

export function ReturnSheet({ sale, returns, onClose }: ReturnSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const owed = useDebt(sale.debtId ?? '')?.remaining ?? ZERO;
  const [id] = useState(newId);
  const [chosen, setChosen] = useState<Record<number, number>>({});
  const [weighing, setWeighing] = useState<number>();

  // Without itself, because it is among the returns for a moment between being saved and this sheet closing.
  const earlier = returns.filter((other) => other.id !== id);
  const open = returnedSoFar(sale, earlier)
    .map(({ sold, index, qty }) => ({
      ...sold,
      line: index,
      left: sold.qty - qty,
      qty: Math.min(chosen[index] ?? 0, sold.qty - qty),
    }))
    .filter(({ left }) => left > 0);
  const lines = open.filter(({ qty }) => qty > 0).map(({ productId, line, qty }) => ({ productId, line, qty }));
  const preview = lines.length > 0 && !sale.voided && newReturn(sale, { lines }, { sale, returns: earlier, owed });
  const weighed = open.find(({ line }) => line === weighing);

  const confirm = useAction(async () => {
    await till.takeReturn({ id, saleId: sale.id, lines }, { ...sale, returns: earlier });
    onClose();
  });
  function choose(line: number, qty: number) {
    setChosen({ ...chosen, [line]: qty });
    setWeighing(undefined);
  }

  const footer = (
    <>
      <ErrorNotice error={confirm.error} />
      {preview && <RefundFigures saleReturn={preview} />}
      <Button label={t('sales.confirmReturn')} disabled={!preview} busy={confirm.isBusy} onPress={confirm.run} />
    </>
  );

  return (
    <Sheet title={t('sales.return')} footer={footer} onClose={onClose}>
      {open.map(({ line, name, unit, price, left, qty }) => (
        <View key={line} className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption">{`${format.quantity(left, unit)} × ${format.money(price)}`}</Text>
          </View>
          {unit === 'kg' ? (
            <Button kind="soft" label={format.quantity(qty, unit)} onPress={() => setWeighing(line)} />
          ) : (
            <Stepper name={name} value={qty} max={left} onChange={(next) => choose(line, next)} />
          )}
        </View>
      ))}
      <Button
        kind="link"
        label={t('sales.returnAll')}
        onPress={() => setChosen(Object.fromEntries(open.map(({ line, left }) => [line, left])))}
      />
      {weighed && (
        <QuantitySheet
          title={weighed.name}
          unit="kg"
          price={weighed.price}
          initial={weighed.left}
          max={weighed.left}
          confirmLabel={t('common.done')}
          onConfirm={(grams) => choose(weighed.line, grams)}
          onClose={() => setWeighing(undefined)}
        />
      )}
    </Sheet>
  );
}
