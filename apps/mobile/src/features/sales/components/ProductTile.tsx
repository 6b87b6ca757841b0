import type { ShelfProduct } from '@crm/core/catalog';
import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Tap, Text } from '@/components/ui';
import type { Format } from '@/hooks';
import { useStock } from '@/services/till';
import type { Register } from '../cart/register';

export interface ProductButtonProps {
  product: ShelfProduct;
  /** Passed in rather than looked up by each of a screenful of buttons. */
  register: Register;
  format: Format;
  onPress: (product: ShelfProduct) => void;
}

export const useQuantityInCart = (register: Register, productId: string) =>
  useStore(register.store, ({ lines }) => lines.find((line) => line.productId === productId)?.qty);

export function InCart({ label }: { label: string }) {
  return (
    <View className="h-6 min-w-6 items-center justify-center rounded-full bg-primary px-1.5">
      <Text variant="tiny" ink="white">
        {label}
      </Text>
    </View>
  );
}

export const ProductTile = memo(function ProductTile({ product, register, format, onPress }: ProductButtonProps) {
  const { id, name, unit, price, pinned } = product;
  const stock = useStock(id);
  const inCart = useQuantityInCart(register, id);
  return (
    <Tap
      aria-label={name}
      onPress={() => onPress(product)}
      className={`m-1 h-24 rounded-2xl border-2 px-2 py-1.5 ${inCart ? 'border-ink-blue bg-tint-blue' : 'border-card bg-card'}`}
    >
      <Text variant="label" numberOfLines={2} className="h-9">
        {name}
      </Text>
      <Text variant="title" ink="blue" numberOfLines={1} className="mt-auto">
        {format.money(price)}
      </Text>
      <Text variant="caption" ink={stock > 0 ? 'grey' : 'orange'} numberOfLines={1}>
        {format.stock(stock, unit)}
      </Text>
      {(!!inCart || pinned) && (
        <View className="absolute bottom-1 right-1.5">
          {inCart ? <InCart label={format.quantity(inCart, unit)} /> : <Icon name="star" size={14} ink="orange" />}
        </View>
      )}
    </Tap>
  );
});
