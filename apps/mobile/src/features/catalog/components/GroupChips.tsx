import { MATCH, matcherFor, searchKey } from '@crm/core/search';
import { useMemo } from 'react';
import { ChipChoice } from '@/components/ui';
import { useShelf } from '@/services/till';

const MOST_SHOWN = 12;

/** The branch's groups that fit what is typed, so that one group is not spelled two ways. */
export function GroupChips({ value, onChange }: { value: string; onChange: (group: string) => void }) {
  const held = useShelf();
  const groups = useMemo(() => {
    const names = new Set(held.shelf.products.map(({ group, archived }) => (archived ? null : group)));
    return [...names].flatMap((name) => (name ? { value: name, label: name, key: searchKey(name) } : []));
  }, [held]);

  const match = matcherFor(value);
  const fitting = groups.filter(({ key }) => value.trim() === '' || match(key) !== MATCH.none).slice(0, MOST_SHOWN);
  if (fitting.length === 0) return null;
  return <ChipChoice options={fitting.map(({ key, ...option }) => option)} value={value} onChange={onChange} />;
}
