import { branchesApi, branchInput, DEFAULT_SETTINGS, type Branch } from '@crm/core/branches';
import { isTimezone, timeIn } from '@crm/core/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountField, FormSheet, NumberField, TextField, ToggleField, useSchemaForm } from '@/components/form';
import { ChipChoice, Text, toast } from '@/components/ui';
import { useStarterSet } from '@/features/cash';
import { api } from '@/services/api';
import { now } from '@/services/clock';
import { newId } from '@/services/ids';
import { till } from '@/services/till';

const HOME_ZONE = 'Asia/Tashkent';
const ZONES = [HOME_ZONE, 'Asia/Almaty', 'Asia/Bishkek', 'Asia/Dushanbe', 'Europe/Moscow'].map((value) => ({
  value,
  label: value.slice(value.indexOf('/') + 1),
}));

const schema = branchInput.extend({ withStarterSet: z.boolean() });

interface BranchSheetProps {
  branch?: Branch;
  onSaved: () => void;
  onClose: () => void;
}

export function BranchSheet({ branch, onSaved, onClose }: BranchSheetProps) {
  const { t } = useTranslation();
  const [id] = useState(() => branch?.id ?? newId());
  const addStarterSet = useStarterSet();
  const values = { name: '', timezone: HOME_ZONE, ...DEFAULT_SETTINGS, ...branch, withStarterSet: false };

  const form = useSchemaForm(schema, values, async ({ withStarterSet, ...body }) => {
    // A second try finds the branch made by the first, so the update is what carries any edit made between them.
    if (!branch) await api(branchesApi.create, { body: { ...body, id } });
    await api(branchesApi.update, { params: { id }, body });
    if (withStarterSet) await addStarterSet(id);
    await till.refresh();
    toast(t('common.saved'));
    onSaved();
  });
  const { control } = form;
  const timezone = useWatch({ control, name: 'timezone' });
  const timeThere = isTimezone(timezone) ? t('branches.timeThere', { time: timeIn(now(), timezone) }) : undefined;
  const setting = (name: keyof typeof DEFAULT_SETTINGS) => ({
    control,
    name,
    label: t(`branches.${name}`),
    hint: t(`branches.${name}Hint`),
  });

  return (
    <FormSheet title={branch?.name ?? t('branches.new')} form={form} onClose={onClose}>
      <TextField control={control} name="name" label={t('common.name')} />
      <TextField
        control={control}
        name="timezone"
        label={t('branches.timezone')}
        hint={timeThere}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipChoice
        options={ZONES}
        value={timezone}
        onChange={(zone) => form.setValue('timezone', zone, { shouldDirty: true, shouldValidate: true })}
      />
      {!branch && (
        <ToggleField
          control={control}
          name="withStarterSet"
          label={t('branches.starter')}
          hint={t('branches.starterHint')}
        />
      )}

      <Text variant="title" role="heading" className="pt-2">
        {t('branches.drawer')}
      </Text>
      <ToggleField {...setting('countRequired')} />
      <ToggleField {...setting('blindCount')} />
      <AmountField {...setting('roundingStep')} nullable />

      <Text variant="title" role="heading" className="pt-2">
        {t('branches.selling')}
      </Text>
      <NumberField {...setting('discountCeiling')} />
      <ToggleField {...setting('cashiersAddProducts')} />
      <TextField {...setting('scalePrefix')} inputMode="numeric" maxLength={3} nullable />
    </FormSheet>
  );
}
