import type { CashOperation } from '@crm/core/cash';
import { sum, type Money } from '@crm/core/money';
import { categoryKey } from '@crm/core/reports';
import { isLive } from '@crm/core/shifts';
import { useMemo } from 'react';

/** A heading has a subtotal, and names its category by its latest entry. */
export interface GroupedRow {
  key: string;
  entry: CashOperation;
  subtotal?: Money;
}

/** Flat, for a long list: each category's heading and then its entries, the latest first. */
export function useEntryGroups(oldestFirst: CashOperation[]): GroupedRow[] {
  return useMemo(() => {
    const groups = new Map<string, [CashOperation, ...CashOperation[]]>();
    for (const entry of [...oldestFirst].reverse()) {
      const group = groups.get(categoryKey(entry));
      if (group) group.push(entry);
      else groups.set(categoryKey(entry), [entry]);
    }
    return [...groups].flatMap(([key, entries]) => [
      { key, entry: entries[0], subtotal: sum(entries.filter(isLive).map(({ amount }) => amount)) },
      ...entries.map((entry) => ({ key: entry.id, entry })),
    ]);
  }, [oldestFirst]);
}
