import type { Product, StockMoveInput } from '@crm/core/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Figure, Hero, Pill, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { StockSheet } from './StockSheet';

export function ProductSummary({ product }: { product: Product }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [moving, setMoving] = useState<StockMoveInput['kind']>();
  const { name, article, barcodes, group, unit, price, cost, stock, pinned, archived } = product;

  return (
    <>
      <Card className="gap-1">
        <Text variant="heading" role="heading">
          {name}
        </Text>
        {(archived || pinned) && (
          <View className="flex-row gap-1 py-1">
            {archived && <Pill label={t('common.archived')} tone="red" />}
            {pinned && <Pill label={t('catalog.pinned')} tone="orange" />}
          </View>
        )}
        {!!group && <Figure label={t('catalog.group')} value={group} />}
        {!!article && <Figure label={t('catalog.article')} value={article} />}
        {barcodes.length > 0 && <Figure label={t('common.barcode')} value={barcodes.join('\n')} />}
      </Card>
      <Hero
        icon="pricetag-outline"
        label={t(unit === 'kg' ? 'catalog.pricePerKg' : 'common.price')}
        value={format.money(price)}
        figures={[
          { label: t('catalog.cost'), value: cost ? format.money(cost) : t('catalog.unknown') },
          { label: t('catalog.stock'), value: format.quantity(stock, unit) },
        ]}
      />
      <View className="flex-row gap-2">
        <Button kind="soft" label={t('catalog.receive')} onPress={() => setMoving('receive')} className="flex-1" />
        <Button kind="soft" label={t('catalog.adjust')} onPress={() => setMoving('count')} className="flex-1" />
      </View>
      <Text variant="label" ink="grey" role="heading" className="px-1 pt-1">
        {t('catalog.history')}
      </Text>
      {moving && <StockSheet product={product} kind={moving} onClose={() => setMoving(undefined)} />}
    </>
  );
}
