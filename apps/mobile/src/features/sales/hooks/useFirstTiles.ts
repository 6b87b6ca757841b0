import type { Shelf } from '@crm/core/catalog';
import { salesApi } from '@crm/core/sales';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { cache } from '@/services/cache';
import { useBranch, useShelfEdition } from '@/services/till';

interface Ranking {
  shiftId: string;
  pinned: string[];
  bestSellers: string[];
}

/** A slow link must not keep the grid waiting. */
const PATIENCE_MS = 600;

async function rankingFor(shiftId: string, branchId: string, shelf: Shelf): Promise<Ranking> {
  const key = `firstTiles:${branchId}`;
  const kept = JSON.parse((await cache.get(key)) ?? 'null') as Ranking | null;
  if (kept?.shiftId === shiftId) return kept;

  const fetched = api(salesApi.bestSellers, { query: { branchId } }).catch(() => undefined);
  const patience = new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS));
  const bestSellers = (await Promise.race([fetched, patience]))?.productIds ?? kept?.bestSellers ?? [];
  const pinned = shelf.products.filter((product) => product.pinned).sort((a, b) => a.name.localeCompare(b.name));
  const ranking = { shiftId, pinned: pinned.map((product) => product.id), bestSellers };
  await cache.set(key, JSON.stringify(ranking));
  return ranking;
}

const idsOf = ({ pinned, bestSellers }: Ranking) => [...pinned, ...bestSellers];

/** Pinned products, then best sellers. Settled once a shift, so tiles stay where the cashier's thumb has learnt them. */
export function useFirstTiles(shiftId: string): string[] | undefined {
  const { shelf, isLoading } = useShelfEdition();
  const branchId = useBranch()?.id ?? '';
  const query = {
    queryKey: ['firstTiles', shiftId],
    queryFn: () => rankingFor(shiftId, branchId, shelf),
    select: idsOf,
  };
  return useQuery({ ...query, enabled: !isLoading, staleTime: 'static' }).data;
}
