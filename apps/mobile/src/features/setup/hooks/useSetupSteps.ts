import { catalogApi } from '@crm/core/catalog';
import { staffApi } from '@crm/core/staff';
import { useApi } from '@/services/queries';
import { useBranch, useTillReady, useTillSetup } from '@/services/till';

/** Each step is read from the data, so one done elsewhere counts too. Gives nothing until all are known. */
export function useSetupSteps() {
  const isReady = useTillReady();
  const branch = useBranch();
  const categories = useTillSetup()?.categories;
  const products = useApi(
    catalogApi.list,
    { query: { branchId: branch?.id ?? '', limit: 1 } },
    { enabled: !!branch },
  ).data;
  const staff = useApi(staffApi.list, { query: { limit: 2 } }).data;
  if (!isReady || !staff || (branch && !products)) return undefined;

  return [
    { name: 'branch', path: '/branches?add=1', isDone: !!branch },
    { name: 'product', path: '/catalog', isDone: !!products?.items.length },
    { name: 'category', path: '/cash-categories', isDone: !!categories?.length },
    { name: 'employee', path: '/staff?add=1', isDone: staff.items.length > 1 },
  ] as const;
}
