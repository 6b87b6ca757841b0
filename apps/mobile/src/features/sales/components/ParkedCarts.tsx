import { cartTotal } from '@crm/core/sales';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, IconTile, Row, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useCart, useRegister } from '../hooks/useRegister';

export function ParkedCarts() {
  const { t } = useTranslation();
  const format = useFormat();
  const register = useRegister();
  const parked = useCart((cart) => cart.parked);
  const [isOpen, setIsOpen] = useState(false);
  if (parked.length === 0) return null;

  return (
    <>
      <Chip icon="pause" label={t('sales.parked')} count={parked.length} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('sales.parkedCarts')} onClose={() => setIsOpen(false)}>
          {parked.map(({ id, parkedAt, lines }) => (
            <Row
              key={id}
              leading={<IconTile name="cart-outline" tone="orange" />}
              title={lines.map((line) => line.name).join(', ')}
              caption={format.dateTime(parkedAt)}
              value={format.money(cartTotal(lines))}
              onPress={() => {
                setIsOpen(false);
                register.resume(id);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
