import { debtsApi } from '@crm/core/debts';
import { useApi } from '@/services/queries';
import { useDebt } from '@/services/till';

/** The till holds its own branch's debts. An admin may come to another's from a report, and reads it from the server. */
export function useDebtDetail(id: string) {
  const held = useDebt(id);
  const { data, error, refetch } = useApi(debtsApi.read, { params: { id } }, { enabled: !held });
  return { data: held ?? data, error: held ? null : error, refetch, isHeld: !!held };
}
