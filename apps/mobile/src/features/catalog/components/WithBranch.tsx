import type { Branch } from '@crm/core/branches';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { Blank, Skeleton } from '@/components/ui';
import { useBranch, useTillReady } from '@/services/till';

/** A catalog belongs to a branch, and a new installation has none. */
export function WithBranch({ children }: { children: (branch: Branch) => ReactNode }) {
  const { t } = useTranslation();
  const branch = useBranch();
  const isReady = useTillReady();
  if (branch) return children(branch);
  const action = { label: t('catalog.createBranch'), onPress: () => router.push('/branches') };
  return (
    <Screen title={t('catalog.title')}>
      {isReady ? <Blank icon="storefront-outline" hint={t('catalog.noBranch')} action={action} /> : <Skeleton />}
    </Screen>
  );
}
