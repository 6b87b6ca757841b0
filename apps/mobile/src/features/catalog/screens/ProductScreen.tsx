import { catalogApi, type Product, type StockMove } from '@crm/core/catalog';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { List, Screen } from '@/components/layout';
import { Button, confirm, ErrorNotice, IconTile, Loaded, Row } from '@/components/ui';
import { useAction, useFormat } from '@/hooks';
import { api } from '@/services/api';
import { useApi, usePages } from '@/services/queries';
import { till } from '@/services/till';
import { ProductSummary } from '../components/ProductSummary';

function MoveRow({
  move: { kind, reason, change, stock, userName, createdAt },
  unit,
}: {
  move: StockMove;
  unit: Product['unit'];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const tone = change < 0 ? 'red' : 'green';
  return (
    <Row
      leading={<IconTile name={change < 0 ? 'arrow-down' : 'arrow-up'} tone={tone} />}
      title={reason || t(kind === 'import' ? 'catalog.setByImport' : 'catalog.setByEdit')}
      caption={`${format.dateTime(createdAt)} · ${userName}\n${t('catalog.stock')}: ${format.quantity(stock, unit)}`}
      value={(change < 0 ? '−' : '+') + format.quantity(Math.abs(change), unit)}
      valueInk={tone}
    />
  );
}

function ProductActions({ product: { id, name, archived } }: { product: Product }) {
  const { t } = useTranslation();
  const toggle = useAction(async () => {
    const question = { title: t('catalog.archiveTitle', { name }), message: t('catalog.archiveHint') };
    if (!archived && !(await confirm({ ...question, confirmLabel: t('common.archive'), destructive: true }))) return;
    await api(catalogApi.update, { params: { id }, body: { archived: !archived } });
    void till.refresh();
  });
  return (
    <>
      <ErrorNotice error={toggle.error} />
      <View className="flex-row gap-2">
        <Button
          kind="outline"
          label={t(archived ? 'common.restore' : 'common.archive')}
          busy={toggle.isBusy}
          onPress={toggle.run}
          className="flex-1"
        />
        <Button label={t('common.edit')} onPress={() => router.push(`/catalog/${id}/edit`)} className="flex-1" />
      </View>
    </>
  );
}

export function ProductScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi(catalogApi.read, { params: { id } });
  const moves = usePages(catalogApi.stockMoves, { params: { id }, query: {} });
  const product = query.data;

  return (
    <Screen title={t('catalog.product')} scroll={!product} footer={product && <ProductActions product={product} />}>
      {product ? (
        <List
          rows={{ ...moves, reload: () => Promise.all([query.refetch(), moves.reload()]) }}
          header={<ProductSummary product={product} />}
          keyOf={(move) => move.id}
          row={(move) => <MoveRow move={move} unit={product.unit} />}
          blank={{ icon: 'swap-vertical-outline', hint: t('catalog.noHistory') }}
        />
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
