import { catalogApi, stockMoveInput, type Product, type StockMoveInput } from '@crm/core/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, TextField, useSchemaForm } from '@/components/form';
import { Chip, ChipRow, Figure, toast } from '@/components/ui';
import { useFormat } from '@/hooks';
import { api } from '@/services/api';
import { newId } from '@/services/ids';
import { till } from '@/services/till';
import { quantityIn } from '../quantity';

interface StockSheetProps {
  product: Product;
  kind: StockMoveInput['kind'];
  onClose: () => void;
}

const ADJUSTING_REASONS = ['recounted', 'damaged', 'expired'] as const;

export function StockSheet({ product: { id: productId, stock, unit }, kind, onClose }: StockSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [id] = useState(newId);
  const isReceipt = kind === 'receive';
  const schema = z
    .object({ qty: z.string(), reason: z.string() })
    .transform(({ qty, reason }, context) => ({ id, kind, reason, qty: quantityIn(context, 'qty', qty, unit) }))
    .pipe(stockMoveInput);

  const form = useSchemaForm(schema, { qty: '', reason: isReceipt ? t('catalog.delivery') : '' }, async (body) => {
    await api(catalogApi.moveStock, { params: { id: productId }, body });
    void till.refresh();
    toast(t('common.saved'));
    onClose();
  });

  const label = t(isReceipt ? 'catalog.quantityReceived' : 'catalog.quantityCounted');
  return (
    <FormSheet title={t(isReceipt ? 'catalog.receive' : 'catalog.adjust')} form={form} onClose={onClose}>
      <Figure label={t('catalog.stockNow')} value={format.quantity(stock, unit)} />
      <TextField
        control={form.control}
        name="qty"
        label={unit === 'kg' ? t('catalog.inKg', { label }) : label}
        inputMode={unit === 'kg' ? 'decimal' : 'numeric'}
      />
      <TextField control={form.control} name="reason" label={t('common.reason')} />
      {!isReceipt && (
        <ChipRow wrap>
          {ADJUSTING_REASONS.map((key) => t(`catalog.${key}`)).map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
    </FormSheet>
  );
}
