import { readScan } from '@crm/core/barcode';
import { router } from 'expo-router';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchBox } from '@/components/form';
import { IconButton } from '@/components/ui';
import { useShelfEdition } from '@/services/till';
import { useRegister } from '../hooks/useRegister';
import type { Ringing } from '../hooks/useRinging';
import { NoProducts } from './NoProducts';
import { ProductGrid } from './ProductGrid';
import { SearchResults } from './SearchResults';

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

/** Results lie over the grid, which keeps its group and its scroll position for when the search ends. */
export function ProductPicker({ shiftId, ringing }: { shiftId: string; ringing: Ringing }) {
  const register = useRegister();
  const { shelf } = useShelfEdition();
  const [typed, setTyped] = useState('');
  const query = typed.trim();

  // The next buyer starts from the grid.
  useEffect(
    () => register.store.subscribe(({ lastSale }, before) => lastSale && lastSale !== before.lastSale && setTyped('')),
    [register],
  );

  /** A keyboard scanner may type here too. A code is a scan; a word adds its only match. */
  function enter() {
    const scan = readScan(query);
    const [only, other] = shelf.search(query, { limit: 2 });
    if (scan && (ringing.isKnown(scan) || scan.gtins.length > 0)) ringing.ringScan(scan);
    else if (only && !other) ringing.ring(only);
    else return;
    setTyped('');
  }

  return (
    <View className="flex-1">
      <View className="flex-row gap-2 px-3 pb-1 pt-3">
        <SearchBox className="flex-1" value={typed} onChangeText={setTyped} onSubmitEditing={enter} selectTextOnFocus />
        <Shortcuts />
      </View>
      <View className="flex-1">
        <View aria-hidden={query !== ''} className={`flex-1 ${query ? 'invisible' : ''}`}>
          <ProductGrid shiftId={shiftId} ringing={ringing} />
        </View>
        {query !== '' && (
          <SearchResults query={query} empty={<NoProducts query={query} ringing={ringing} />} onPress={ringing.ring} />
        )}
      </View>
    </View>
  );
}
