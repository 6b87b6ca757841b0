import { camerasApi } from '@crm/core/cameras';
import { useLocalSearchParams } from 'expo-router';
import { useFormat } from '@/hooks';
import { useApi } from '@/services/queries';
import { useBranches } from '@/services/till';

/** The camera that the address names, and a format in its own branch's time. */
export function useCamera() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi(camerasApi.read, { params: { id } });
  const format = useFormat(useBranches().find((branch) => branch.id === query.data?.branchId)?.timezone);
  return { id, query, format };
}
