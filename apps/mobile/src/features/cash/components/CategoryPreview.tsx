import type { EntryLayout } from '@crm/core/cash';
import { positiveMoney } from '@crm/core/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, Text } from '@/components/ui';
import { iconOf, toneOf } from '../constants/looks';
import { useAmountInput } from '../hooks/useAmountInput';
import { linesOf, type CategoryForm } from '../hooks/useCategoryForm';
import { useEntryForm } from '../hooks/useEntryForm';
import { AmountLine } from './AmountLine';
import { EntryFields } from './EntryFields';

/** The desk's own parts on a form that is never saved, so the preview cannot differ from the till. */
export function CategoryPreview({ form }: { form: CategoryForm }) {
  const { t } = useTranslation();
  const draft = useWatch({ control: form.control, compute: (values) => values });
  const layout: EntryLayout = {
    ...draft,
    tariffs: linesOf(draft.tariffs),
    templates: [...new Set(draft.templates.flatMap((slot) => positiveMoney.safeParse(slot).data ?? []))],
  };
  const { control } = useEntryForm(layout);

  return (
    <View
      role="region"
      aria-label={t('cash.preview')}
      className="gap-3 rounded-2xl border-2 border-dashed border-ink-blue p-3"
    >
      <View className="flex-row items-center gap-3">
        <IconTile name={iconOf(draft.icon)} tone={toneOf(layout)} />
        <View className="flex-1">
          <Text variant="label" ink="blue">
            {t('cash.preview')}
          </Text>
          <Text variant="title" numberOfLines={1}>
            {draft.name || t('cash.newCategory')}
          </Text>
        </View>
      </View>
      <EntryFields control={control} layout={layout} />
      <AmountLine control={control} layout={layout} input={useAmountInput(control)} />
    </View>
  );
}
