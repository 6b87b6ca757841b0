import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField, ChoiceField, TextField, ToggleField } from '@/components/form';
import { Card } from '@/components/ui';
import type { ProductFormState } from '../hooks/useProductForm';
import { BarcodesField } from './BarcodesField';
import { GroupChips } from './GroupChips';

interface ProductFieldsProps {
  form: ProductFormState;
  productId: string;
  /** The unit and the opening stock are asked only once. */
  isNew?: boolean;
}

export function ProductFields({ form: { control, setValue }, productId, isNew = false }: ProductFieldsProps) {
  const { t } = useTranslation();
  const [unit, group] = useWatch({ control, name: ['unit', 'group'] });
  const isWeighed = unit === 'kg';
  const units = [
    { value: 'piece', label: t('catalog.byPiece') },
    { value: 'kg', label: t('catalog.byWeight') },
  ];

  return (
    <>
      <Card>
        <TextField control={control} name="name" label={t('common.name')} />
        {isNew && <ChoiceField control={control} name="unit" label={t('catalog.sold')} options={units} />}
        <View className="flex-row gap-3">
          <View className="flex-1">
            <AmountField control={control} name="price" label={t(isWeighed ? 'catalog.pricePerKg' : 'common.price')} />
          </View>
          <View className="flex-1">
            <AmountField control={control} name="cost" nullable label={t('catalog.cost')} />
          </View>
        </View>
      </Card>
      <Card>
        <Controller
          control={control}
          name="barcodes"
          render={({ field }) => <BarcodesField productId={productId} value={field.value} onChange={field.onChange} />}
        />
        <TextField
          control={control}
          name="article"
          label={t('catalog.article')}
          hint={isWeighed ? t('catalog.scaleCodeHint') : undefined}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <TextField control={control} name="group" label={t('catalog.group')} />
        <GroupChips value={group ?? ''} onChange={(name) => setValue('group', name, { shouldDirty: true })} />
        {isNew && (
          <TextField
            control={control}
            name="stock"
            label={t(isWeighed ? 'catalog.stockKg' : 'catalog.stock')}
            inputMode={isWeighed ? 'decimal' : 'numeric'}
          />
        )}
        <ToggleField control={control} name="pinned" label={t('catalog.pinned')} hint={t('catalog.pinnedHint')} />
      </Card>
    </>
  );
}
