import { entryForm, type Entry, type EntryLayout, type EntryValues } from '@crm/core/cash';
import { useSchemaForm } from '@/components/form';
import { useAction } from '@/hooks';

const BLANK_ENTRY: EntryValues = { amount: '', method: 'cash', number: '', tariff: '', comment: '', driverId: null };

/** `record` says whether it saved the entry. If so, the form starts afresh for the next. */
export function useEntryForm(layout: EntryLayout, record?: (entry: Entry) => Promise<boolean>) {
  const form = useSchemaForm(entryForm(layout), BLANK_ENTRY, () => undefined);
  const save = useAction(async () => {
    let isSaved = false;
    await form.handleSubmit(async (entry) => (isSaved = !!(await record?.(entry))))();
    // Emptied inside handleSubmit, the form would count as submitted and fault the next entry as it is typed.
    if (isSaved) form.reset(BLANK_ENTRY);
  });
  return { ...form, save };
}

export type EntryForm = ReturnType<typeof useEntryForm>;
