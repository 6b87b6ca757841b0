import { decimalMark, lineTotal, MAX_QUANTITY, readQuantity, type Money, type Unit } from '@crm/core/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Keypad, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks';

interface QuantitySheetProps {
  title: string;
  unit: Unit;
  /** Left out while the price is being typed and is not yet valid. */
  price: Money | undefined;
  /** Stands until a key is pressed. */
  initial?: number;
  max?: number;
  confirmLabel: string;
  onConfirm: (qty: number) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Pieces or kilograms on the keypad, with the line's total as it is typed. */
export function QuantitySheet({
  title,
  unit,
  price,
  initial = 0,
  max = MAX_QUANTITY,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: QuantitySheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const isWeighed = unit === 'kg';
  const qty = typed === '' ? initial : readQuantity(typed, unit);
  const shown = isWeighed
    ? t('common.kilograms', { value: typed.replace('.', decimalMark(format.language)) })
    : format.number(typed);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={confirmLabel} disabled={qty < 1 || qty > max || !price} onPress={() => onConfirm(qty)} />}
    >
      <View className="flex-row items-end justify-between gap-3">
        <View>
          <Text variant="caption">{t(isWeighed ? 'sales.weight' : 'sales.quantity')}</Text>
          <Text variant="hero" ink={qty > max ? 'red' : typed === '' ? 'grey' : 'plain'}>
            {typed === '' ? format.quantity(initial, unit) : shown}
          </Text>
        </View>
        <Text variant="heading" ink="blue" className="shrink text-right">
          {price && format.money(lineTotal(price, qty, unit))}
        </Text>
      </View>
      {qty > max && (
        <Text variant="caption" ink="red" role="alert">
          {t('common.tooBig', { limit: format.quantity(max, unit) })}
        </Text>
      )}
      <Keypad
        onCard
        layout={isWeighed ? 'decimal' : 'whole'}
        digits={isWeighed ? 4 : 7}
        decimals={3}
        value={typed}
        onChange={setTyped}
      />
      {children}
    </Sheet>
  );
}
