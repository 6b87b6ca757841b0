import { cartTotal } from '@crm/core/sales';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack, Screen } from '@/components/layout';
import { BarcodeCamera } from '@/components/scanner';
import { Button, Text, useIsCovered } from '@/components/ui';
import { ShiftGate } from '@/features/shifts';
import { useFormat } from '@/hooks';
import { CartNews } from '../components/CartNews';
import { CartRow } from '../components/CartRow';
import { RingingPrompts } from '../components/RingingPrompts';
import { useCart } from '../hooks/useRegister';
import { useRinging } from '../hooks/useRinging';

function LastItem() {
  const { t } = useTranslation();
  const line = useCart(({ lines, lastProductId }) => lines.find(({ productId }) => productId === lastProductId));
  return line ? (
    <View role="list" aria-label={t('sales.lastItem')}>
      <CartRow line={line} />
    </View>
  ) : (
    <Text ink="grey" className="min-h-14 p-4 text-center">
      {t('sales.aim')}
    </Text>
  );
}

function RunningTotal() {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = useCart((cart) => cart.lines);
  return (
    <View className="flex-row items-center gap-3 border-t border-divider p-3">
      <View className="flex-1">
        <Text variant="caption" testID="scanned-lines">
          {t('sales.cartOf', { lines: lines.length })}
        </Text>
        <Text variant="heading">{format.money(cartTotal(lines))}</Text>
      </View>
      <Button label={t('common.done')} onPress={goBack} className="min-w-32" />
    </View>
  );
}

function Scanning() {
  const ringing = useRinging();
  const isCovered = useIsCovered();
  return (
    <>
      {useIsFocused() && <BarcodeCamera onScan={ringing.ringScan} paused={isCovered} />}
      <View className="bg-card">
        <RingingPrompts ringing={ringing} />
        <CartNews />
        <LastItem />
        <RunningTotal />
      </View>
    </>
  );
}

export function ScannerScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('sales.scanner')} scroll={false} wide>
      <ShiftGate>
        <Scanning />
      </ShiftGate>
    </Screen>
  );
}
