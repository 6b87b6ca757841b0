import { catalogApi, type Product } from '@crm/core/catalog';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack, Screen } from '@/components/layout';
import { Button, ErrorNotice, toast } from '@/components/ui';
import { api } from '@/services/api';
import { newId } from '@/services/ids';
import { till } from '@/services/till';
import { ProductFields } from '../components/ProductFields';
import { WithBranch } from '../components/WithBranch';
import { useProductForm } from '../hooks/useProductForm';

type Draft = Partial<Product> & { id: string };

interface NewProductFormProps {
  branchId: string;
  draft: Draft;
  onNext: (draft: Draft) => void;
}

function NewProductForm({ branchId, draft, onNext }: NewProductFormProps) {
  const { t } = useTranslation();
  const wantsAnother = useRef(false);
  const form = useProductForm(draft, async (values) => {
    const { group, unit } = await api(catalogApi.create, { body: { ...values, id: draft.id, branchId } });
    void till.refresh();
    toast(t('common.saved'));
    if (wantsAnother.current) onNext({ id: newId(), group, unit });
    else goBack();
  });
  function save(thenAnother: boolean) {
    wantsAnother.current = thenAnother;
    form.save.run();
  }

  const footer = (
    <>
      <ErrorNotice error={form.save.error} />
      <View className="flex-row gap-2">
        <Button kind="outline" label={t('catalog.saveAndNext')} onPress={() => save(true)} className="flex-1" />
        <Button label={t('common.save')} busy={form.save.isBusy} onPress={() => save(false)} className="flex-1" />
      </View>
    </>
  );
  return (
    <Screen title={t('catalog.newProduct')} dirty={form.formState.isDirty} footer={footer}>
      <ProductFields form={form} productId={draft.id} isNew />
    </Screen>
  );
}

/** `?barcode=` fills in a code that was just scanned. */
export function NewProductScreen() {
  const { barcode } = useLocalSearchParams<{ barcode?: string }>();
  const [draft, setDraft] = useState<Draft>(() => ({ id: newId(), barcodes: barcode ? [barcode] : [] }));
  return (
    <WithBranch>
      {({ id }) => <NewProductForm key={draft.id} branchId={id} draft={draft} onNext={setDraft} />}
    </WithBranch>
  );
}
