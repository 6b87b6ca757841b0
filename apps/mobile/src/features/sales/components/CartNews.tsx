import { isPositive } from '@crm/core/money';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorNotice, Icon, Notice, Tap, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useWorkingShiftId } from '@/services/till';
import type { RegisterState } from '../cart/register';
import { useCart, useRegister } from '../hooks/useRegister';

const UNDO_MS = 8000;

function Undo({ removal }: { removal: NonNullable<RegisterState['removal']> }) {
  const { t } = useTranslation();
  const register = useRegister();
  useFocusEffect(
    useCallback(() => {
      const settle = () => register.store.getState().removal === removal && register.settleRemoval();
      const timer = setTimeout(settle, UNDO_MS);
      // Leaving the screen settles it too, so that it is on the report before that can be submitted.
      return () => {
        clearTimeout(timer);
        settle();
      };
    }, [register, removal]),
  );
  const text =
    removal.kind === 'cart' ? t('sales.cartCleared') : t('sales.lineRemoved', { name: removal.lines[0]?.name });
  return (
    <Notice
      icon="trash-outline"
      text={text}
      trailing={<Button kind="link" label={t('common.undo')} onPress={register.undoRemoval} />}
    />
  );
}

function Paid({ sale, change }: NonNullable<RegisterState['lastSale']>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Tap
      aria-live="polite"
      onPress={() => router.push(`/sales/${sale.id}`)}
      className="min-h-12 flex-row items-center gap-2.5 rounded-xl bg-tint-green px-3 py-1.5"
    >
      <Icon name="checkmark-circle" size={26} ink="green" />
      <View className="flex-1">
        <Text variant="label" ink="green">
          {t('sales.paid')}
        </Text>
        <Text variant="caption" ink="green">
          {t('sales.number', { number: sale.number })} · {format.money(sale.total)}
        </Text>
      </View>
      {change && isPositive(change) && (
        <View className="items-end">
          <Text variant="caption" ink="green">
            {t('sales.change')}
          </Text>
          <Text variant="heading" ink="green">
            {format.money(change)}
          </Text>
        </View>
      )}
      <Icon name="chevron-forward" size={18} ink="green" />
    </Tap>
  );
}

/** What just happened at the till: a sale, a removal that can be undone, or a failure. */
export function CartNews() {
  const shiftId = useWorkingShiftId();
  const lastSale = useCart(({ lastSale }) => (lastSale?.sale.shiftId === shiftId ? lastSale : undefined));
  const removal = useCart((cart) => cart.removal);
  const error = useCart((cart) => cart.error);
  if (!lastSale && !removal && !error) return null;
  return (
    <View className="gap-1 px-2 pt-2">
      <ErrorNotice error={error} />
      {removal && <Undo removal={removal} />}
      {lastSale && <Paid {...lastSale} />}
    </View>
  );
}
