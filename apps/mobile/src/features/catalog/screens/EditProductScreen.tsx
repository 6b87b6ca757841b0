import { catalogApi, type Product } from '@crm/core/catalog';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveBar } from '@/components/form';
import { goBack, Screen } from '@/components/layout';
import { Loaded, toast } from '@/components/ui';
import { api } from '@/services/api';
import { useApi } from '@/services/queries';
import { till } from '@/services/till';
import { ProductFields } from '../components/ProductFields';
import { useProductForm } from '../hooks/useProductForm';

function EditProductForm({ product }: { product: Product }) {
  const { t } = useTranslation();
  const [opened] = useState(product);
  const form = useProductForm(opened, async ({ stock, ...values }) => {
    // Only what was changed is sent, so that someone else's edit of another field stands.
    const changed = Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value ?? '') !== JSON.stringify(opened[field as keyof Product] ?? ''),
    );
    await api(catalogApi.update, { params: { id: opened.id }, body: Object.fromEntries(changed) });
    void till.refresh();
    toast(t('common.saved'));
    goBack();
  });
  return (
    <Screen title={t('catalog.editProduct')} dirty={form.formState.isDirty} footer={<SaveBar form={form} />}>
      <ProductFields form={form} productId={opened.id} />
    </Screen>
  );
}

export function EditProductScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const product = useApi(catalogApi.read, { params: { id } });
  if (product.data) return <EditProductForm product={product.data} />;
  return (
    <Screen title={t('catalog.editProduct')}>
      <Loaded query={product}>{() => null}</Loaded>
    </Screen>
  );
}
