import { cartTotal, cashDue, roundingFor } from '@crm/core/sales';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useBranch } from '@/services/till';
import { useCart, useRegister } from '../hooks/useRegister';
import { PaySheet } from './PaySheet';

export function PayBar() {
  const { t } = useTranslation();
  const format = useFormat();
  const register = useRegister();
  const step = useBranch()?.roundingStep ?? null;
  const total = useCart((cart) => cartTotal(cart.lines));
  const isEmpty = useCart((cart) => cart.lines.length === 0);
  const [isPaying, setIsPaying] = useState(false);
  const due = cashDue(total, step);
  // The register keeps the error, and the cart shows it.
  const takeExactCash = () =>
    void register.pay({ method: 'cash', rounding: roundingFor(total, step) }).catch(() => undefined);

  return (
    <View className="gap-1.5 px-3 pb-2 pt-1.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant={due === total ? 'strong' : 'caption'} ink="grey" className="shrink">
          {due === total ? t('common.total') : t('sales.totalRounded', { due })}
        </Text>
        <Text variant="heading" testID="cart-total">
          {format.money(total)}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          kind="success"
          icon="cash-outline"
          label={t('sales.exactCash')}
          disabled={isEmpty}
          onPress={takeExactCash}
          className="flex-1"
        />
        <Button label={t('sales.pay')} disabled={isEmpty} onPress={() => setIsPaying(true)} className="flex-1" />
      </View>
      {isPaying && <PaySheet total={total} step={step} onClose={() => setIsPaying(false)} />}
    </View>
  );
}
