import type { CashField, EntryLayout } from '@crm/core/cash';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Labelled, TextField } from '@/components/form';
import { Button, ChipChoice, Text } from '@/components/ui';
import { DriverField } from '@/features/fleet';
import type { EntryForm } from '../hooks/useEntryForm';

interface EntryFieldsProps extends Pick<EntryForm, 'control'> {
  layout: EntryLayout;
  /** Absent in the editor's preview, whose category may not exist yet. */
  categoryId?: string;
}

/** Exactly the fields that the admin chose, besides the amount. */
export function EntryFields({ control, layout: { fields, requiredFields, tariffs }, categoryId }: EntryFieldsProps) {
  const { t } = useTranslation();
  const labelOf = (field: Exclude<CashField, 'amount'>) => ({
    label: t(`cash.${field}`),
    hint: requiredFields.includes(field) ? t('cash.required') : undefined,
  });

  return (
    <>
      {fields.includes('driver') && categoryId !== undefined && (
        <Controller
          control={control}
          name="driverId"
          render={({ field, fieldState }) => (
            <>
              <DriverField
                {...labelOf('driver')}
                categoryId={categoryId}
                value={field.value ?? null}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
              {!!field.value && !requiredFields.includes('driver') && (
                <Button kind="link" label={t('cash.noDriver')} onPress={() => field.onChange(null)} />
              )}
            </>
          )}
        />
      )}
      {fields.includes('driver') && categoryId === undefined && (
        <Labelled {...labelOf('driver')}>
          <Text ink="grey">{t('cash.driverHint')}</Text>
        </Labelled>
      )}
      {fields.includes('number') && (
        <TextField
          control={control}
          name="number"
          autoCapitalize="characters"
          autoCorrect={false}
          {...labelOf('number')}
        />
      )}
      {fields.includes('tariff') && tariffs.length === 0 && (
        <TextField control={control} name="tariff" {...labelOf('tariff')} />
      )}
      {fields.includes('tariff') && tariffs.length > 0 && (
        <Controller
          control={control}
          name="tariff"
          render={({ field, fieldState }) => (
            <Labelled {...labelOf('tariff')} error={fieldState.error?.message}>
              <ChipChoice
                wrap
                options={tariffs.map((value) => ({ value, label: value }))}
                value={field.value}
                onChange={(tariff) => field.onChange(tariff === field.value ? '' : tariff)}
              />
            </Labelled>
          )}
        />
      )}
      {fields.includes('comment') && <TextField control={control} name="comment" {...labelOf('comment')} />}
    </>
  );
}
