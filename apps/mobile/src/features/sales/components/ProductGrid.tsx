import { gridOf, type ShelfProduct } from '@crm/core/catalog';
import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { memo, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ListCell } from '@/components/layout';
import { Skeleton } from '@/components/ui';
import { useFormat, useIsWide } from '@/hooks';
import { useShelfEdition } from '@/services/till';
import { CART_WIDTH } from '../constants/layout';
import { useFirstTiles } from '../hooks/useFirstTiles';
import { useRegister } from '../hooks/useRegister';
import type { Ringing } from '../hooks/useRinging';
import { GroupChips } from './GroupChips';
import { NoProducts } from './NoProducts';
import { ProductTile } from './ProductTile';

const FIRST_PAGE = 40;
const TILE_WIDTH = 170;
const PADDING = { paddingHorizontal: 8, paddingBottom: 8 };
const FREE_POSITION = { disabled: true };

export const ProductGrid = memo(function ProductGrid({ shiftId, ringing }: { shiftId: string; ringing: Ringing }) {
  const format = useFormat();
  const register = useRegister();
  const { shelf, edition } = useShelfEdition();
  const isFocused = useIsFocused();
  const firstIds = useFirstTiles(shiftId);
  const width = useWindowDimensions().width - (useIsWide() ? CART_WIDTH : 0);
  const [{ group, limit }, setView] = useState({ group: '', limit: FIRST_PAGE });
  // The shelf changes in place, so its edition stands for its contents.
  const tiles = useMemo(
    () => (edition && firstIds ? gridOf(shelf, firstIds, group, limit) : []),
    [shelf, edition, firstIds, group, limit],
  );

  const { ring } = ringing;
  const renderItem = useCallback(
    ({ item }: { item: ShelfProduct }) => (
      <ProductTile product={item} register={register} format={format} onPress={ring} />
    ),
    [register, format, ring],
  );

  return (
    <>
      <GroupChips group={group} onChange={(group) => setView({ group, limit: FIRST_PAGE })} />
      <FlashList
        CellRendererComponent={ListCell}
        key={group}
        testID="tiles"
        data={tiles}
        numColumns={Math.max(2, Math.floor(width / TILE_WIDTH))}
        renderItem={renderItem}
        ListEmptyComponent={firstIds ? <NoProducts query="" ringing={ringing} /> : <Skeleton />}
        contentContainerStyle={PADDING}
        maintainVisibleContentPosition={FREE_POSITION}
        keyboardShouldPersistTaps="handled"
        onEndReachedThreshold={1}
        onEndReached={() => isFocused && tiles.length === limit && setView({ group, limit: limit * 2 })}
      />
    </>
  );
});
