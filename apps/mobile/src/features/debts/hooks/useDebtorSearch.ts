import { MATCH, matcherFor, searchKey } from '@crm/core/search';
import { useMemo } from 'react';

/** Finds by name, or by a phone's digits however they are spaced. The order is kept. */
export function useDebtorSearch<T extends { phone: string | null }>(
  people: readonly T[],
  nameOf: (one: T) => string,
  query: string,
) {
  const isSearching = query.trim() !== '';
  const keys = useMemo(
    () => (isSearching ? people.map((one) => searchKey(`${nameOf(one)} ${one.phone?.replace(/\D/g, '') ?? ''}`)) : []),
    [people, nameOf, isSearching],
  );
  return useMemo(() => {
    const match = matcherFor(query);
    return isSearching ? people.filter((_, index) => match(keys[index] ?? '') !== MATCH.none) : people;
  }, [people, keys, query, isSearching]);
}
