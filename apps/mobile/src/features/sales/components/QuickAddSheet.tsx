import { productFields, type ShelfProduct } from '@crm/core/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, ChoiceField, FormSheet, TextField, useSchemaForm } from '@/components/form';
import { Figure } from '@/components/ui';
import { newId } from '@/services/ids';
import { useUser } from '@/services/session';
import { till, useBranch } from '@/services/till';

const quickProduct = productFields.pick({ name: true, price: true, unit: true });

export function useMayAddProducts(): boolean {
  const isAdmin = useUser().role === 'admin';
  return !!useBranch()?.cashiersAddProducts || isAdmin;
}

interface QuickAddSheetProps {
  barcode?: string;
  name?: string;
  onAdded: (product: ShelfProduct) => void;
  onClose: () => void;
}

export function QuickAddSheet({ barcode, name = '', onAdded, onClose }: QuickAddSheetProps) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const form = useSchemaForm(quickProduct, { name, price: '', unit: 'piece' }, async (fields) => {
    onAdded(await till.addProduct({ id, barcode, ...fields }));
  });
  const units = [
    { value: 'piece', label: t('sales.byPiece') },
    { value: 'kg', label: t('sales.byWeight') },
  ];

  return (
    <FormSheet title={t('sales.newProduct')} form={form} saveLabel={t('sales.addToCart')} onClose={onClose}>
      {!!barcode && <Figure label={t('common.barcode')} value={barcode} />}
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('price')}
      />
      <AmountField control={form.control} name="price" label={t('common.price')} onSubmitEditing={form.save.run} />
      <ChoiceField control={form.control} name="unit" label={t('sales.soldBy')} options={units} />
    </FormSheet>
  );
}
