import { entryForm, type Entry, type EntryLayout, type EntryValues } from '@crm/core/cash';
import { useSchemaForm } from '@/components/form';

export const BLANK_ENTRY: EntryValues = {
  amount: '',
  method: 'cash',
  number: '',
  tariff: '',
  comment: '',
  driverId: null,
};

export const useEntryForm = (layout: EntryLayout, onSave: (entry: Entry) => unknown) =>
  useSchemaForm(entryForm(layout), BLANK_ENTRY, onSave);

export type EntryForm = ReturnType<typeof useEntryForm>;
