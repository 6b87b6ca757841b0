import { barcodeToStore, type Scan } from '@crm/core/barcode';
import type { Branch } from '@crm/core/branches';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchBox } from '@/components/form';
import { List, Screen } from '@/components/layout';
import { ChipChoice, IconButton, IconTile, Tap, Text, type BlankProps, type IconName } from '@/components/ui';
import { stockOf, till, useSyncStatus } from '@/services/till';
import { CopySheet } from '../components/CopySheet';
import { ExportSheet } from '../components/ExportSheet';
import { ProductRow } from '../components/ProductRow';
import { ScanSheet } from '../components/ScanSheet';
import { WithBranch } from '../components/WithBranch';
import { useShelfList, type ShelfFilter } from '../hooks/useShelfList';

const FILTERS: ShelfFilter[] = ['onSale', 'outOfStock', 'archived'];

function Shortcut({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Tap onPress={onPress} className="flex-1 items-center gap-1">
      <IconTile name={icon} round />
      <Text variant="tiny">{label}</Text>
    </Tap>
  );
}

function Catalog({ branch }: { branch: Branch }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ShelfFilter>('onSale');
  const [opened, setOpened] = useState<'scan' | 'export' | 'copy'>();
  const { shelf, lists, products, isLoading } = useShelfList(query, filter);
  const { problem } = useSyncStatus();
  const close = () => setOpened(undefined);

  /** A known code opens its product, and an unknown one starts a new product. */
  function follow(scan: Scan) {
    const [product, another] = shelf.lookUp(scan, branch.scalePrefix).products;
    if (!product) router.push({ pathname: '/catalog/new', params: { barcode: barcodeToStore(scan) } });
    else if (!another) router.push(`/catalog/${product.id}`);
    else setQuery(scan.text);
  }

  const blank: BlankProps =
    query.trim() !== ''
      ? { icon: 'search-outline', hint: t('common.nothingFound') }
      : filter === 'onSale'
        ? { icon: 'cube-outline', hint: t('catalog.empty') }
        : { icon: 'file-tray-outline', hint: t('catalog.noneHere'), action: false };

  return (
    <Screen title={`${t('catalog.title')} · ${branch.name}`} scroll={false}>
      <View className="gap-1 px-4 pt-3">
        <View className="flex-row gap-2">
          <SearchBox value={query} onChangeText={setQuery} className="flex-1" />
          <IconButton
            icon="barcode-outline"
            ink="white"
            label={t('common.scan')}
            onPress={() => setOpened('scan')}
            className="w-12 bg-primary"
          />
        </View>
        <ChipChoice
          options={FILTERS.map((value) => ({ value, label: t(`catalog.${value}`), count: lists[value].length }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <List
        // Another list starts at its top.
        key={`${filter} ${query.trim() === ''}`}
        rows={{
          items: isLoading ? undefined : products,
          error: isLoading ? problem : undefined,
          reload: () => till.refresh(),
        }}
        header={
          query === '' && (
            <View className="flex-row rounded-2xl bg-card py-2.5">
              <Shortcut
                icon="download-outline"
                label={t('catalog.import')}
                onPress={() => router.push('/catalog/import')}
              />
              <Shortcut icon="share-outline" label={t('catalog.export')} onPress={() => setOpened('export')} />
              <Shortcut icon="copy-outline" label={t('catalog.copy')} onPress={() => setOpened('copy')} />
            </View>
          )
        }
        keyOf={({ id }) => id}
        row={(product) => (
          <ProductRow
            product={product}
            stock={stockOf(product)}
            onPress={() => router.push(`/catalog/${product.id}`)}
          />
        )}
        blank={blank}
        add={{ label: t('catalog.newProduct'), onPress: () => router.push('/catalog/new') }}
      />
      {opened === 'scan' && <ScanSheet onScan={follow} onClose={close} />}
      {opened === 'export' && <ExportSheet branch={branch} onClose={close} />}
      {opened === 'copy' && <CopySheet branch={branch} onClose={close} />}
    </Screen>
  );
}

export function CatalogScreen() {
  return <WithBranch>{(branch) => <Catalog branch={branch} />}</WithBranch>;
}
