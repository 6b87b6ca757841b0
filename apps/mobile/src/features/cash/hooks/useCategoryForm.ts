import { cashApi, categoryFields, type CashCategory } from '@crm/core/cash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '@/components/form';
import { goBack } from '@/components/layout';
import { toast } from '@/components/ui';
import { api } from '@/services/api';
import { newId } from '@/services/ids';
import { till } from '@/services/till';
import { putCategories } from '../services/categories';

export const linesOf = (text: string): string[] =>
  [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);

const { order, tariffs, templates } = categoryFields.shape;

/** The route's own rules, over values shaped for typing: blanks are allowed, and the tariffs are lines of one text. */
const editorSchema = (tariffsError: string) =>
  categoryFields.required({ requiredFields: true, isTransfer: true }).extend({
    order: order.nullable().transform((place) => place ?? 0),
    tariffs: z
      .string()
      .transform(linesOf)
      .refine((lines) => tariffs.safeParse(lines).success, tariffsError),
    templates: z.array(templates.element.nullish()).transform((slots) => slots.flatMap((slot) => slot ?? [])),
    archived: z.boolean(),
    copyTo: z.array(z.string()),
  });

const BLANK: Omit<CashCategory, 'id' | 'branchId' | 'uses'> = {
  kind: 'expense',
  name: '',
  icon: null,
  order: 0,
  fields: ['amount', 'comment'],
  requiredFields: [],
  tariffs: [],
  templates: [],
  isTransfer: false,
  archived: false,
};

export function useCategoryForm(branchId: string, stored: CashCategory | undefined) {
  const { t } = useTranslation();
  const [id] = useState(() => stored?.id ?? newId());
  const start = stored ?? BLANK;
  const values = { ...start, order: start.order || null, tariffs: start.tariffs.join('\n'), copyTo: [] };

  return useSchemaForm(editorSchema(t('cash.tariffsTooMany')), values, async ({ archived, copyTo, ...fields }) => {
    // A second try finds the category made by the first, so the update is what carries any edit made between them.
    if (!stored) await api(cashApi.createCategory, { body: { ...fields, id, branchId } });
    await api(cashApi.updateCategory, { params: { id }, body: { ...fields, archived } });
    for (const otherId of archived ? [] : copyTo) await putCategories(otherId, [fields]);
    await till.refresh();
    toast(t('common.saved'));
    goBack();
  });
}

export type CategoryForm = ReturnType<typeof useCategoryForm>;
