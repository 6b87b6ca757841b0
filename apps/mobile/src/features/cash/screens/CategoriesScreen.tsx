import { cashApi, inDeskOrder, type CashCategory } from '@crm/core/cash';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/form';
import { List, Screen } from '@/components/layout';
import { Blank, Button, Card, ErrorNotice, IconTile, Pill, Row, Skeleton, Text } from '@/components/ui';
import { useAction } from '@/hooks';
import { useApi } from '@/services/queries';
import { till, useBranch, useBranches, useTillReady } from '@/services/till';
import { iconOf, toneOf } from '../constants/looks';
import { useStarterSet } from '../hooks/useStarterSet';
import { allCategoriesOf } from '../services/categories';

const edit = (branchId: string, id: string) => router.push(`/cash-categories/${id}?branchId=${branchId}`);
const section = ({ archived, kind }: CashCategory) => (archived ? 2 : Number(kind === 'expense'));

function CategoryRow({ category }: { category: CashCategory }) {
  const { t } = useTranslation();
  const { kind, archived, isTransfer } = category;
  return (
    <Row
      leading={<IconTile name={iconOf(category.icon)} tone={archived ? 'grey' : toneOf(category)} />}
      title={category.name}
      caption={category.fields.map((field) => t(field === 'amount' ? 'common.amount' : `cash.${field}`)).join(' · ')}
      pills={
        <>
          <Pill tone={toneOf({ kind, isTransfer: false })} label={t(`cash.${kind}`)} />
          {isTransfer && <Pill tone="blue" label={t('cash.transfer')} />}
          {archived && <Pill label={t('common.archived')} />}
        </>
      }
      onPress={() => edit(category.branchId, category.id)}
    />
  );
}

function StarterOffer({ branchId }: { branchId: string }) {
  const { t } = useTranslation();
  const addStarterSet = useStarterSet();
  const add = useAction(async () => {
    await addStarterSet(branchId);
    await till.refresh();
  });
  return (
    <Card title={t('branches.starter')}>
      <Text ink="grey">{t('branches.starterHint')}</Text>
      <ErrorNotice error={add.error} />
      <Button kind="soft" icon="sparkles-outline" label={t('cash.addStarter')} busy={add.isBusy} onPress={add.run} />
    </Card>
  );
}

function Categories({ firstBranchId }: { firstBranchId: string }) {
  const { t } = useTranslation();
  const branches = useBranches().map(({ id, name }) => ({ value: id, label: name }));
  const [branchId, setBranchId] = useState(firstBranchId);
  const { data, error, refetch } = useApi(cashApi.categories, allCategoriesOf(branchId));
  const items = data && inDeskOrder(data.items).sort((a, b) => section(a) - section(b));

  return (
    <List
      rows={{ items, error, reload: refetch }}
      keyOf={({ id }) => id}
      row={(category) => <CategoryRow category={category} />}
      blank={{ icon: 'pricetags-outline', hint: t('cash.noCategories') }}
      add={{ label: t('cash.newCategory'), onPress: () => edit(branchId, 'new') }}
      header={
        <>
          {branches.length > 1 && (
            <Select label={t('common.branch')} options={branches} value={branchId} onChange={setBranchId} />
          )}
          {items?.length === 0 && <StarterOffer branchId={branchId} />}
        </>
      }
    />
  );
}

export function CategoriesScreen() {
  const { t } = useTranslation();
  const branch = useBranch();
  const action = { label: t('setup.branch'), onPress: () => router.push('/branches?add=1') };
  const noBranch = useTillReady() ? (
    <Blank icon="storefront-outline" hint={t('cash.noBranch')} action={action} />
  ) : (
    <Skeleton />
  );
  return (
    <Screen title={t('cash.categories')} scroll={!branch}>
      {branch ? <Categories firstBranchId={branch.id} /> : noBranch}
    </Screen>
  );
}
