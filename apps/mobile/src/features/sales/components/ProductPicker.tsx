import { readScan } from '@crm/core/barcode';
import { gridOf } from '@crm/core/catalog';
import type { Shift } from '@crm/core/shifts';
import { router } from 'expo-router';
import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchBox } from '@/components/form';
import { Blank, IconButton, Skeleton } from '@/components/ui';
import { useShelfEdition } from '@/services/till';
import { useFirstTiles } from '../hooks/useFirstTiles';
import { useRegister } from '../hooks/useRegister';
import type { Ringing } from '../hooks/useRinging';
import { GroupChips } from './GroupChips';
import { ProductGrid } from './ProductGrid';
import { useMayAddProducts } from './QuickAddSheet';

const PAGE = 40;

function NoTiles({ query, isWaiting, ringing }: { query: string; isWaiting: boolean; ringing: Ringing }) {
  const { t } = useTranslation();
  const mayAdd = useMayAddProducts();
  if (isWaiting) return <Skeleton />;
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

const Shortcuts = memo(function Shortcuts() {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
});

export function ProductPicker({ shift, ringing }: { shift: Shift; ringing: Ringing }) {
  const register = useRegister();
  const { shelf, edition, isLoading } = useShelfEdition();
  const firstIds = useFirstTiles(shift);
  const [typed, setTyped] = useState('');
  const [group, setGroup] = useState('');
  const [extent, setExtent] = useState({ topic: '', limit: PAGE });
  const query = typed.trim();
  const topic = `${group} ${query}`;
  const limit = extent.topic === topic ? extent.limit : PAGE;

  // The shelf changes in place, so its edition stands for its contents.
  const grid = useMemo(
    () => (edition && firstIds ? gridOf(shelf, firstIds, group, limit) : []),
    [shelf, edition, firstIds, group, limit],
  );
  const tiles = useMemo(
    () => (edition && query ? shelf.search(query, { limit }) : grid),
    [shelf, edition, query, limit, grid],
  );

  // The next buyer starts from the grid.
  useEffect(
    () => register.store.subscribe(({ lastSale }, before) => lastSale && lastSale !== before.lastSale && setTyped('')),
    [register],
  );

  /** A keyboard scanner may type here too. A code is a scan; a word adds its only match. */
  function enter() {
    const scan = readScan(query);
    const [only, other] = tiles;
    if (scan && (ringing.isKnown(scan) || scan.gtins.length > 0)) ringing.ringScan(scan);
    else if (scan && only && !other) ringing.ring(only);
    else return;
    setTyped('');
  }

  return (
    <View className="flex-1">
      <View className="flex-row gap-2 px-3 pb-1 pt-3">
        <SearchBox className="flex-1" value={typed} onChangeText={setTyped} onSubmitEditing={enter} selectTextOnFocus />
        <Shortcuts />
      </View>
      <View className={query ? 'hidden' : ''}>
        <GroupChips group={group} onChange={setGroup} />
      </View>
      <ProductGrid
        tiles={tiles}
        topic={topic}
        empty={<NoTiles query={query} isWaiting={isLoading || !firstIds} ringing={ringing} />}
        onPress={ringing.ring}
        onEndReached={() => tiles.length === limit && setExtent({ topic, limit: limit * 2 })}
      />
    </View>
  );
}
