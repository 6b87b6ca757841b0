import { cashApi, type CashCategory } from '@crm/core/cash';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChecksField, NumberField, SaveBar, ToggleField } from '@/components/form';
import { Screen } from '@/components/layout';
import { Blank, Card, Loaded } from '@/components/ui';
import { useIsWide } from '@/hooks';
import { useApi } from '@/services/queries';
import { useBranches } from '@/services/till';
import { FieldsCard, IdentityCard, TemplatesCard } from '../components/CategoryCards';
import { CategoryPreview } from '../components/CategoryPreview';
import { useCategoryForm } from '../hooks/useCategoryForm';
import { allCategoriesOf } from '../services/categories';

function Editor({ branchId, stored }: { branchId: string; stored?: CashCategory }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const form = useCategoryForm(branchId, stored);
  const { control } = form;
  const isArchived = useWatch({ control, name: 'archived' });
  const others = useBranches().flatMap(({ id, name }) => (id === branchId ? [] : { value: id, label: name }));
  const column = isWide ? 'flex-1 gap-3' : 'gap-3';

  return (
    <Screen
      title={stored?.name ?? t('cash.newCategory')}
      wide={isWide}
      dirty={form.formState.isDirty}
      footer={<SaveBar form={form} />}
    >
      <View className={isWide ? 'flex-row gap-3' : 'gap-3'}>
        <View className={column}>
          <IdentityCard control={control} />
          <FieldsCard control={control} />
        </View>
        <View className={column}>
          <CategoryPreview form={form} />
          <TemplatesCard control={control} />
          <Card>
            <NumberField
              control={control}
              name="order"
              label={t('cash.order')}
              hint={t('cash.orderHint')}
              inputMode="numeric"
            />
            {stored && (
              <ToggleField
                control={control}
                name="archived"
                label={t('common.archived')}
                hint={t('cash.archivedHint')}
              />
            )}
            {others.length > 0 && !isArchived && (
              <ChecksField
                control={control}
                name="copyTo"
                label={t('cash.copyTo')}
                hint={t('cash.copyHint')}
                options={others}
              />
            )}
          </Card>
        </View>
      </View>
    </Screen>
  );
}

export function CategoryScreen() {
  const { t } = useTranslation();
  const { id, branchId = '' } = useLocalSearchParams<{ id: string; branchId?: string }>();
  const categories = useApi(cashApi.categories, allCategoriesOf(branchId), { enabled: id !== 'new' });
  const stored = categories.data?.items.find((category) => category.id === id);

  if (stored || id === 'new') return <Editor branchId={branchId} stored={stored} />;
  return (
    <Screen title={t('cash.category')}>
      <Loaded query={categories}>{() => <Blank icon="compass-outline" hint={t('common.noSuchPage')} />}</Loaded>
    </Screen>
  );
}
