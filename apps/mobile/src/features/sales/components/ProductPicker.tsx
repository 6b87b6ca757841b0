import { readScan } from '@crm/core/barcode';
import type { ShelfProduct } from '@crm/core/catalog';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SearchBox } from '@/components/form';
import { Blank, IconButton, Skeleton } from '@/components/ui';
import { useFormat, useIsWide } from '@/hooks';
import { stockOf, useShelf } from '@/services/till';
import { CART_WIDTH } from '../constants/layout';
import { useTiles } from '../hooks/useGrid';
import { useRegister } from '../hooks/useRegister';
import type { Ringing } from '../hooks/useRinging';
import { GroupChips } from './GroupChips';
import { ProductTile } from './ProductTile';
import { useMayAddProducts } from './QuickAddSheet';

const PAGE = 48;
const TILE_WIDTH = 170;
const PADDING = { paddingHorizontal: 8, paddingBottom: 8 };
const FREE_POSITION = { disabled: true };
const START = { query: '', group: '', limit: PAGE };

function NoTiles({ query, ringing }: { query: string; ringing: Ringing }) {
  const { t } = useTranslation();
  const mayAdd = useMayAddProducts();
  if (useShelf().isLoading) return <Skeleton />;
  const typed = /^\d{8,}$/.test(query) ? { barcode: query } : { name: query };
  const add = { label: t('sales.addProduct'), onPress: () => ringing.setPrompt({ kind: 'create', ...typed }) };
  const empty = t(mayAdd ? 'sales.emptyCatalog' : 'sales.emptyCatalogAsk');
  return (
    <Blank
      icon={query ? 'search-outline' : 'cube-outline'}
      hint={query ? t('sales.notInCatalog') : empty}
      action={mayAdd && add}
    />
  );
}

export function ProductPicker({ bestSellers, ringing }: { bestSellers: string[]; ringing: Ringing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const register = useRegister();
  const width = useWindowDimensions().width - (useIsWide() ? CART_WIDTH : 0);
  const list = useRef<FlashListRef<ShelfProduct>>(null);
  const [{ query, group, limit }, setView] = useState(START);
  const tiles = useTiles(bestSellers, query.trim(), group, limit);
  const { ring, ringScan, isKnown } = ringing;

  const show = useCallback((change: Partial<typeof START>) => {
    setView((view) => ({ ...view, limit: PAGE, ...change }));
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop();
  }, []);
  const showGroup = useCallback((group: string) => show({ group }), [show]);

  // The next buyer starts from the grid.
  useEffect(
    () =>
      register.store.subscribe(
        ({ lastSale }, before) => lastSale && lastSale !== before.lastSale && show({ query: '' }),
      ),
    [register, show],
  );

  /** A keyboard scanner may type here too. A code is a scan; a word adds its only match. */
  function enter() {
    const scan = readScan(query);
    const [only, other] = tiles;
    if (scan && (isKnown(scan) || scan.gtins.length > 0)) ringScan(scan);
    else if (scan && only && !other) ring(only);
    else return;
    show({ query: '' });
  }

  return (
    <View className="flex-1">
      <View className="flex-row gap-2 px-3 pb-1 pt-3">
        <SearchBox
          className="flex-1"
          value={query}
          onChangeText={(query) => show({ query })}
          onSubmitEditing={enter}
          selectTextOnFocus
        />
        <IconButton
          icon="barcode-outline"
          ink="white"
          label={t('common.scan')}
          onPress={() => router.push('/scanner')}
          className="w-14 bg-primary"
        />
        <IconButton
          icon="receipt-outline"
          ink="blue"
          label={t('sales.receipts')}
          onPress={() => router.push('/receipts')}
          className="w-12 border border-border bg-card"
        />
      </View>
      <View className={query ? 'hidden' : ''}>
        <GroupChips group={group} onChange={showGroup} />
      </View>
      <FlashList
        ref={list}
        testID="tiles"
        data={tiles}
        numColumns={Math.max(2, Math.floor(width / TILE_WIDTH))}
        renderItem={({ item }) => (
          <ProductTile product={item} stock={stockOf(item)} register={register} format={format} onPress={ring} />
        )}
        ListEmptyComponent={<NoTiles query={query.trim()} ringing={ringing} />}
        contentContainerStyle={PADDING}
        drawDistance={60}
        maintainVisibleContentPosition={FREE_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReachedThreshold={1}
        onEndReached={() => tiles.length === limit && setView((view) => ({ ...view, limit: limit * 2 }))}
      />
    </View>
  );
}
