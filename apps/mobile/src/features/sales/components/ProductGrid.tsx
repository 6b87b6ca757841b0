import type { ShelfProduct } from '@crm/core/catalog';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormat, useIsWide } from '@/hooks';
import { CART_WIDTH } from '../constants/layout';
import { useRegister } from '../hooks/useRegister';
import { ProductTile } from './ProductTile';

const TILE_WIDTH = 170;
const PADDING = { paddingHorizontal: 8, paddingBottom: 8 };
const FREE_POSITION = { disabled: true };

interface ProductGridProps {
  tiles: ShelfProduct[];
  /** The grid goes back to its top when this changes. */
  topic: string;
  empty: ReactElement;
  onPress: (product: ShelfProduct) => void;
  onEndReached: () => void;
}

export function ProductGrid({ tiles, topic, empty, onPress, onEndReached }: ProductGridProps) {
  const format = useFormat();
  const register = useRegister();
  const width = useWindowDimensions().width - (useIsWide() ? CART_WIDTH : 0);
  const list = useRef<FlashListRef<ShelfProduct>>(null);
  useEffect(() => void (list.current?.getAbsoluteLastScrollOffset() && list.current.scrollToTop()), [topic]);
  // Stable, so that a tile that still shows the same product is left alone.
  const renderItem = useCallback(
    ({ item }: { item: ShelfProduct }) => (
      <ProductTile product={item} register={register} format={format} onPress={onPress} />
    ),
    [register, format, onPress],
  );

  return (
    <FlashList
      ref={list}
      testID="tiles"
      data={tiles}
      numColumns={Math.max(2, Math.floor(width / TILE_WIDTH))}
      renderItem={renderItem}
      ListEmptyComponent={empty}
      contentContainerStyle={PADDING}
      drawDistance={40}
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={1}
      onEndReached={onEndReached}
    />
  );
}
