import { inDeskOrder, type CashKind } from '@crm/core/cash';
import { useMemo, useState } from 'react';
import { useTillSetup } from '@/services/till';

/** The desk starts on the branch's first category, and a choice stays put when a sync reorders the list. */
export function useCategoryChoice() {
  const all = useTillSetup()?.categories;
  const ordered = useMemo(() => inDeskOrder(all?.filter(({ archived }) => !archived) ?? []), [all]);
  const firstOf = (kind: CashKind) => ordered.find((category) => category.kind === kind);
  const [choice, choose] = useState<{ kind?: CashKind; id?: string }>({ id: ordered[0]?.id });

  const chosen = ordered.find(({ id }) => id === choice.id) ?? (choice.kind ? firstOf(choice.kind) : ordered[0]);
  const kind = chosen?.kind ?? choice.kind ?? 'expense';
  return {
    kind,
    chosen,
    categories: ordered.filter((category) => category.kind === kind),
    chooseKind: (next: CashKind) => next !== kind && choose({ kind: next, id: firstOf(next)?.id }),
    chooseCategory: (id: string) => choose({ kind, id }),
  };
}
