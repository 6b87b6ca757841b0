import { MAX_QUANTITY } from '@crm/core/money';
import { cartLineTotal, type CartLine } from '@crm/core/sales';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Tap, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useRegister } from '../hooks/useRegister';
import { LineSheet } from './LineSheet';
import { Stepper } from './Stepper';

export const CartRow = memo(function CartRow({ line }: { line: CartLine }) {
  const { t } = useTranslation();
  const format = useFormat();
  const register = useRegister();
  const [isEditing, setIsEditing] = useState(false);
  const { productId, name, qty, unit, price, listPrice } = line;
  const edit = () => setIsEditing(true);

  return (
    <View role="listitem" className="min-h-14 flex-row items-center gap-2 px-3">
      <Tap aria-label={t('sales.editLine', { name })} onPress={edit} className="min-h-11 flex-1 justify-center">
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          <Text variant="label" ink={price === listPrice ? 'blue' : 'orange'}>
            {format.money(cartLineTotal(line))}
          </Text>
          {(qty !== 1 || price !== listPrice) && `  ${t(unit === 'kg' ? 'sales.perKg' : 'sales.each', { price })}`}
        </Text>
      </Tap>
      {unit === 'kg' ? (
        <>
          <Button kind="soft" label={format.quantity(qty, unit)} onPress={edit} />
          <IconButton
            icon="trash-outline"
            ink="red"
            label={t('sales.removeLine', { name })}
            onPress={() => register.remove(productId)}
          />
        </>
      ) : (
        <Stepper
          removes
          name={name}
          value={qty}
          max={MAX_QUANTITY}
          onChange={(qty) => (qty > 0 ? register.edit(productId, { qty }) : register.remove(productId))}
        />
      )}
      {isEditing && <LineSheet line={line} onClose={() => setIsEditing(false)} />}
    </View>
  );
});
