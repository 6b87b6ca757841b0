import type { Product } from '@crm/core/catalog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconTile, Tap, Text, toneFor } from '@/components/ui';
import { useFormat } from '@/hooks';

interface ProductRowProps {
  product: Omit<Product, 'branchId' | 'barcode'>;
  stock: number;
  onPress?: () => void;
}

export function ProductRow({ product, stock, onPress }: ProductRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, article, barcodes, group, unit, price, pinned, archived } = product;
  const caption = [article, barcodes[0], group].filter(Boolean).join(' · ');
  const Box = onPress ? Tap : View;

  return (
    <Box {...(onPress && { onPress })} className="flex-row items-center gap-3 rounded-2xl bg-card p-3">
      <IconTile
        name={unit === 'kg' ? 'scale-outline' : 'cube-outline'}
        tone={archived ? 'grey' : toneFor(group ?? '')}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {caption !== '' && (
          <Text variant="caption" numberOfLines={1}>
            {caption}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="title" ink="blue" className="tabular-nums">
            {format.money(price)}
          </Text>
          {pinned && <Icon name="star" size={14} ink="orange" />}
          <Text variant="label" ink={stock < 0 ? 'red' : 'grey'} className="ml-auto tabular-nums">
            {unit === 'kg' ? format.quantity(stock, unit) : t('catalog.pieceCount', { value: format.number(stock) })}
          </Text>
        </View>
      </View>
    </Box>
  );
}
