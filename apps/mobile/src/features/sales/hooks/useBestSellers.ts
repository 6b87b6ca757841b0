import { salesApi } from '@crm/core/sales';
import type { Shift } from '@crm/core/shifts';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { cache } from '@/services/cache';

interface Ranking {
  shiftId: string;
  productIds: string[];
}

/** A slow link must not keep the grid waiting. */
const PATIENCE_MS = 600;

async function rankingFor(shiftId: string, branchId: string): Promise<string[]> {
  const key = `bestSellers:${branchId}`;
  const kept = JSON.parse((await cache.get(key)) ?? 'null') as Ranking | null;
  if (kept?.shiftId === shiftId) return kept.productIds;

  const fetched = api(salesApi.bestSellers, { query: { branchId } }).catch(() => undefined);
  const patience = new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS));
  const { productIds } = (await Promise.race([fetched, patience])) ?? kept ?? { productIds: [] };
  await cache.set(key, JSON.stringify({ shiftId, productIds } satisfies Ranking));
  return productIds;
}

/** Settled once for each shift, so that tiles stay where the cashier's thumb has learnt them. */
export function useBestSellers({ id, branchId }: Shift): string[] | undefined {
  return useQuery({
    queryKey: ['bestSellers', id, branchId],
    queryFn: () => rankingFor(id, branchId),
    staleTime: 'static',
  }).data;
}
