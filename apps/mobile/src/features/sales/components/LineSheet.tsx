import { discountedPrice, isPriceAllowed, type CartLine } from '@crm/core/sales';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountBox, isAmount } from '@/components/form';
import { Button, ChipChoice } from '@/components/ui';
import { useBranch } from '@/services/till';
import { useRegister } from '../hooks/useRegister';
import { QuantitySheet } from './QuantitySheet';

const USUAL_DISCOUNTS = [0, 3, 5, 10, 15, 20];

export function LineSheet({ line, onClose }: { line: CartLine; onClose: () => void }) {
  const { t } = useTranslation();
  const register = useRegister();
  const ceiling = useBranch()?.discountCeiling ?? 0;
  const [price, setPrice] = useState(line.price);
  const { productId, listPrice } = line;

  const isAllowed = price === line.price || (isAmount(price) && isPriceAllowed(price, listPrice, ceiling));
  const percents = [...USUAL_DISCOUNTS.filter((percent) => percent < ceiling), ceiling];
  const discounts = new Map(percents.map((percent) => [discountedPrice(listPrice, percent), percent]));
  const range = t('sales.priceRange', { lowest: discountedPrice(listPrice, ceiling), highest: listPrice });

  function confirm(qty: number) {
    register.edit(productId, { qty, price });
    onClose();
  }

  return (
    <QuantitySheet
      title={line.name}
      unit={line.unit}
      price={isAllowed ? price : undefined}
      initial={line.qty}
      confirmLabel={t('common.done')}
      onConfirm={confirm}
      onClose={onClose}
    >
      {ceiling > 0 && (
        <>
          <ChipChoice
            options={[...discounts].map(([value, percent]) => ({
              value,
              label: percent === 0 ? t('sales.noDiscount') : `−${percent}%`,
            }))}
            value={price}
            onChange={setPrice}
          />
          <AmountBox
            label={t('common.price')}
            value={price}
            onChange={setPrice}
            hint={range}
            error={isAllowed ? undefined : range}
          />
        </>
      )}
      <Button
        kind="softDanger"
        icon="trash-outline"
        label={t('common.remove')}
        onPress={() => register.remove(productId)}
      />
    </QuantitySheet>
  );
}
